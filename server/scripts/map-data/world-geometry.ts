import type { MultiPolygon, Polygon } from 'geojson';
import { getBoundsOf, type LngLat } from '../../src/osm/bounds.js';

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
