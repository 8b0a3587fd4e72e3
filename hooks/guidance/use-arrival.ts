import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useCanUseSensors } from '@/hooks/location/use-location-tracking';
import { useAppStore } from '@/hooks/use-app-services';
import type { LocationFix } from '@/libs/adapters/location';
import type { Coordinate } from '@/libs/geo/coordinates';
import { playSuccessHaptic } from '@/libs/haptics/haptics';
import { isQualifyingFix } from '@/libs/visits/visit-qualification';

interface ArrivalOptions {
  entrance: Coordinate;
  /** When the user is at the entrance from the start, waits for `confirmArrival`. */
  confirmsWhenAlreadyThere: boolean;
  /** Gets the fix that proves the arrival. */
  onArrive: (fix: LocationFix) => void;
}

/** Calls `onArrive` once, at the first fix that proves presence at `entrance`. */
export function useArrival({ entrance, confirmsWhenAlreadyThere, onArrive }: ArrivalOptions) {
  const fix = useAppStore('location', (state) => state.fix);
  const canUseSensors = useCanUseSensors();
  const hasArrivedRef = useRef(false);
  const [firstFix, setFirstFix] = useState(fix);
  if (!firstFix && fix) setFirstFix(fix);

  const isAtEntrance = (candidate: LocationFix | null) =>
    candidate !== null && isQualifyingFix(candidate, entrance, candidate.timestamp);
  const needsConfirmation = confirmsWhenAlreadyThere && isAtEntrance(firstFix);

  function arriveIfQualified() {
    if (hasArrivedRef.current || !fix || !isQualifyingFix(fix, entrance, Date.now())) return;
    hasArrivedRef.current = true;
    playSuccessHaptic();
    onArrive(fix);
  }

  const handleFix = useEffectEvent(arriveIfQualified);
  useEffect(() => {
    if (fix && canUseSensors && !needsConfirmation) handleFix();
  }, [fix, canUseSensors, needsConfirmation]);

  return { confirmArrival: needsConfirmation && isAtEntrance(fix) ? arriveIfQualified : null };
}
