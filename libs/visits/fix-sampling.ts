import type { LocationFix } from '@/libs/adapters/location';
import type { Coordinate } from '@/libs/geo/coordinates';

import { findFixFailure, getNearestDistanceMeters, type FixFailure } from './visit-qualification';

const SAMPLING_TIMEOUT_MS = 20_000;
/** Beyond this, plus the fix's uncertainty, no better fix will put the user at the entrance. */
const CONCLUSIVE_DISTANCE_METERS = 150;

export type SamplingResult =
  | { fix: LocationFix; failure: null }
  | { failure: 'too_far'; distanceMeters: number }
  | { failure: Exclude<FixFailure, 'too_far'> };

interface FixSource {
  getState: () => { fix: LocationFix | null };
  subscribe: (listener: () => void) => () => void;
}

function evaluateFix(fix: LocationFix | null, entrances: Coordinate[]): SamplingResult {
  if (!fix) return { failure: 'no_fix' };
  const failure = findFixFailure(fix, entrances, Date.now());
  if (failure === null) return { fix, failure };
  return failure === 'too_far'
    ? { failure, distanceMeters: getNearestDistanceMeters(fix, entrances) }
    : { failure };
}

function isConclusive(result: SamplingResult, accuracyM: number): boolean {
  if (result.failure !== 'too_far') return result.failure === null || result.failure === 'mocked';
  return result.distanceMeters > CONCLUSIVE_DISTANCE_METERS + accuracyM;
}

/**
 * Calls `onResult` once: with the first qualifying fix, or with the check that failed.
 * Returns the function that cancels.
 */
export function sampleFixes(
  source: FixSource,
  entrances: Coordinate[],
  onResult: (result: SamplingResult) => void,
): () => void {
  function checkLatestFix(hasTimedOut: boolean) {
    const { fix } = source.getState();
    const result = evaluateFix(fix, entrances);
    if (!hasTimedOut && !isConclusive(result, fix?.accuracyM ?? Infinity)) return;
    cancel();
    onResult(result);
  }

  function cancel() {
    clearTimeout(timer);
    unsubscribe();
  }

  const timer = setTimeout(() => checkLatestFix(true), SAMPLING_TIMEOUT_MS);
  const unsubscribe = source.subscribe(() => checkLatestFix(false));
  checkLatestFix(false);
  return cancel;
}
