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

/** A partial schedule: its last viewing and the schedule before it. */
interface Label {
  viewing?: Viewing;
  previous?: Label;
  endsAt: number;
  walkingSeconds: number;
}

/** About a millisecond of work, after which other requests get their turn. */
const SETS_PER_TIME_SLICE = 25;

function extendLabel(problem: SchedulingProblem, label: Label, exhibitionIndex: number) {
  const { waypointIndex, windows } = problem.exhibitions[exhibitionIndex]!;
  const from = label.viewing?.waypointIndex;
  const legSeconds = from === waypointIndex ? 0 : problem.getWalkingSeconds(from, waypointIndex);
  const arrivesAt = label.endsAt + legSeconds;
  for (const { opensAt, closesAt } of windows) {
    const startsAt = Math.max(arrivesAt, opensAt);
    const endsAt = startsAt + problem.viewingSeconds;
    if (endsAt > closesAt) continue;
    const viewing = { exhibitionIndex, waypointIndex, arrivesAt, startsAt, endsAt };
    return { viewing, previous: label, endsAt, walkingSeconds: label.walkingSeconds + legSeconds };
  }
  return undefined;
}

function dominates(first: Label, second: Label): boolean {
  return (
    first.viewing?.waypointIndex === second.viewing?.waypointIndex &&
    first.endsAt <= second.endsAt &&
    first.walkingSeconds <= second.walkingSeconds
  );
}

/** Adds one viewing to every schedule. Keys are bit sets of the exhibitions viewed. */
async function extendSchedules(problem: SchedulingProblem, labelsBySet: Map<number, Label[]>) {
  const { exhibitions } = problem;
  const extended = new Map<number, Label[]>();
  let setCount = 0;
  for (const [viewedSet, labels] of labelsBySet) {
    if (++setCount % SETS_PER_TIME_SLICE === 0) await yieldToEventLoop();
    const isViewed = (index: number) => (viewedSet & (1 << index)) !== 0;
    const viewed = exhibitions.filter((_, index) => isViewed(index));
    for (const [index, { waypointIndex }] of exhibitions.entries()) {
      if (isViewed(index)) continue;
      const isWaypointVisited = viewed.some((other) => other.waypointIndex === waypointIndex);
      const nextSet = viewedSet | (1 << index);
      for (const label of labels) {
        // The exhibitions of one waypoint are viewed consecutively.
        if (isWaypointVisited && label.viewing?.waypointIndex !== waypointIndex) continue;
        const next = extendLabel(problem, label, index);
        const existingLabels = extended.get(nextSet) ?? [];
        if (!next || existingLabels.some((existingLabel) => dominates(existingLabel, next)))
          continue;
        extended.set(nextSet, [
          ...existingLabels.filter((existingLabel) => !dominates(next, existingLabel)),
          next,
        ]);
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
  let labelsBySet = new Map<number, Label[]>([[0, [{ endsAt: 0, walkingSeconds: 0 }]]]);
  for (;;) {
    const extended = await extendSchedules(problem, labelsBySet);
    if (extended.size === 0) break;
    labelsBySet = extended;
  }
  const [best] = [...labelsBySet.values()]
    .flat()
    .sort(
      (first, second) =>
        first.endsAt - second.endsAt || first.walkingSeconds - second.walkingSeconds,
    );

  const viewings: Viewing[] = [];
  for (let label = best; label?.viewing; label = label.previous) viewings.unshift(label.viewing);
  return viewings;
}
