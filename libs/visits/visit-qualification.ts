import type { LocationFix } from '@/libs/adapters/location';
import { limits } from '@/libs/api/generated/limits';
import { hasEnded } from '@/libs/exhibition/exhibition-dates';
import { getDistanceMeters, type Coordinate } from '@/libs/geo/coordinates';

const MAX_FIX_AGE_MS = 30_000;

export type FixFailure = 'no_fix' | 'mocked' | 'accuracy_too_low' | 'too_far';
export type DateFailure = 'exhibition_not_started' | 'exhibition_ended';

export function getNearestDistanceMeters(position: Coordinate, entrances: Coordinate[]): number {
  return Math.min(...entrances.map((entrance) => getDistanceMeters(position, entrance)));
}

/** Returns the first check that keeps `fix` from proving presence at one of `entrances` at `now`. */
export function findFixFailure(
  fix: LocationFix | null,
  entrances: Coordinate[],
  now: number,
): FixFailure | null {
  if (!fix || now - fix.timestamp > MAX_FIX_AGE_MS) return 'no_fix';
  if (fix.isMocked) return 'mocked';
  if (fix.accuracyM > limits.visitMaxAccuracyMeters) return 'accuracy_too_low';
  return getNearestDistanceMeters(fix, entrances) > limits.visitMaxDistanceMeters
    ? 'too_far'
    : null;
}

export function isQualifyingFix(fix: LocationFix, entrance: Coordinate, now: number): boolean {
  return findFixFailure(fix, [entrance], now) === null;
}

/** `startsAt` begins the first day at the venue and `endsAt` begins the day after the last. */
export function findDateFailure(
  { startsAt, endsAt }: { startsAt: string; endsAt: string },
  timestamp: number,
): DateFailure | null {
  if (timestamp < Date.parse(startsAt)) return 'exhibition_not_started';
  return hasEnded({ endsAt }, timestamp) ? 'exhibition_ended' : null;
}
