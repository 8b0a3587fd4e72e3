import { useEffect, useEffectEvent, useState } from 'react';

import { useLocationPermission } from '@/hooks/location/use-location-permission';
import { useLocationTracking } from '@/hooks/location/use-location-tracking';
import { useAppServices } from '@/hooks/use-app-services';
import type { Coordinate } from '@/libs/geo/coordinates';
import { isQualifyingFix } from '@/libs/visits/visit-qualification';

const FIX_TIMEOUT_MS = 15_000;

/** `requestFix` waits for a fix that is as recent and accurate as a visit's, and passes it to `onFix`. */
export function usePositionAsEntrance(onFix: (entrance: Coordinate) => void) {
  const { location } = useAppServices().stores;
  const { isGranted, isApproximate, action } = useLocationPermission();
  const [status, setStatus] = useState<'idle' | 'requested' | 'timed_out'>('idle');
  const hasPermission = isGranted && !isApproximate;
  const isLocating = status === 'requested' && hasPermission;
  useLocationTracking();

  const checkLatestFix = useEffectEvent(() => {
    const { fix } = location.getState();
    if (!fix || !isQualifyingFix(fix, fix, Date.now())) return;
    setStatus('idle');
    onFix(fix);
  });
  useEffect(() => {
    if (!isLocating) return;
    const timers = [
      setTimeout(() => checkLatestFix()),
      setTimeout(() => setStatus('timed_out'), FIX_TIMEOUT_MS),
    ];
    const unsubscribe = location.subscribe(() => checkLatestFix());
    return () => {
      timers.forEach(clearTimeout);
      unsubscribe();
    };
  }, [isLocating, location]);

  return {
    requestFix: () => setStatus('requested'),
    cancelRequest: () => setStatus('idle'),
    isLocating,
    hasTimedOut: status === 'timed_out',
    permissionAction: status === 'requested' && !hasPermission ? action : null,
  };
}
