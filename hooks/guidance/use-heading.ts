import { useEffect, useState } from 'react';

import { useCanUseSensors } from '@/hooks/location/use-location-tracking';
import { useAppServices } from '@/hooks/use-app-services';

import { useSmoothAngle } from './use-smooth-angle';

const FIRST_HEADING_TIMEOUT_MS = 2000;

/** The device's heading as a shared value. Without a compass it stays at north. */
export function useHeading() {
  const { location } = useAppServices().adapters;
  const canUseSensors = useCanUseSensors();
  const [heading, turnTo] = useSmoothAngle(0);
  const [isCompassMissing, setIsCompassMissing] = useState(false);

  useEffect(() => {
    if (!canUseSensors) return;
    let hasReported = false;
    const timer = setTimeout(() => setIsCompassMissing(!hasReported), FIRST_HEADING_TIMEOUT_MS);
    const stopWatching = location.watchHeading((degrees) => {
      if (!hasReported) setIsCompassMissing(false);
      hasReported = true;
      turnTo(degrees);
    });
    return () => {
      clearTimeout(timer);
      stopWatching();
    };
  }, [canUseSensors, location, turnTo]);

  return { heading, isCompassMissing };
}
