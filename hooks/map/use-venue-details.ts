import { useQuery, useQueryClient, type QueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAppServices } from '@/hooks/use-app-services';
import { useNow } from '@/hooks/use-now';
import type { Schemas } from '@/libs/api/types';
import { mergeAreaVenues, removeEndedExhibitions, type VenuePin } from '@/libs/map/area';
import { createVenueFilter } from '@/libs/map/venue-filter';

import { getCachedAreas, getVenueQueryOptions } from './map-queries';

type ExhibitionFilter = Schemas['ExhibitionFilter'];

function findDetails(venues: VenuePin[], venueId: string) {
  return venues.find(({ id }) => id === venueId)?.details;
}

function findCachedDetails(queryClient: QueryClient, venueId: string, filter: ExhibitionFilter) {
  const details = findDetails(mergeAreaVenues(getCachedAreas(queryClient, filter)), venueId);
  if (details) return details;
  const allVenues = mergeAreaVenues(getCachedAreas(queryClient, 'all'));
  const unfilteredDetails = findDetails(allVenues, venueId);
  return unfilteredDetails && createVenueFilter(allVenues, filter).filterDetails(unfilteredDetails);
}

/** What a venue's sheet shows. It is requested only when `loadedVenues` does not carry it. */
export function useVenueDetails(
  venueId: string | null,
  filter: ExhibitionFilter,
  loadedVenues: VenuePin[] = [],
) {
  const { api } = useAppServices();
  const queryClient = useQueryClient();
  const now = useNow();
  const pin = loadedVenues.find(({ id }) => id === venueId);
  const loadedDetails = pin?.details;
  const missingVenueId = loadedDetails ? null : venueId;

  const { data, error, refetch } = useQuery(getVenueQueryOptions(api, missingVenueId, filter));
  const cachedDetails = useMemo(
    () => (missingVenueId ? findCachedDetails(queryClient, missingVenueId, filter) : undefined),
    [missingVenueId, queryClient, filter],
  );

  const details = loadedDetails ?? data ?? cachedDetails;
  const venue = useMemo(() => details && removeEndedExhibitions(details, now), [details, now]);
  return { venue, pin, error, refetch };
}

export type VenueDetailsResult = ReturnType<typeof useVenueDetails>;
