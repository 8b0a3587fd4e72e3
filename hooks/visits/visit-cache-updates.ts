import type { QueryClient } from '@tanstack/react-query';

import { getExhibitionQueryOptions } from '@/hooks/exhibition/use-exhibition-query';
import type { AppServices } from '@/hooks/use-app-services';
import { addVisitedIds, applyWriteToPages } from '@/libs/visits/visit-entries';
import type { WriteResult } from '@/libs/write-queue/send-write';
import type { QueuedWrite } from '@/libs/write-queue/write-queue';

import { getVisitedIdsQueryOptions, getVisitPagesQueryOptions } from './visit-queries';

/**
 * Puts an accepted write into the cached responses before it leaves the queue, so that it stays on
 * screen even if the connection drops before they are refetched.
 */
export function updateCachesAfterWrite(
  services: AppServices,
  queryClient: QueryClient,
  write: QueuedWrite,
  result: WriteResult,
): void {
  const exhibitionKey = getExhibitionQueryOptions(services.api, write.exhibition.id).queryKey;
  const visitPagesKey = getVisitPagesQueryOptions(services).queryKey;
  const visitedIdsKey = getVisitedIdsQueryOptions(services).queryKey;
  const queryKeys = [exhibitionKey, visitPagesKey, visitedIdsKey];

  // A request in flight may have been answered before the write.
  for (const queryKey of queryKeys) void queryClient.cancelQueries({ queryKey });

  queryClient.setQueryData(
    exhibitionKey,
    (exhibition) => exhibition && { ...exhibition, ...result },
  );
  queryClient.setQueryData(
    visitPagesKey,
    (data) => data && { ...data, pages: applyWriteToPages(data.pages, write) },
  );
  queryClient.setQueryData(visitedIdsKey, (ids) => ids && addVisitedIds(ids, write));

  for (const queryKey of queryKeys) void queryClient.invalidateQueries({ queryKey });
}
