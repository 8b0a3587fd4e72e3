import { useAppStore } from '@/hooks/use-app-services';
import { limits } from '@/libs/api/generated/limits';
import { getDistanceMeters, type Coordinate } from '@/libs/geo/coordinates';

/** True while the latest fix is within the arrival radius of `entrance`, whatever its accuracy. */
export function useIsAtEntrance(entrance: Coordinate): boolean {
  return useAppStore(
    'location',
    ({ fix }) => fix !== null && getDistanceMeters(fix, entrance) <= limits.visitMaxDistanceMeters,
  );
}
