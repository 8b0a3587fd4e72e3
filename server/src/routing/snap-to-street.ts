import getDistanceMeters from 'haversine-distance';
import { getLngScale, type LngLat } from '../osm/bounds.js';
import { listCellIdsAround, MAX_SEGMENT_METERS } from './cell-grid.js';
import { findOwnedNode, getNodePosition, type StreetCell } from './street-cell.js';
import type { StreetGraph } from './street-graph.js';

export const MAX_SNAP_METERS = 300;

interface SnapPass {
  radiusMeters: number;
  isGroundLevelOnly: boolean;
}

/** A door opens onto the street beside it, even when a tunnel or an elevated path is nearer. */
const GROUND_LEVEL_PASS: SnapPass = { radiusMeters: 40, isGroundLevelOnly: true };
const ANY_LEVEL_PASS: SnapPass = { radiusMeters: MAX_SNAP_METERS, isGroundLevelOnly: false };

/** An end of the segment that a position snapped to, in the cell that contains that end. */
interface SegmentEnd {
  cell: StreetCell;
  node: number;
  /** The distance along the segment to the snapped position. */
  meters: number;
}

export interface SnappedPoint {
  position: LngLat;
  /** The nearest point of the nearest segment. */
  streetPosition: LngLat;
  offsetMeters: number;
  ends: SegmentEnd[];
}

interface Projection {
  cell: StreetCell;
  nodes: [number, number];
  streetPosition: LngLat;
  /** In square degrees of latitude. */
  squaredDistance: number;
}

/** Projects onto each of the cell's segments, in a plane centred on the position. */
function projectOntoCell(
  cell: StreetCell,
  [lng, lat]: LngLat,
  isGroundLevelOnly: boolean,
): Projection | undefined {
  const { lngs, lats, firstEdges, edgeTargets, isEdgeAtGroundLevel } = cell;
  const lngScale = getLngScale(lat);
  let nearest: Projection | undefined;
  for (let start = 0; start < lngs.length; start++) {
    const startX = (lngs[start]! - lng) * lngScale;
    const startY = lats[start]! - lat;
    for (let edge = firstEdges[start]!; edge < firstEdges[start + 1]!; edge++) {
      const end = edgeTargets[edge]!;
      if (end <= start || (isGroundLevelOnly && !isEdgeAtGroundLevel[edge])) continue;
      const deltaX = (lngs[end]! - lng) * lngScale - startX;
      const deltaY = lats[end]! - lat - startY;
      const lineFraction = -(startX * deltaX + startY * deltaY) / (deltaX ** 2 + deltaY ** 2);
      const fraction = Math.min(Math.max(lineFraction, 0), 1);
      const x = startX + fraction * deltaX;
      const y = startY + fraction * deltaY;
      const squaredDistance = x ** 2 + y ** 2;
      if (nearest && squaredDistance >= nearest.squaredDistance) continue;
      const streetPosition: LngLat = [lng + x / lngScale, lat + y];
      nearest = { cell, nodes: [start, end], streetPosition, squaredDistance };
    }
  }
  return nearest;
}

async function findNearestProjection(
  graph: StreetGraph,
  position: LngLat,
  { radiusMeters, isGroundLevelOnly }: SnapPass,
) {
  let nearest: Projection | undefined;
  for (const cellId of listCellIdsAround(position, radiusMeters + MAX_SEGMENT_METERS / 2)) {
    const projection = projectOntoCell(await graph.loadCell(cellId), position, isGroundLevelOnly);
    if (projection && projection.squaredDistance < (nearest?.squaredDistance ?? Infinity)) {
      nearest = projection;
    }
  }
  return nearest && getDistanceMeters(position, nearest.streetPosition) <= radiusMeters
    ? nearest
    : undefined;
}

/** Returns the nearest point on a street, or undefined if none is within MAX_SNAP_METERS. */
export async function snapToStreet(
  graph: StreetGraph,
  position: LngLat,
): Promise<SnappedPoint | undefined> {
  const projection =
    (await findNearestProjection(graph, position, GROUND_LEVEL_PASS)) ??
    (await findNearestProjection(graph, position, ANY_LEVEL_PASS));
  if (!projection) return undefined;

  const { cell, nodes, streetPosition } = projection;
  const ends: SegmentEnd[] = [];
  for (const node of nodes) {
    const ownerCell = await graph.loadCell(cell.ownerCellIds[node]!);
    const ownedNode = ownerCell === cell ? node : findOwnedNode(ownerCell, cell, node);
    const meters = getDistanceMeters(streetPosition, getNodePosition(cell, node));
    if (ownedNode !== undefined) ends.push({ cell: ownerCell, node: ownedNode, meters });
  }
  const offsetMeters = getDistanceMeters(position, streetPosition);
  return { position, streetPosition, offsetMeters, ends };
}

export function isOnSameSegment(first: SnappedPoint, second: SnappedPoint): boolean {
  return first.ends.every(({ cell, node }) =>
    second.ends.some((end) => end.cell === cell && end.node === node),
  );
}
