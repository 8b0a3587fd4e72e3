import { useInfiniteQuery } from '@tanstack/react-query';

import { useAppServices } from '@/hooks/use-app-services';
import { unwrapResponse } from '@/libs/api/api-client';

export function getReviewsQueryKey(exhibitionId: string) {
  return ['reviews', exhibitionId];
}

/** Other members' written reviews, newest first. */
export function useReviewsQuery(exhibitionId: string, isEnabled: boolean) {
  const { api } = useAppServices();
  return useInfiniteQuery({
    queryKey: getReviewsQueryKey(exhibitionId),
    queryFn: ({ pageParam, signal }) => {
      const params = { path: { id: exhibitionId }, query: { cursor: pageParam ?? undefined } };
      return unwrapResponse(api.GET('/exhibitions/{id}/reviews', { params, signal }));
    },
    initialPageParam: null as string | null,
    getNextPageParam: (page) => page.nextCursor,
    enabled: isEnabled,
    // The list leaves out the reader's own review and those that they reported.
    meta: { persist: true, private: true },
  });
}
