import { useQueryClient } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';

import { getExhibitionQueryOptions } from '@/hooks/exhibition/use-exhibition-query';
import { useAppServices, useAppStore } from '@/hooks/use-app-services';
import type { VenueDetails } from '@/libs/map/area';
import { getFairEntries } from '@/libs/map/fair-exhibitions';
import { MAX_GROUP_ENTRY_COUNT } from '@/libs/query-cache/cache-budget';

/** The other half of the offline cache stays for the exhibitions that the user has opened. */
const MAX_BOOTH_COUNT = MAX_GROUP_ENTRY_COUNT / 2;

/** Caches a fair's exhibitions on the way there, because the network often fails in the hall. */
export function usePrefetchBooths(fairVenue: VenueDetails | undefined): void {
  const { api, stores } = useAppServices();
  const queryClient = useQueryClient();
  const isOffline = useAppStore('connectivity', (state) => state.isOffline);

  // One at a time, so that route requests are not held up. It continues after the arrival.
  const prefetchBooths = useEffectEvent(async () => {
    const entries = fairVenue ? getFairEntries(fairVenue).slice(0, MAX_BOOTH_COUNT) : [];
    for (const { exhibition } of entries) {
      if (stores.connectivity.getState().isOffline) return;
      await queryClient.prefetchQuery(getExhibitionQueryOptions(api, exhibition.id));
    }
  });
  useEffect(() => void prefetchBooths(), [fairVenue?.id, isOffline]);
}
