import {
  keepPreviousData,
  skipToken,
  useQuery,
  useQueryClient,
  type QueryClient,
} from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';

import { useAppServices } from '@/hooks/use-app-services';
import { unwrapResponse, type ApiClient } from '@/libs/api/api-client';
import type { Schemas } from '@/libs/api/types';
import { mergeAreaVenues, type Area } from '@/libs/map/area';
import {
  containsCoordinate,
  getRequestBounds,
  type Bounds,
  type Viewport,
} from '@/libs/map/viewport';

type ExhibitionFilter = Schemas['ExhibitionFilter'];

const QUERY_NAME = 'map-area';

async function fetchArea(
  api: ApiClient,
  bounds: Bounds,
  filter: ExhibitionFilter,
  signal: AbortSignal,
): Promise<Area> {
  const { west, south, east, north } = bounds;
  const bbox = [west, south, east, north].map((degrees) => degrees.toFixed(6)).join(',');
  const request = api.GET('/venues', { params: { query: { bbox, filter } }, signal });
  return { ...(await unwrapResponse(request)), bounds };
}

/** From oldest to newest. */
export function getCachedAreas(queryClient: QueryClient, filter: ExhibitionFilter): Area[] {
  return queryClient
    .getQueryCache()
    .findAll({ queryKey: [QUERY_NAME, filter] })
    .sort((first, second) => first.state.dataUpdatedAt - second.state.dataUpdatedAt)
    .flatMap(({ queryKey }) => queryClient.getQueryData<Area>(queryKey) ?? []);
}

/**
 * The venues and grid clusters for a viewport. Each area is its own query, so a late response
 * cannot replace a newer one. Until it answers, the previous area or the cached ones stand in.
 */
export function useAreaQuery(viewport: Viewport | null, filter: ExhibitionFilter) {
  const { api } = useAppServices();
  const queryClient = useQueryClient();
  const bounds = viewport && getRequestBounds(viewport);
  const { data, error, isPlaceholderData, refetch } = useQuery({
    queryKey: [QUERY_NAME, filter, bounds],
    queryFn: bounds ? ({ signal }) => fetchArea(api, bounds, filter, signal) : skipToken,
    placeholderData: keepPreviousData,
    meta: { persist: true },
  });

  // An editor may have published or removed an exhibition on another screen.
  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries({ queryKey: [QUERY_NAME] }, { cancelRefetch: false });
    }, [queryClient]),
  );

  const { areas, venues, clusters } = useMemo(() => {
    if (data) return { ...data, areas: [data] };
    const cachedAreas = getCachedAreas(queryClient, filter);
    return { areas: cachedAreas, venues: mergeAreaVenues(cachedAreas), clusters: [] };
  }, [data, queryClient, filter]);

  return {
    venues,
    clusters,
    error,
    refetch,
    /** False while the venues are a stand-in for this viewport's own response. */
    isLoaded: data !== undefined && !isPlaceholderData,
    coversViewport:
      viewport !== null && areas.some((area) => containsCoordinate(area.bounds, viewport.camera)),
  };
}
