import type { LngLat } from './bounds.js';

export type Segment = [start: LngLat, end: LngLat];

export function listSegments(line: LngLat[]): Segment[] {
  return line.flatMap((end, index): Segment[] => {
    const start = line[index - 1];
    return start ? [[start, end]] : [];
  });
}

/** Even-odd test. `boundary` holds the segments of all rings, in any order. */
export function isInsideBoundary([lng, lat]: LngLat, boundary: Segment[]): boolean {
  const crossings = boundary.filter(
    ([[startLng, startLat], [endLng, endLat]]) =>
      startLat > lat !== endLat > lat &&
      lng < startLng + ((endLng - startLng) * (lat - startLat)) / (endLat - startLat),
  );
  return crossings.length % 2 === 1;
}

/** Positive when `point` is left of the directed segment, negative when it is right of it. */
export function getSide([start, end]: Segment, point: LngLat): number {
  return (end[0] - start[0]) * (point[1] - start[1]) - (end[1] - start[1]) * (point[0] - start[0]);
}

export function isCounterclockwise(ring: LngLat[]): boolean {
  const [origin] = ring;
  if (!origin) return false;
  return listSegments(ring).reduce((sum, segment) => sum + getSide(segment, origin), 0) > 0;
}

export function closeRing(line: LngLat[]): LngLat[] {
  return [...line, ...line.slice(0, 1)];
}

export function isRing(line: LngLat[]): boolean {
  return String(line[0]) === String(line.at(-1));
}
