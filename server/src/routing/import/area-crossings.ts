import type { LngLat } from '../../osm/bounds.js';
import { getSide, isInsideBoundary, type Segment } from '../../osm/rings.js';

/** Crossings grow with the square of the entrance count, so larger areas keep an even sample. */
const MAX_ENTRANCE_COUNT = 16;

function isCrossing(first: Segment, second: Segment): boolean {
  return (
    getSide(first, second[0]) * getSide(first, second[1]) < 0 &&
    getSide(second, first[0]) * getSide(second, first[1]) < 0
  );
}

/** Returns the straight segments between the area's entrances that stay inside `boundary`. */
export function listAreaCrossings(boundary: Segment[], entrances: LngLat[]): Segment[] {
  const stride = Math.ceil(entrances.length / MAX_ENTRANCE_COUNT);
  const sample = entrances.filter((_, index) => index % stride === 0);
  const candidates = sample.flatMap((start, index) =>
    sample.slice(index + 1).map((end): Segment => [start, end]),
  );
  return candidates.filter((candidate) => {
    const [start, end] = candidate;
    const midpoint: LngLat = [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2];
    return (
      isInsideBoundary(midpoint, boundary) && !boundary.some((side) => isCrossing(candidate, side))
    );
  });
}
