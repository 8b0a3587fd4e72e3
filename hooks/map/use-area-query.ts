import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useFocusEffect } from 'expo-router';
import { useCallback, useMemo } from 'react';

import { useAppServices } from '@/hooks/use-app-services';
import type { Schemas } from '@/libs/api/types';
import { mergeAreaVenues, type Area } from '@/libs/map/area';
import { containsCoordinate, getRequestBounds, type Viewport } from '@/libs/map/viewport';

import { AREA_QUERY_NAME, getAreaQueryOptions, getCachedAreas } from './map-queries';

function coversViewport(areas: Area[], viewport: Viewport | null): boolean {
  return (
    viewport !== null && areas.some(({ bounds }) => containsCoordinate(bounds, viewport.camera))
  );
}

/**
 * The venues and grid clusters for a viewport. Each area is its own query, so a late response
 * cannot replace a newer one. Until it answers, the previous area or the cached ones stand in.
 */
export function useAreaQuery(viewport: Viewport | null, filter: Schemas['ExhibitionFilter']) {
  const { api } = useAppServices();
  const queryClient = useQueryClient();
  const { data, error, isPlaceholderData, refetch } = useQuery({
    ...getAreaQueryOptions(api, viewport && getRequestBounds(viewport), filter),
    placeholderData: (area, query) => (query?.queryKey[1] === filter ? area : undefined),
  });

  // An editor may have published or removed an exhibition on another screen.
  useFocusEffect(
    useCallback(() => {
      void queryClient.invalidateQueries({ queryKey: [AREA_QUERY_NAME] }, { cancelRefetch: false });
    }, [queryClient]),
  );

  const sourceFilter =
    data || coversViewport(getCachedAreas(queryClient, filter), viewport) ? filter : 'all';
  const { areas, venues, clusters } = useMemo(() => {
    if (data) return { ...data, areas: [data] };
    const cachedAreas = getCachedAreas(queryClient, sourceFilter);
    return { areas: cachedAreas, venues: mergeAreaVenues(cachedAreas), clusters: [] };
  }, [data, queryClient, sourceFilter]);

  return {
    venues,
    clusters,
    error,
    refetch,
    /** True when the venues stand in from unfiltered areas, and `filter` is still to be applied. */
    needsFiltering: sourceFilter !== filter,
    /** False while the venues are a stand-in for this viewport's own response. */
    isLoaded: data !== undefined && !isPlaceholderData,
    coversViewport: coversViewport(areas, viewport),
  };
}
