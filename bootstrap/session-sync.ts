import type { QueryClient } from '@tanstack/react-query';

import type { AppServices } from '@/hooks/use-app-services';

export function startSessionSync(_services: AppServices, _queryClient: QueryClient): () => void {
  return () => {};
}
