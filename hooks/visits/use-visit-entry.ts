import { useInfiniteQuery } from '@tanstack/react-query';

import { useAppServices } from '@/hooks/use-app-services';
import type { ExhibitionOutline } from '@/libs/map/exhibition-outline';
import { applyWrite, findVisitEntry, toVisitEntries } from '@/libs/visits/visit-entries';

import { useUserQueue } from './use-user-queue';
import { getVisitPagesQueryOptions } from './visit-queries';

/** The member's visit to `exhibition` and their review, with the queued writes applied. */
export function useVisitEntry(exhibition: ExhibitionOutline | undefined) {
  const { writes } = useUserQueue();
  // An outline or a bookmark's copy carries no visit, so the cached pages of My Visits supply it.
  const { data } = useInfiniteQuery({
    ...getVisitPagesQueryOptions(useAppServices()),
    enabled: false,
  });
  if (!exhibition) return undefined;
  const savedEntries = exhibition.visit
    ? toVisitEntries(exhibition)
    : (data?.pages.flatMap((page) => page.visits) ?? []);
  return findVisitEntry(writes.reduce(applyWrite, savedEntries), exhibition.id);
}
