import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAppServices } from '@/hooks/use-app-services';
import { addVisitedIds } from '@/libs/visits/visit-entries';

import { useUserQueue } from './use-user-queue';
import { getVisitedIdsQueryOptions } from './visit-queries';

/** The exhibitions that the member has visited and their venues, queued visits included. */
export function useVisitedIds() {
  const { data } = useQuery(getVisitedIdsQueryOptions(useAppServices()));
  const { writes } = useUserQueue();
  return useMemo(() => {
    const ids = writes.reduce(addVisitedIds, data ?? { exhibitionIds: [], venueIds: [] });
    return { exhibitionIds: new Set(ids.exhibitionIds), venueIds: new Set(ids.venueIds) };
  }, [data, writes]);
}
