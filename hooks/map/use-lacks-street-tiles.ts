import { useQuery } from '@tanstack/react-query';

import { useAppServices } from '@/hooks/use-app-services';
import { unwrapResponse } from '@/libs/api/api-client';
import { STREET_MIN_ZOOM } from '@/libs/map/map-style';
import { intersectsBounds, type Viewport } from '@/libs/map/viewport';

/** True when the view is close enough for streets and the server has none anywhere in it. */
export function useLacksStreetTiles(viewport: Viewport | null): boolean {
  const { api } = useAppServices();
  const isStreetZoom = viewport !== null && viewport.camera.zoom >= STREET_MIN_ZOOM;
  const { data } = useQuery({
    queryKey: ['tile-coverage'],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/tiles/coverage', { signal })),
    enabled: isStreetZoom,
    meta: { persist: true },
  });
  if (!isStreetZoom || !data) return false;
  return !data.areas.some((area) => intersectsBounds(area, viewport.bounds));
}
