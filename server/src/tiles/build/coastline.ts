// OpenStreetMap has no sea polygons, only coastline ways with the land on their left.
import { bboxClip } from '@turf/bbox-clip';
import { listCorners, toBbox, type Bounds, type LngLat } from '../../osm/bounds.js';
import {
  closeRing,
  isCounterclockwise,
  isInsideBoundary,
  isRing,
  listSegments,
} from '../../osm/rings.js';

/** A coastline between two points of the box's edge, located by `projectToEdge`. */
interface Shore {
  line: LngLat[];
  startOffset: number;
  endOffset: number;
}

const SIDE_COUNT = 4;

/** Joins lines end to start, keeping their direction. */
function joinLines(lines: LngLat[][]): LngLat[][] {
  const linesByStart = new Map(lines.map((line) => [String(line[0]), [...line]]));
  for (const line of linesByStart.values()) {
    while (!isRing(line)) {
      const endKey = String(line.at(-1));
      const nextLine = linesByStart.get(endKey);
      if (!nextLine) break;
      linesByStart.delete(endKey);
      nextLine.slice(1).forEach((position) => line.push(position));
    }
  }
  return [...linesByStart.values()];
}

function clipLines(lines: LngLat[][], bounds: Bounds): LngLat[][] {
  const { geometry } = bboxClip({ type: 'MultiLineString', coordinates: lines }, toBbox(bounds));
  const parts = geometry.type === 'LineString' ? [geometry.coordinates] : geometry.coordinates;
  return (parts as LngLat[][]).filter((part) => part.length > 1);
}

/** Projects a position onto the nearest side. `offset` runs clockwise from 0 to 4; a corner's is its index. */
function projectToEdge([lng, lat]: LngLat, { west, south, east, north }: Bounds) {
  const eastward = (lng - west) / (east - west);
  const southward = (north - lat) / (north - south);
  const projections: { distance: number; position: LngLat; offset: number }[] = [
    { distance: north - lat, position: [lng, north], offset: eastward },
    { distance: east - lng, position: [east, lat], offset: 1 + southward },
    { distance: lat - south, position: [lng, south], offset: 3 - eastward },
    { distance: lng - west, position: [west, lat], offset: 4 - southward },
  ];
  return projections.reduce((nearest, next) => (next.distance < nearest.distance ? next : nearest));
}

/** Extends both ends to the edge, because extracts cut ways at their last node inside the box. */
function createShore(line: LngLat[], bounds: Bounds): Shore[] {
  const [first, last] = [line[0], line.at(-1)];
  if (!first || !last) return [];
  const start = projectToEdge(first, bounds);
  const end = projectToEdge(last, bounds);
  const extendedLine = [start.position, ...line, end.position];
  return [{ line: extendedLine, startOffset: start.offset, endOffset: end.offset }];
}

/** Keeps the water on the right: along a shore, then clockwise along the edge to the next one. */
function traceSeaRings(shores: Shore[], bounds: Bounds): LngLat[][] {
  const corners = listCorners(bounds);
  const unvisited = new Set(shores);
  const rings: LngLat[][] = [];
  for (const firstShore of unvisited) {
    const parts: LngLat[][] = [];
    let shore = firstShore;
    while (unvisited.delete(shore)) {
      const { line, endOffset } = shore;
      const getGap = ({ startOffset }: Shore) =>
        (startOffset - endOffset + SIDE_COUNT) % SIDE_COUNT;
      shore = shores.reduce((nearest, next) => (getGap(next) < getGap(nearest) ? next : nearest));
      const passedCorners = [...corners, ...corners].filter(
        (_, offset) => offset > endOffset && offset < endOffset + getGap(shore),
      );
      parts.push(line, passedCorners);
    }
    rings.push(closeRing(parts.flat()));
  }
  return rings;
}

/** Returns the sea within `bounds` as polygons whose holes are the islands. */
export function createSeaPolygons(coastlines: LngLat[][], bounds: Bounds): LngLat[][][] {
  // Clipping can split a ring at its first node, so the parts are joined again.
  const lines = joinLines(clipLines(joinLines(coastlines), bounds));
  const islands = lines.filter((line) => isRing(line) && isCounterclockwise(line));
  const enclosedSeas = lines.filter((line) => isRing(line) && !isCounterclockwise(line));
  const shores = lines.filter((line) => !isRing(line)).flatMap((line) => createShore(line, bounds));

  const seas = [...traceSeaRings(shores, bounds), ...enclosedSeas];
  if (seas.length === 0 && islands.length > 0) seas.push(closeRing(listCorners(bounds)));
  return seas.map((sea) => {
    const boundary = listSegments(sea);
    return [sea, ...islands.filter(([vertex]) => vertex && isInsideBoundary(vertex, boundary))];
  });
}
