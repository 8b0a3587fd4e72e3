import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { findBestSchedule, type SchedulingProblem } from '../../src/itineraries/schedule.js';

const MAX_EXHIBITION_COUNT = 7;

interface Score {
  viewingCount: number;
  endsAt: number;
  walkingSeconds: number;
}

/** Walks the exhibitions in `order`. Returns undefined if one does not fit or a waypoint recurs. */
function simulateOrder(problem: SchedulingProblem, order: number[]): Score | undefined {
  const score = { viewingCount: order.length, endsAt: 0, walkingSeconds: 0 };
  const visitedWaypoints: number[] = [];
  for (const { waypointIndex, windows } of order.map((index) => problem.exhibitions[index]!)) {
    if (visitedWaypoints.at(-1) !== waypointIndex) {
      if (visitedWaypoints.includes(waypointIndex)) return undefined;
      const seconds = problem.getWalkingSeconds(visitedWaypoints.at(-1), waypointIndex);
      score.endsAt += seconds;
      score.walkingSeconds += seconds;
      visitedWaypoints.push(waypointIndex);
    }
    const possibleEnds = windows
      .map(({ opensAt }) => Math.max(opensAt, score.endsAt) + problem.viewingSeconds)
      .filter((endsAt, index) => endsAt <= windows[index]!.closesAt);
    if (possibleEnds.length === 0) return undefined;
    score.endsAt = Math.min(...possibleEnds);
  }
  return score;
}

/** Scores every feasible order of every subset. */
function listScores(problem: SchedulingProblem, order: number[] = []): Score[] {
  const score = simulateOrder(problem, order);
  if (!score) return [];
  const remaining = [...problem.exhibitions.keys()].filter((index) => !order.includes(index));
  return [score, ...remaining.flatMap((index) => listScores(problem, [...order, index]))];
}

const windowsArbitrary = fc
  .uniqueArray(fc.integer({ min: -60, max: 400 }), { minLength: 4, maxLength: 4 })
  .map(
    (times) =>
      times.toSorted((first, second) => first - second) as [number, number, number, number],
  )
  .chain(([opensAt, breakStart, breakEnd, closesAt]) =>
    fc.constantFrom(
      [{ opensAt, closesAt }],
      [
        { opensAt, closesAt: breakStart },
        { opensAt: breakEnd, closesAt },
      ],
    ),
  );

const legArbitrary = fc.oneof(
  { arbitrary: fc.nat(60), weight: 15 },
  { arbitrary: fc.constant(Infinity), weight: 1 },
);

const problemArbitrary = fc
  .record({
    exhibitions: fc.array(
      fc.record({ waypointIndex: fc.nat(MAX_EXHIBITION_COUNT - 1), windows: windowsArbitrary }),
      { maxLength: MAX_EXHIBITION_COUNT, size: 'max' },
    ),
    hasSharedWaypoints: fc.boolean(),
    viewingSeconds: fc.integer({ min: 5, max: 60 }),
    legs: fc.array(legArbitrary, { minLength: 56, maxLength: 56 }),
  })
  .map(({ exhibitions, hasSharedWaypoints, viewingSeconds, legs }): SchedulingProblem => ({
    exhibitions: hasSharedWaypoints
      ? exhibitions
      : exhibitions.map(({ windows }, waypointIndex) => ({ windows, waypointIndex })),
    viewingSeconds,
    getWalkingSeconds: (from, to) =>
      legs[(from ?? MAX_EXHIBITION_COUNT) * MAX_EXHIBITION_COUNT + to]!,
  }));

it('equals brute force for up to 7 waypoints', async () => {
  await fc.assert(
    fc.asyncProperty(problemArbitrary, async (problem) => {
      const [expectedScore] = listScores(problem).sort(
        (first, second) =>
          second.viewingCount - first.viewingCount ||
          first.endsAt - second.endsAt ||
          first.walkingSeconds - second.walkingSeconds,
      );
      const viewings = await findBestSchedule(problem);
      const order = viewings.map(({ exhibitionIndex }) => exhibitionIndex);
      expect(simulateOrder(problem, order)).toEqual(expectedScore);
      expect(viewings.at(-1)?.endsAt ?? 0).toBe(expectedScore?.endsAt);
    }),
    { seed: 7, numRuns: 400 },
  );
});
