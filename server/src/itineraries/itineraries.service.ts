import type { Dependencies } from '../dependencies.js';
import { DAY_MS } from '../durations.js';
import { createValidationError } from '../http/problem.js';
import { selectCandidates } from './candidates.js';
import { findItineraryExhibitions } from './itineraries.repository.js';
import {
  MAX_START_DELAY_DAYS,
  type Itinerary,
  type ItineraryRequest,
  type SkipReason,
} from './itineraries.schemas.js';
import { findLegs, type LegGetter } from './legs.js';
import { findBestSchedule, type Viewing } from './schedule.js';
import { createWaypoints } from './waypoints.js';

/** Returns a whole second, so that every duration in the itinerary is an integer. */
function resolveStartAt(startAt: string | undefined, now: Date): Date {
  const startAtMs = Math.max(startAt ? Date.parse(startAt) : 0, now.getTime());
  if (startAtMs > now.getTime() + MAX_START_DELAY_DAYS * DAY_MS) {
    const message = `startAt ${startAt} is more than ${MAX_START_DELAY_DAYS} days ahead`;
    throw createValidationError({ parameter: 'startAt', message });
  }
  return new Date(Math.floor(startAtMs / 1000) * 1000);
}

/** Returns why the schedule leaves out an exhibition that is open at `waypointIndex`. */
function getSkipReason(waypointIndex: number, viewings: Viewing[], getLeg: LegGetter): SkipReason {
  const origins = [undefined, ...viewings.map((viewing) => viewing.waypointIndex)];
  const legs = origins.map((from) => getLeg(from, waypointIndex)).filter((leg) => leg !== null);
  const isTooFar = legs.length > 0 && legs.every((leg) => leg === undefined);
  return isTooFar ? 'too_far' : 'not_enough_time';
}

/** Orders the exhibitions so that the most fit their opening hours and the walk ends earliest. */
export async function planItinerary(
  dependencies: Dependencies,
  { exhibitionIds, start, startAt: requestedStartAt, minutesPerExhibition }: ItineraryRequest,
): Promise<Itinerary> {
  const now = dependencies.getNow();
  const startAt = resolveStartAt(requestedStartAt, now);
  const records = await findItineraryExhibitions(dependencies.database, exhibitionIds, now);
  const { candidates, skipped } = selectCandidates(exhibitionIds, records, startAt);

  const venues = [...new Set(candidates.map(({ entranceVenue }) => entranceVenue))];
  const getLeg = await findLegs(dependencies, venues, start);
  const viewings = await findBestSchedule({
    exhibitions: candidates.map(({ entranceVenue, windows }) => ({
      waypointIndex: venues.indexOf(entranceVenue),
      windows,
    })),
    viewingSeconds: minutesPerExhibition * 60,
    getWalkingSeconds: (from, to) => {
      const leg = getLeg(from, to);
      return leg === null ? 0 : (leg?.durationSeconds ?? Infinity);
    },
  });

  for (const [index, { exhibition, entranceVenue }] of candidates.entries()) {
    if (viewings.some(({ exhibitionIndex }) => exhibitionIndex === index)) continue;
    const reason = getSkipReason(venues.indexOf(entranceVenue), viewings, getLeg);
    skipped.push({ exhibitionId: exhibition.id, exhibition, reason });
  }

  const waypoints = createWaypoints(viewings, candidates, getLeg, startAt, now);
  return {
    startsAt: startAt,
    endsAt: waypoints.at(-1)?.departsAt ?? startAt,
    distanceMeters: waypoints.reduce((sum, { leg }) => sum + (leg?.distanceMeters ?? 0), 0),
    walkingSeconds: waypoints.reduce((sum, { leg }) => sum + (leg?.durationSeconds ?? 0), 0),
    waypoints,
    skipped,
  };
}
