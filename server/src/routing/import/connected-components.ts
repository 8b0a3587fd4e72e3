import getDistanceMeters from 'haversine-distance';
import type { LngLat } from '../../osm/bounds.js';
import type { StreetSegment } from '../street-cell.js';

/** Shorter networks are station passages, courtyards and mapping errors; islands are longer. */
const MIN_COMPONENT_METERS = 5000;

/**
 * Drops the small networks that are not connected to the largest, so that no endpoint snaps to
 * one. Segments are connected where they share a position object.
 */
export function dropSmallComponents(segments: StreetSegment[]): StreetSegment[] {
  const parents = new Map<LngLat, LngLat>();
  function findRoot(position: LngLat): LngLat {
    let current = position;
    for (let parent = parents.get(current); parent; parent = parents.get(current)) {
      const grandparent = parents.get(parent) ?? parent;
      parents.set(current, grandparent);
      current = grandparent;
    }
    return current;
  }
  for (const [start, end] of segments.map(({ ends }) => ends)) {
    const [startRoot, endRoot] = [findRoot(start), findRoot(end)];
    if (startRoot !== endRoot) parents.set(endRoot, startRoot);
  }

  const metersByRoot = new Map<LngLat, number>();
  for (const [start, end] of segments.map(({ ends }) => ends)) {
    const root = findRoot(start);
    metersByRoot.set(root, (metersByRoot.get(root) ?? 0) + getDistanceMeters(start, end));
  }
  const largestMeters = metersByRoot.values().reduce((max, meters) => Math.max(max, meters), 0);
  const minMeters = Math.min(MIN_COMPONENT_METERS, largestMeters);
  return segments.filter(({ ends }) => (metersByRoot.get(findRoot(ends[0])) ?? 0) >= minMeters);
}
