import { skipToken, useQuery } from '@tanstack/react-query';

import { useSortOrigin } from '@/hooks/location/use-sort-origin';
import { useAppServices, useAppStore } from '@/hooks/use-app-services';
import { unwrapResponse, type ApiClient } from '@/libs/api/api-client';
import { sortByDistance, type Coordinate } from '@/libs/geo/coordinates';
import { getViewportCandidates, type Candidate } from '@/libs/itinerary/candidates';
import { formatBounds } from '@/libs/map/viewport';

/** About 2 km, 700 m and 200 m. A crowded viewport comes without exhibitions, so a smaller one follows. */
const SEARCH_RADII_DEGREES = [0.018, 0.006, 0.002];
const MAX_CANDIDATE_COUNT = 30;

async function fetchNearbyCandidates(
  api: ApiClient,
  center: Coordinate,
  signal: AbortSignal,
): Promise<Candidate[]> {
  for (const latRadius of SEARCH_RADII_DEGREES) {
    const lngRadius = latRadius / Math.cos((center.lat * Math.PI) / 180);
    const bbox = formatBounds({
      west: center.lng - lngRadius,
      south: center.lat - latRadius,
      east: center.lng + lngRadius,
      north: center.lat + latRadius,
    });
    const viewport = await unwrapResponse(
      api.GET('/venues', { params: { query: { bbox } }, signal }),
    );
    if (viewport.clusters.length === 0 && viewport.venues.every((venue) => venue.details)) {
      const candidates = getViewportCandidates(viewport);
      return sortByDistance(candidates, center, ({ venue }) => venue).slice(0, MAX_CANDIDATE_COUNT);
    }
  }
  return [];
}

/** The exhibitions nearest to the user or, without a position, to where the map last was. */
export function useNearbyCandidates() {
  const { api } = useAppServices();
  const origin = useSortOrigin();
  const mapCenter = useAppStore('map', (state) => state.lastCamera);
  const center = origin ?? mapCenter;
  return useQuery({
    queryKey: ['nearby-candidates', center?.lat, center?.lng],
    queryFn: center ? ({ signal }) => fetchNearbyCandidates(api, center, signal) : skipToken,
  });
}
