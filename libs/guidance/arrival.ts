import type { LocationFix } from '@/libs/adapters/location';
import { limits } from '@/libs/api/generated/limits';
import { getDistanceMeters, type Coordinate } from '@/libs/geo/coordinates';

/** Caps how far away an inaccurate fix still counts as near the door. */
const MAX_UNCERTAINTY_METERS = 100;

/** True when the walker may be at `entrance` but `fix` is too coarse, or mocked, to prove it. */
export function isNearUnconfirmed(fix: LocationFix, entrance: Coordinate): boolean {
  const isCoarse = fix.accuracyM > limits.visitMaxAccuracyMeters;
  const uncertaintyMeters = isCoarse ? Math.min(fix.accuracyM, MAX_UNCERTAINTY_METERS) : 0;
  const isNear =
    getDistanceMeters(fix, entrance) <= limits.visitMaxDistanceMeters + uncertaintyMeters;
  return isNear && (isCoarse || fix.isMocked);
}
