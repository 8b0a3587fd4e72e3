import { setImmediate as yieldToEventLoop } from 'node:timers/promises';

/** Times are in seconds from the start of the itinerary. */
export interface TimeWindow {
  opensAt: number;
  closesAt: number;
}

export interface SchedulingProblem {
  /** Each window list is in chronological order. */
  exhibitions: { waypointIndex: number; windows: readonly TimeWindow[] }[];
  viewingSeconds: number;
  /** `from` is undefined for the start. Infinity means that the leg cannot be walked. */
  getWalkingSeconds: (from: number | undefined, to: number) => number;
}

export interface Viewing {
  exhibitionIndex: number;
  waypointIndex: number;
  arrivesAt: number;
  startsAt: number;
  endsAt: number;
}

/** The last viewing of a partial schedule, linked to the schedule before it. */
interface PartialSchedule {
  viewing?: Viewing;
  previous?: PartialSchedule;
  endsAt: number;
  walkingSeconds: number;
}

/** About a millisecond of work, after which other requests get their turn. */
const SETS_PER_TIME_SLICE = 25;

function appendViewing(
  problem: SchedulingProblem,
  schedule: PartialSchedule,
  exhibitionIndex: number,
) {
  const { waypointIndex, windows } = problem.exhibitions[exhibitionIndex]!;
  const from = schedule.viewing?.waypointIndex;
  const legSeconds = from === waypointIndex ? 0 : problem.getWalkingSeconds(from, waypointIndex);
  const arrivesAt = schedule.endsAt + legSeconds;
  for (const { opensAt, closesAt } of windows) {
    const startsAt = Math.max(arrivesAt, opensAt);
    const endsAt = startsAt + problem.viewingSeconds;
    if (endsAt > closesAt) continue;
    const viewing = { exhibitionIndex, waypointIndex, arrivesAt, startsAt, endsAt };
    return {
      viewing,
      previous: schedule,
      endsAt,
      walkingSeconds: schedule.walkingSeconds + legSeconds,
    };
  }
  return undefined;
}

/** Holds when no extension of `second` can be better than the same extension of `first`. */
function dominates(first: PartialSchedule, second: PartialSchedule): boolean {
  return (
    first.viewing?.waypointIndex === second.viewing?.waypointIndex &&
    first.endsAt <= second.endsAt &&
    first.walkingSeconds <= second.walkingSeconds
  );
}

/** Adds one viewing to every schedule. Keys are bit sets of the exhibitions viewed. */
async function extendSchedules(
  problem: SchedulingProblem,
  schedulesBySet: Map<number, PartialSchedule[]>,
) {
  const { exhibitions } = problem;
  const extended = new Map<number, PartialSchedule[]>();
  let setCount = 0;
  for (const [viewedSet, schedules] of schedulesBySet) {
    if (++setCount % SETS_PER_TIME_SLICE === 0) await yieldToEventLoop();
    const isViewed = (index: number) => (viewedSet & (1 << index)) !== 0;
    const viewed = exhibitions.filter((_, index) => isViewed(index));
    for (const [index, { waypointIndex }] of exhibitions.entries()) {
      if (isViewed(index)) continue;
      const isWaypointVisited = viewed.some((other) => other.waypointIndex === waypointIndex);
      const nextSet = viewedSet | (1 << index);
      for (const schedule of schedules) {
        // The exhibitions of one waypoint are viewed consecutively.
        if (isWaypointVisited && schedule.viewing?.waypointIndex !== waypointIndex) continue;
        const next = appendViewing(problem, schedule, index);
        const existing = extended.get(nextSet) ?? [];
        if (!next || existing.some((other) => dominates(other, next))) continue;
        extended.set(nextSet, [...existing.filter((other) => !dominates(next, other)), next]);
      }
    }
  }
  return extended;
}

/**
 * Returns the schedule with the most viewings, then the earliest end, then the least walking.
 * This is the Held-Karp algorithm with time windows. It is exact because waiting is allowed, so
 * arriving earlier is never worse.
 */
export async function findBestSchedule(problem: SchedulingProblem): Promise<Viewing[]> {
  let schedulesBySet = new Map<number, PartialSchedule[]>([
    [0, [{ endsAt: 0, walkingSeconds: 0 }]],
  ]);
  for (;;) {
    const extended = await extendSchedules(problem, schedulesBySet);
    if (extended.size === 0) break;
    schedulesBySet = extended;
  }
  const [best] = [...schedulesBySet.values()]
    .flat()
    .sort(
      (first, second) =>
        first.endsAt - second.endsAt || first.walkingSeconds - second.walkingSeconds,
    );

  const viewings: Viewing[] = [];
  for (let schedule = best; schedule?.viewing; schedule = schedule.previous)
    viewings.unshift(schedule.viewing);
  return viewings;
}
