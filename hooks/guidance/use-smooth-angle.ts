import { useCallback, useRef } from 'react';
import { useSharedValue, withTiming } from 'react-native-reanimated';

import { durationsMs } from '@/constants/theme';
import { unwrapAngle } from '@/libs/guidance/bearing';

/** An angle that turns by the shortest way, on the UI thread and with no React render. */
export function useSmoothAngle(initialDegrees: number) {
  const angle = useSharedValue(initialDegrees);
  const targetRef = useRef(initialDegrees);
  const turnTo = useCallback(
    (degrees: number) => {
      targetRef.current = unwrapAngle(degrees, targetRef.current);
      angle.set(withTiming(targetRef.current, { duration: durationsMs.transition }));
    },
    [angle],
  );
  return [angle, turnTo] as const;
}
