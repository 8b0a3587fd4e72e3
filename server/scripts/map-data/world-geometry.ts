import type { MultiPolygon, Polygon } from 'geojson';
import { getBoundsOf, type LngLat } from '../../src/osm/bounds.js';
import { isInsideBoundary, listSegments } from '../../src/osm/rings.js';

/** Removes the 360° jumps of a line that crosses the antimeridian, starting near `referenceLng`. */
export function unwrapLine(line: LngLat[], referenceLng = 0): LngLat[] {
  let previousLng = referenceLng;
  return line.map(([lng, lat]) => {
    previousLng = lng + 360 * Math.round((previousLng - lng) / 360);
    return [previousLng, lat];
  });
}

/** Lists the polygons of a spherical geometry as planar ones. */
export function listPlanarPolygons(geometry: Polygon | MultiPolygon): LngLat[][][] {
  const polygons = geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;
  return (polygons as LngLat[][][]).map(([shell = [], ...holes]) => {
    const outerRing = unwrapLine(shell);
    const { west, east } = getBoundsOf(outerRing);
    const rings = [outerRing, ...holes.map((hole) => unwrapLine(hole, (west + east) / 2))];
    return rings.map(closeAroundSouthPole);
  });
}

/** Antarctica's coast ends 360° from its start, so its ring is closed along the pole. */
function closeAroundSouthPole(ring: LngLat[]): LngLat[] {
  const [first, last] = [ring[0], ring.at(-1)];
  if (!first || !last || Math.abs(first[0] - last[0]) < 180) return ring;
  return [...ring, [last[0], -90], [first[0], -90], first];
}

interface LabelAnchor {
  position: LngLat;
  clearanceDegrees: number;
}

const LABEL_GRID_SIZE = 24;

/** Returns the sampled point inside `ring` that is farthest from its outline, and that distance. */
export function findLabelAnchor(ring: LngLat[]): LabelAnchor {
  const { west, south, east, north } = getBoundsOf(ring);
  const boundary = listSegments(ring);
  let best: LabelAnchor = { position: [west, south], clearanceDegrees: 0 };
  for (let column = 1; column < LABEL_GRID_SIZE; column++) {
    for (let row = 1; row < LABEL_GRID_SIZE; row++) {
      const lng = west + ((east - west) * column) / LABEL_GRID_SIZE;
      const lat = south + ((north - south) * row) / LABEL_GRID_SIZE;
      if (!isInsideBoundary([lng, lat], boundary)) continue;
      const lngScale = Math.cos((lat * Math.PI) / 180);
      const clearanceDegrees = Math.min(
        ...ring.map((vertex) => Math.hypot((vertex[0] - lng) * lngScale, vertex[1] - lat)),
      );
      if (clearanceDegrees > best.clearanceDegrees)
        best = { position: [lng, lat], clearanceDegrees };
    }
  }
  return best;
}
