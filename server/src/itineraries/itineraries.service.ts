import type { Dependencies } from '../dependencies.js';
import { DAY_MS } from '../durations.js';
import { createValidationError } from '../http/problem.js';
import { toVenue } from '../venues/venues.service.js';
import { getAvailability, type Availability } from './availability.js';
import { findItineraryExhibitions, type ItineraryExhibition } from './itineraries.repository.js';
import {
  MAX_START_DELAY_DAYS,
  type Itinerary,
  type ItineraryRequest,
  type SkippedExhibition,
  type Waypoint,
} from './itineraries.schemas.js';
import { findLegs, type LegGetter } from './legs.js';
import { findBestSchedule, type Viewing } from './schedule.js';

type Candidate = ItineraryExhibition & Availability;

/** Returns a whole second, so that every duration in the itinerary is an integer. */
function resolveStartAt(startAt: string | undefined, now: Date): Date {
  const startAtMs = Math.max(startAt ? Date.parse(startAt) : 0, now.getTime());
  if (startAtMs > now.getTime() + MAX_START_DELAY_DAYS * DAY_MS) {
    const message = `startAt ${startAt} is more than ${MAX_START_DELAY_DAYS} days ahead`;
    throw createValidationError({ parameter: 'startAt', message });
  }
  return new Date(Math.floor(startAtMs / 1000) * 1000);
}

function selectCandidates(exhibitionIds: string[], records: ItineraryExhibition[], startAt: Date) {
  const candidates: Candidate[] = [];
  const skipped: SkippedExhibition[] = [];
  for (const exhibitionId of new Set(exhibitionIds)) {
    const record = records.find(({ exhibition }) => exhibition.id === exhibitionId);
    if (!record) {
      skipped.push({ exhibitionId, exhibition: null, reason: 'not_listed' });
      continue;
    }
    const availability = getAvailability(record, startAt);
    if (typeof availability === 'string') {
      skipped.push({ exhibitionId, exhibition: record.exhibition, reason: availability });
    } else {
      candidates.push({ ...record, ...availability });
    }
  }
  return { candidates, skipped };
}

function createWaypoints(
  viewings: Viewing[],
  candidates: Candidate[],
  getLeg: LegGetter,
  startAt: Date,
  now: Date,
): Waypoint[] {
  const toInstant = (seconds: number) => new Date(startAt.getTime() + seconds * 1000);
  const viewingsByWaypoint = [...Map.groupBy(viewings, ({ waypointIndex }) => waypointIndex)];
  return viewingsByWaypoint.map(([waypointIndex, waypointViewings], position) => {
    const [first, last] = [waypointViewings[0]!, waypointViewings.at(-1)!];
    return {
      venue: toVenue(candidates[first.exhibitionIndex]!.entranceVenue, now),
      leg: getLeg(viewingsByWaypoint[position - 1]?.[0], waypointIndex) ?? null,
      arrivesAt: toInstant(first.arrivesAt),
      departsAt: toInstant(last.endsAt),
      waitingSeconds: waypointViewings.reduce(
        (sum, { arrivesAt, startsAt }) => sum + startsAt - arrivesAt,
        0,
      ),
      exhibitions: waypointViewings.map(({ exhibitionIndex, startsAt, endsAt }) => {
        const { exhibition, hasUnknownHours } = candidates[exhibitionIndex]!;
        const times = { viewingStartsAt: toInstant(startsAt), viewingEndsAt: toInstant(endsAt) };
        return { ...exhibition, ...times, hasUnknownHours };
      }),
    };
  });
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

  const origins = [
    ...(start ? [undefined] : []),
    ...viewings.map(({ waypointIndex }) => waypointIndex),
  ];
  for (const [index, { exhibition, entranceVenue }] of candidates.entries()) {
    if (viewings.some(({ exhibitionIndex }) => exhibitionIndex === index)) continue;
    const isTooFar =
      origins.length > 0 && origins.every((from) => !getLeg(from, venues.indexOf(entranceVenue)));
    const reason = isTooFar ? 'too_far' : 'not_enough_time';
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
