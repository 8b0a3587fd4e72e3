import { getBoundsOf, getLngScale, type LngLat } from '../../osm/bounds.js';
import { isInsideBoundary, listSegments } from '../../osm/rings.js';

interface LabelAnchor {
  position: LngLat;
  /** The distance to the nearest vertex, in degrees of latitude. */
  clearanceDegrees: number;
}

const GRID_SIZE = 24;

/** Samples a grid for the point inside `rings` that is farthest from their vertices. */
export function findLabelAnchor(rings: LngLat[][]): LabelAnchor {
  const vertices = rings.flat();
  const { west, south, east, north } = getBoundsOf(vertices);
  const boundary = rings.flatMap(listSegments);
  let best: LabelAnchor = { position: [west, south], clearanceDegrees: 0 };
  for (let column = 1; column < GRID_SIZE; column++) {
    for (let row = 1; row < GRID_SIZE; row++) {
      const lng = west + ((east - west) * column) / GRID_SIZE;
      const lat = south + ((north - south) * row) / GRID_SIZE;
      if (!isInsideBoundary([lng, lat], boundary)) continue;
      const lngScale = getLngScale(lat);
      const clearanceDegrees = vertices.reduce(
        (min, vertex) => Math.min(min, Math.hypot((vertex[0] - lng) * lngScale, vertex[1] - lat)),
        Infinity,
      );
      if (clearanceDegrees > best.clearanceDegrees)
        best = { position: [lng, lat], clearanceDegrees };
    }
  }
  return best;
}
