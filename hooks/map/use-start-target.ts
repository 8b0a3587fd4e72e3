import { useEffect, useEffectEvent, useState } from 'react';

import { useAppServices, useAppStore } from '@/hooks/use-app-services';
import { createNearbyTarget, WORLD_CAMERA, type CameraTarget } from '@/libs/map/camera';

/**
 * The target that the map opens with. It improves as the permission and the first fix arrive,
 * and `onChange` reports each improvement until the user has chosen a view.
 */
export function useStartTarget(onChange: (target: CameraTarget) => void): CameraTarget {
  const { stores } = useAppServices();
  const [lastCamera] = useState(stores.map.getState().lastCamera);
  const hasFix = useAppStore('location', (state) => state.fix !== null);
  const isDenied = useAppStore('location', (state) => state.permission?.status === 'denied');
  const isOffline = useAppStore('connectivity', (state) => state.isOffline);
  const opensOnWorld = !hasFix && isDenied && !isOffline;

  function getStartTarget(): CameraTarget {
    const { fix } = stores.location.getState();
    if (fix) return createNearbyTarget(fix);
    return opensOnWorld ? WORLD_CAMERA : (lastCamera ?? WORLD_CAMERA);
  }

  const reportChange = useEffectEvent(() => {
    if (!stores.map.getState().hasUserChosenView) onChange(getStartTarget());
  });
  useEffect(() => reportChange(), [hasFix, opensOnWorld]);

  return useState(getStartTarget)[0];
}
