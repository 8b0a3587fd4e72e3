import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { getExhibitionQueryOptions } from '@/hooks/exhibition/use-exhibition-query';
import { useVenueDetails } from '@/hooks/map/use-venue-details';
import { useAppServices, useAppStore } from '@/hooks/use-app-services';
import type { Schemas } from '@/libs/api/types';

import { usePrefetchBooths } from './use-prefetch-booths';

/** Positioning fails inside a hall, so the way to a booth ends at the fair's entrance. */
function getVenueAtEntrance({ venue, fair }: Schemas['Exhibition']): Schemas['Venue'] {
  return venue.parentFairId && fair ? { ...venue, lat: fair.lat, lng: fair.lng } : venue;
}

/**
 * Where Guidance leads. Loading the exhibition also caches it for an arrival without a network;
 * until it has loaded, the map's copy of the venue stands in.
 */
export function useDestination(venueId: string, exhibitionId: string | undefined) {
  const { api } = useAppServices();
  const exhibitionQuery = useQuery({
    ...getExhibitionQueryOptions(api, exhibitionId ?? ''),
    enabled: exhibitionId !== undefined,
  });
  const bookmark = useAppStore('bookmarks', (state) => state.exhibitions[exhibitionId ?? '']);
  const loadedExhibition = exhibitionQuery.data ?? bookmark;
  const mapFilter = useAppStore('map', (state) => state.filter);
  const venueDetails = useVenueDetails(loadedExhibition ? null : venueId, mapFilter);
  const fairVenue =
    venueDetails.venue?.kind === 'fair' && !exhibitionId ? venueDetails.venue : undefined;
  usePrefetchBooths(fairVenue);

  const exhibitionVenue = useMemo(
    () => loadedExhibition && getVenueAtEntrance(loadedExhibition),
    [loadedExhibition],
  );
  const venue = exhibitionVenue ?? venueDetails.venue;
  const exhibition =
    loadedExhibition ?? venueDetails.venue?.exhibitions.find(({ id }) => id === exhibitionId);
  const isComplete = exhibitionId === undefined || exhibition !== undefined;
  const { error, refetch } = exhibitionId === undefined ? venueDetails : exhibitionQuery;
  const fairName = fairVenue?.fair?.name;
  return {
    destination: venue && isComplete ? { venue, exhibition, fairName } : null,
    error,
    refetch,
  };
}
