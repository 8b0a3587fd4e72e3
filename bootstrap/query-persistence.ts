import type { QueryClient } from '@tanstack/react-query';

import type { AppServices } from '@/hooks/use-app-services';

export function startQueryPersistence(
  _services: AppServices,
  _queryClient: QueryClient,
): () => void {
  return () => {};
}
export function restoreQueryCache(_services: AppServices, _queryClient: QueryClient): void {}
