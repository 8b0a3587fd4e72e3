import { useCallback } from 'react';

import { useAppServices } from '@/hooks/use-app-services';
import type { LocationFix } from '@/libs/adapters/location';
import type { Schemas } from '@/libs/api/types';
import { toVisitedExhibition } from '@/libs/visits/visit-entries';
import { findDateFailure } from '@/libs/visits/visit-qualification';

import { useVisitedIds } from './use-visited-ids';

interface Arrival {
  venue: Pick<Schemas['Venue'], 'id' | 'city'>;
  /** Absent at a fair's entrance. */
  exhibition?: Schemas['ExhibitionSummary'];
  /** A fix that qualifies at the venue. */
  fix: LocationFix;
}

/** Keeps the fix for the day and queues the visit. It needs no network, and stores nothing for a guest. */
export function useRecordArrival(): (arrival: Arrival) => void {
  const { entranceFixes, session, writeQueue } = useAppServices().stores;
  const { exhibitionIds: visitedIds } = useVisitedIds();

  return useCallback(
    ({ venue, exhibition, fix }) => {
      const userId = session.getState().user?.id;
      if (!userId) return;
      entranceFixes.getState().keepFix({ userId, venueId: venue.id, fix });
      if (
        !exhibition ||
        visitedIds.has(exhibition.id) ||
        findDateFailure(exhibition, fix.timestamp)
      )
        return;

      const { lat, lng, accuracyM, timestamp } = fix;
      writeQueue.getState().enqueue({
        kind: 'visit',
        userId,
        exhibition: toVisitedExhibition(exhibition, venue.city),
        arrival: { lat, lng, accuracyM, arrivedAt: new Date(timestamp).toISOString() },
      });
    },
    [entranceFixes, session, writeQueue, visitedIds],
  );
}
