import getDistanceMeters from 'haversine-distance';
import type { LngLat } from '../../osm/bounds.js';
import type { OsmTags, OsmWay } from '../../osm/osm-elements.js';
import { getMemberWays, getWayLines, isClosedWay, type OsmExtract } from '../../osm/osm-extract.js';
import { listSegments, type Segment } from '../../osm/rings.js';
import { MAX_SEGMENT_METERS } from '../cell-grid.js';
import { listAreaCrossings } from './area-crossings.js';
import { dropSmallComponents } from './components.js';
import { isClosedBarrier, isWalkableArea, isWalkableWay } from './foot-access.js';

export function isNetworkElement(tags: OsmTags, type: 'node' | 'way' | 'relation'): boolean {
  if (type === 'node') return isClosedBarrier(tags);
  return type === 'way' ? isWalkableWay(tags) : isWalkableArea(tags);
}

function splitLongSegment([start, end]: Segment): Segment[] {
  const partCount = Math.ceil(getDistanceMeters(start, end) / MAX_SEGMENT_METERS);
  const innerPositions = Array.from({ length: partCount - 1 }, (_, index): LngLat => {
    const fraction = (index + 1) / partCount;
    return [start[0] + (end[0] - start[0]) * fraction, start[1] + (end[1] - start[1]) * fraction];
  });
  return partCount === 0 ? [] : listSegments([start, ...innerPositions, end]);
}

/** Lists each walkable area as the ways that outline it. */
function listAreas(extract: OsmExtract): OsmWay[][] {
  return [
    ...extract.ways
      .filter((way) => isClosedWay(way) && isWalkableArea(way.tags ?? {}))
      .map((way) => [way]),
    ...extract.relations
      .filter(({ tags = {} }) => isWalkableArea(tags))
      .map((relation) => getMemberWays(extract, relation).map(({ way }) => way)),
  ];
}

/** Returns the segments of an extract on which one may walk, in both directions. */
export function createWalkingNetwork(extract: OsmExtract): Segment[] {
  const listWaySegments = (way: OsmWay) => getWayLines(extract, way).flatMap(listSegments);
  const areas = listAreas(extract);
  const outlineIds = new Set(areas.flat().map(({ id }) => id));
  const streetSegments = extract.ways
    .filter(({ id, tags = {} }) => isWalkableWay(tags) && !outlineIds.has(id))
    .flatMap(listWaySegments);

  const streetPositions = new Set(streetSegments.flat());
  const areaSegments = areas.flatMap((outline) => {
    const boundary = outline.flatMap(listWaySegments);
    const entrances = [...new Set(boundary.flat()).intersection(streetPositions)];
    // Which side is inside cannot be told when the extract lacks part of the outline.
    const isComplete = outline.every(({ refs }) => refs.every((id) => extract.positions.has(id)));
    return isComplete ? [...boundary, ...listAreaCrossings(boundary, entrances)] : boundary;
  });

  const barriers = new Set(
    extract.nodes
      .filter(({ tags = {} }) => isClosedBarrier(tags))
      .map(({ id }) => extract.positions.get(id)),
  );
  const openSegments = [...streetSegments, ...areaSegments].filter(
    ([start, end]) => !barriers.has(start) && !barriers.has(end),
  );
  return dropSmallComponents(openSegments).flatMap(splitLongSegment);
}
