import type { QueryClient } from '@tanstack/react-query';

import type { AppServices } from '@/hooks/use-app-services';
import { persistQueries } from '@/libs/query-cache/persist-queries';

/** Fills the query cache from the offline cache, and keeps the offline cache up to date. */
export function restoreQueryCache({ adapters, stores }: AppServices, queryClient: QueryClient) {
  persistQueries({
    queryClient,
    storage: adapters.cacheStorage,
    getUserId: () => stores.session.getState().user?.id ?? null,
  });
}

/** Drops private responses, from memory and from the offline cache, when the user changes. */
export function startPrivateQueryReset({ stores }: AppServices, queryClient: QueryClient) {
  return stores.session.subscribe(({ user }, previous) => {
    if (user?.id === previous.user?.id) return;
    void queryClient.resetQueries({ predicate: ({ meta }) => meta?.private === true });
  });
}
