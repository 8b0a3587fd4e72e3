import { useEffect, useEffectEvent, useState } from 'react';

import { useAppServices, useAppStore } from '@/hooks/use-app-services';
import type { MapCamera } from '@/libs/adapters/map';
import type { Coordinate } from '@/libs/geo/coordinates';
import { WORLD_CAMERA } from '@/libs/map/camera';

const NEARBY_ZOOM = 14.5;

export function createNearbyCamera({ lat, lng }: Coordinate, minZoom = 0): MapCamera {
  return { lat, lng, zoom: Math.max(minZoom, NEARBY_ZOOM) };
}

/**
 * The camera that the map opens with. It improves as the permission and the first fix arrive,
 * and `onChange` reports each improvement until the user has chosen a view.
 */
export function useStartCamera(onChange: (camera: MapCamera) => void): MapCamera {
  const { stores } = useAppServices();
  const [lastCamera] = useState(stores.map.getState().lastCamera);
  const hasFix = useAppStore('location', (state) => state.fix !== null);
  const isDenied = useAppStore('location', (state) => state.permission?.status === 'denied');
  const isOffline = useAppStore('connectivity', (state) => state.isOffline);
  const opensOnWorld = !hasFix && isDenied && !isOffline;

  function getStartCamera(): MapCamera {
    const { fix } = stores.location.getState();
    if (fix) return createNearbyCamera(fix);
    return opensOnWorld ? WORLD_CAMERA : (lastCamera ?? WORLD_CAMERA);
  }

  const reportChange = useEffectEvent(() => {
    if (!stores.map.getState().hasUserChosenView) onChange(getStartCamera());
  });
  useEffect(() => reportChange(), [hasFix, opensOnWorld]);

  return useState(getStartCamera)[0];
}
