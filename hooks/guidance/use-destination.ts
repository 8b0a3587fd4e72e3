import { useQuery } from '@tanstack/react-query';

import { getExhibitionQueryOptions } from '@/hooks/exhibition/use-exhibition-query';
import { useVenueDetails } from '@/hooks/map/use-venue-details';
import { useAppServices, useAppStore } from '@/hooks/use-app-services';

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
  const venueDetails = useVenueDetails(loadedExhibition ? null : venueId, []);

  const venue = loadedExhibition?.venue ?? venueDetails.venue;
  const exhibition =
    loadedExhibition ?? venueDetails.venue?.exhibitions.find(({ id }) => id === exhibitionId);
  const isComplete = exhibitionId === undefined || exhibition !== undefined;
  const { error, refetch } = exhibitionId === undefined ? venueDetails : exhibitionQuery;
  return { destination: venue && isComplete ? { venue, exhibition } : null, error, refetch };
}
