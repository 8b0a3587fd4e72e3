import { queryOptions, skipToken, type QueryClient } from '@tanstack/react-query';

import { unwrapResponse, type ApiClient } from '@/libs/api/api-client';
import type { Schemas } from '@/libs/api/types';
import type { Area, VenueDetails } from '@/libs/map/area';
import { formatBounds, type Bounds } from '@/libs/map/viewport';

type ExhibitionFilter = Schemas['ExhibitionFilter'];

export const AREA_QUERY_NAME = 'map-area';
const VENUE_QUERY_NAME = 'map-venue';

export function getAreaQueryOptions(
  api: ApiClient,
  bounds: Bounds | null,
  filter: ExhibitionFilter,
) {
  return queryOptions({
    queryKey: [AREA_QUERY_NAME, filter, bounds],
    queryFn: bounds
      ? async ({ signal }): Promise<Area> => {
          const params = { query: { bbox: formatBounds(bounds), filter } };
          return { ...(await unwrapResponse(api.GET('/venues', { params, signal }))), bounds };
        }
      : skipToken,
    meta: { persist: true },
  });
}

export function getVenueQueryOptions(
  api: ApiClient,
  venueId: string | null,
  filter: ExhibitionFilter,
) {
  return queryOptions({
    queryKey: [VENUE_QUERY_NAME, venueId, filter],
    queryFn: venueId
      ? ({ signal }) => {
          const params = { path: { id: venueId }, query: { filter } };
          return unwrapResponse(api.GET('/venues/{id}', { params, signal }));
        }
      : skipToken,
    staleTime: 0,
    meta: { persist: true },
  });
}

/** The data of the queries whose key starts with `keyPrefix`, from oldest to newest. */
function getCachedData<Data>(queryClient: QueryClient, keyPrefix: string[]): Data[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: keyPrefix })
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
    .flatMap(({ state }) => (state.data as Data | undefined) ?? []);
}

/** From oldest to newest. */
export function getCachedAreas(queryClient: QueryClient, filter: ExhibitionFilter): Area[] {
  return getCachedData(queryClient, [AREA_QUERY_NAME, filter]);
}

/** The content of every sheet in the cache, under any filter. Later copies of a venue are preferable. */
export function getCachedVenueDetails(queryClient: QueryClient): VenueDetails[] {
  const areaDetails = getCachedData<Area>(queryClient, [AREA_QUERY_NAME])
    .flatMap(({ venues }) => venues)
    .flatMap(({ details }) => details ?? []);
  return [...getCachedData<VenueDetails>(queryClient, [VENUE_QUERY_NAME]), ...areaDetails];
}
