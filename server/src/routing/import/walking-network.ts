import getDistanceMeters from 'haversine-distance';
import type { LngLat } from '../../osm/bounds.js';
import type { OsmElementType, OsmTags, OsmWay } from '../../osm/osm-elements.js';
import { getMemberWays, getWayLines, isClosedWay, type OsmExtract } from '../../osm/osm-extract.js';
import { listSegments, type Segment } from '../../osm/rings.js';
import { MAX_SEGMENT_METERS } from '../cell-grid.js';
import type { StreetSegment } from '../street-cell.js';
import { listAreaCrossings } from './area-crossings.js';
import { dropSmallComponents } from './connected-components.js';
import { isAtGroundLevel, isClosedBarrier, isWalkableArea, isWalkableWay } from './foot-access.js';

export function isNetworkElement(tags: OsmTags, type: OsmElementType): boolean {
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

/** Lists each walkable area with the ways that outline it. */
function listAreas(extract: OsmExtract): { tags: OsmTags; outline: OsmWay[] }[] {
  const closedWays = extract.ways
    .filter(isClosedWay)
    .map((way) => ({ tags: way.tags ?? {}, outline: [way] }));
  const multipolygons = extract.relations.map((relation) => ({
    tags: relation.tags ?? {},
    outline: getMemberWays(extract, relation).map(({ way }) => way),
  }));
  return [...closedWays, ...multipolygons].filter(({ tags }) => isWalkableArea(tags));
}

function toStreetSegments(segments: Segment[], tags: OsmTags): StreetSegment[] {
  return segments.map((ends) => ({ ends, isAtGroundLevel: isAtGroundLevel(tags) }));
}

/** Returns the segments of an extract on which one may walk, in both directions. */
export function createWalkingNetwork(extract: OsmExtract): StreetSegment[] {
  const listWaySegments = (way: OsmWay) => getWayLines(extract, way).flatMap(listSegments);
  const areas = listAreas(extract);
  const outlineIds = new Set(areas.flatMap(({ outline }) => outline.map(({ id }) => id)));
  const waySegments = extract.ways
    .filter(({ id, tags = {} }) => isWalkableWay(tags) && !outlineIds.has(id))
    .flatMap((way) => toStreetSegments(listWaySegments(way), way.tags ?? {}));

  const wayPositions = new Set(waySegments.flatMap(({ ends }) => ends));
  const areaSegments = areas.flatMap(({ tags, outline }) => {
    const boundary = outline.flatMap(listWaySegments);
    const entrances = [...new Set(boundary.flat()).intersection(wayPositions)];
    // Which side is inside cannot be told when the extract lacks part of the outline.
    const isComplete = outline.every(({ refs }) => refs.every((id) => extract.positions.has(id)));
    const crossings = isComplete ? listAreaCrossings(boundary, entrances) : [];
    return toStreetSegments([...boundary, ...crossings], tags);
  });

  const barriers = new Set(
    extract.nodes
      .filter(({ tags = {} }) => isClosedBarrier(tags))
      .map(({ id }) => extract.positions.get(id)),
  );
  const openSegments = [...waySegments, ...areaSegments].filter(
    ({ ends }) => !ends.some((position) => barriers.has(position)),
  );
  return dropSmallComponents(openSegments).flatMap((segment) =>
    splitLongSegment(segment.ends).map((ends) => ({ ...segment, ends })),
  );
}
