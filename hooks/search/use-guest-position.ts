import { useShallow } from 'zustand/react/shallow';

import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useAppStore } from '@/hooks/use-app-services';
import type { Coordinate } from '@/libs/geo/coordinates';

/** About 100 m: ample for a 50 km rule, and GPS jitter does not repeat the search. */
const roundDegrees = (degrees: number) => Number(degrees.toFixed(3));

/** The position that unlocks nearby cities for a guest. A member's is not needed, so not sent. */
export function useGuestPosition(): Coordinate | undefined {
  const isGuest = useCurrentUser() === null;
  return useAppStore(
    'location',
    useShallow(({ fix }) =>
      isGuest && fix ? { lat: roundDegrees(fix.lat), lng: roundDegrees(fix.lng) } : undefined,
    ),
  );
}
