import type { LocationFix } from '@/libs/adapters/location';
import { limits } from '@/libs/api/generated/limits';
import { getDistanceMeters, type Coordinate } from '@/libs/geo/coordinates';

/** Caps how far away an inaccurate position still counts as near the entrance. */
const MAX_UNCERTAINTY_METERS = 100;

/** True when the user may be at `entrance` but `position` is too coarse, or mocked, to prove it. */
export function isNearUnconfirmed(
  position: Omit<LocationFix, 'timestamp'>,
  entrance: Coordinate,
): boolean {
  const isCoarse = position.accuracyM > limits.visitMaxAccuracyMeters;
  const uncertaintyMeters = isCoarse ? Math.min(position.accuracyM, MAX_UNCERTAINTY_METERS) : 0;
  const isNear =
    getDistanceMeters(position, entrance) <= limits.visitMaxDistanceMeters + uncertaintyMeters;
  return isNear && (isCoarse || position.isMocked);
}
