import { skipToken, useQuery, useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAppServices, useAppStore } from '@/hooks/use-app-services';
import { useNow } from '@/hooks/use-now';
import { unwrapResponse } from '@/libs/api/api-client';
import type { Schemas } from '@/libs/api/types';
import { mergeAreaVenues, removeEndedExhibitions, type VenuePin } from '@/libs/map/area';

import { getCachedAreas } from './use-area-query';

function findDetails(venues: VenuePin[], venueId: string | null) {
  return venues.find(({ id }) => id === venueId)?.details;
}

/**
 * What a venue's sheet shows. It is requested only when `loadedVenues` does not carry it.
 * `filterOverride` replaces the map's filter in that request.
 */
export function useVenueDetails(
  venueId: string | null,
  loadedVenues: VenuePin[],
  filterOverride?: Schemas['ExhibitionFilter'],
) {
  const { api } = useAppServices();
  const queryClient = useQueryClient();
  const mapFilter = useAppStore('map', (state) => state.filter);
  const filter = filterOverride ?? mapFilter;
  const nowMs = useNow();
  const loadedDetails = findDetails(loadedVenues, venueId);

  const { data, error, refetch } = useQuery({
    queryKey: ['map-venue', venueId, filter],
    queryFn:
      venueId === null || loadedDetails
        ? skipToken
        : ({ signal }) =>
            unwrapResponse(
              api.GET('/venues/{id}', {
                params: { path: { id: venueId }, query: { filter } },
                signal,
              }),
            ),
    staleTime: 0,
    meta: { persist: true },
  });

  const cachedDetails = useMemo(() => {
    if (venueId === null || loadedDetails) return undefined;
    return findDetails(mergeAreaVenues(getCachedAreas(queryClient, mapFilter)), venueId);
  }, [venueId, loadedDetails, queryClient, mapFilter]);

  const details = loadedDetails ?? data ?? cachedDetails;
  const venue = useMemo(() => details && removeEndedExhibitions(details, nowMs), [details, nowMs]);
  return { venue, error, refetch };
}

export type VenueDetailsResult = ReturnType<typeof useVenueDetails>;
