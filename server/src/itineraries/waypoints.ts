import { toVenue } from '../venues/venues.service.js';
import type { Candidate } from './candidates.js';
import type { Waypoint } from './itineraries.schemas.js';
import type { LegGetter } from './legs.js';
import type { Viewing } from './schedule.js';

/** Groups a schedule's viewings by waypoint, and converts their times to instants. */
export function createWaypoints(
  viewings: Viewing[],
  candidates: Candidate[],
  getLeg: LegGetter,
  startAt: Date,
  now: Date,
): Waypoint[] {
  const toInstant = (seconds: number) => new Date(startAt.getTime() + seconds * 1000);
  const viewingsByWaypoint = [...Map.groupBy(viewings, ({ waypointIndex }) => waypointIndex)];
  return viewingsByWaypoint.map(([waypointIndex, waypointViewings], visitIndex) => {
    const [first, last] = [waypointViewings[0]!, waypointViewings.at(-1)!];
    return {
      venue: toVenue(candidates[first.exhibitionIndex]!.entranceVenue, now),
      leg: getLeg(viewingsByWaypoint[visitIndex - 1]?.[0], waypointIndex) ?? null,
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
