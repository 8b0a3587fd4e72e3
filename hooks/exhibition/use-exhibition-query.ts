import { queryOptions, useQuery } from '@tanstack/react-query';

import { useAppServices } from '@/hooks/use-app-services';
import { unwrapResponse, type ApiClient } from '@/libs/api/api-client';

export function getExhibitionQueryOptions(api: ApiClient, exhibitionId: string) {
  return queryOptions({
    queryKey: ['exhibition', exhibitionId],
    queryFn: ({ signal }) =>
      unwrapResponse(
        api.GET('/exhibitions/{id}', { params: { path: { id: exhibitionId } }, signal }),
      ),
    // The response holds the caller's visit and review, and a draft is for its editors only.
    meta: { persist: true, private: true },
  });
}

export function useExhibitionQuery(exhibitionId: string) {
  const { api, stores } = useAppServices();
  return useQuery({
    ...getExhibitionQueryOptions(api, exhibitionId),
    // A bookmark holds its own copy, which outlasts the offline cache.
    initialData: () => stores.bookmarks.getState().exhibitions[exhibitionId],
    initialDataUpdatedAt: 0,
  });
}
