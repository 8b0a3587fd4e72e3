import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';

import type { AppServices } from '@/hooks/use-app-services';
import { unwrapResponse } from '@/libs/api/api-client';

/** `enabled` reads the store, since a sign-out resets these queries before React renders again. */
function getMemberOptions({ stores }: AppServices) {
  return {
    enabled: () => stores.session.getState().user !== null,
    meta: { persist: true, private: true },
  };
}

export function getVisitPagesQueryOptions(services: AppServices) {
  return infiniteQueryOptions({
    ...getMemberOptions(services),
    queryKey: ['visits'],
    queryFn: ({ pageParam, signal }) =>
      unwrapResponse(
        services.api.GET('/me/visits', {
          params: { query: { cursor: pageParam ?? undefined } },
          signal,
        }),
      ),
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
  });
}

export function getVisitedIdsQueryOptions(services: AppServices) {
  return queryOptions({
    ...getMemberOptions(services),
    queryKey: ['visited-ids'],
    queryFn: ({ signal }) => unwrapResponse(services.api.GET('/me/visited-ids', { signal })),
  });
}
