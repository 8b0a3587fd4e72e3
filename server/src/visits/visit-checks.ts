import getDistanceMeters from 'haversine-distance';
import { DAY_MS, MINUTE_MS } from '../durations.js';
import { HttpError } from '../http/problem.js';
import { getLocalDate } from '../venues/local-time.js';
import { visitLimits } from './visit-limits.js';
import type { findVisitTarget } from './visits.repository.js';

const MAX_ARRIVAL_AGE_DAYS = 7;
const MAX_CLOCK_SKEW_MINUTES = 5;

type VisitTarget = NonNullable<Awaited<ReturnType<typeof findVisitTarget>>>;

interface Arrival {
  lat: number;
  lng: number;
  accuracyM: number;
  arrivedAt: Date;
}

function checkAccuracy({ accuracyM }: Arrival): void {
  const limit = visitLimits.visitMaxAccuracyMeters;
  if (accuracyM > limit) {
    throw new HttpError(403, 'accuracy_too_low', `accuracyM ${accuracyM} exceeds ${limit}`);
  }
}

/** A booth is also reached through its fair's entrance, since positioning fails inside halls. */
function checkDistance(arrival: Arrival, { lat, lng, fairLat, fairLng }: VisitTarget): void {
  const entrances = [{ lat, lng }];
  if (fairLat !== null && fairLng !== null) entrances.push({ lat: fairLat, lng: fairLng });
  const distanceMeters = Math.min(
    ...entrances.map((entrance) => getDistanceMeters(arrival, entrance)),
  );
  const limit = visitLimits.visitMaxDistanceMeters;
  if (distanceMeters > limit) {
    throw new HttpError(
      403,
      'too_far',
      `lat and lng are ${distanceMeters.toFixed(1)} m from the venue, which exceeds ${limit} m`,
    );
  }
}

function checkArrivalAge({ arrivedAt }: Arrival, now: Date): void {
  const ageMs = now.getTime() - arrivedAt.getTime();
  const subject = `arrivedAt ${arrivedAt.toISOString()}`;
  if (ageMs > MAX_ARRIVAL_AGE_DAYS * DAY_MS) {
    throw new HttpError(
      403,
      'arrival_too_old',
      `${subject} is more than ${MAX_ARRIVAL_AGE_DAYS} days old`,
    );
  }
  if (ageMs < -MAX_CLOCK_SKEW_MINUTES * MINUTE_MS) {
    throw new HttpError(
      403,
      'arrival_in_future',
      `${subject} is more than ${MAX_CLOCK_SKEW_MINUTES} minutes ahead`,
    );
  }
}

function checkDates({ arrivedAt }: Arrival, { startDate, endDate, timeZone }: VisitTarget): void {
  const localDate = getLocalDate(arrivedAt, timeZone);
  const subject = `arrivedAt is ${localDate} at the venue`;
  if (localDate < startDate) {
    throw new HttpError(403, 'exhibition_not_started', `${subject}, before startDate ${startDate}`);
  }
  if (localDate > endDate) {
    throw new HttpError(403, 'exhibition_ended', `${subject}, after endDate ${endDate}`);
  }
}

/** Throws a 403 with the code of the first check that `arrival` fails. */
export function checkArrival(arrival: Arrival, target: VisitTarget, now: Date): void {
  checkAccuracy(arrival);
  checkDistance(arrival, target);
  checkArrivalAge(arrival, now);
  checkDates(arrival, target);
}
