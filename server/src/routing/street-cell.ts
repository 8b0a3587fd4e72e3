import getDistanceMeters from 'haversine-distance';
import type { LngLat } from '../osm/bounds.js';
import type { Segment } from '../osm/rings.js';
import { getCellId, toUnits, UNITS_PER_DEGREE } from './cell-grid.js';

export interface StreetSegment {
  ends: Segment;
  /** False in a tunnel, indoors or on a bridge, which a position nearby is unlikely to be on. */
  isAtGroundLevel: boolean;
}

/**
 * The segments with at least one end in a cell, as a graph. Nodes are identified by position, so
 * separately imported extracts join. A node outside the cell is a copy of its own cell's node.
 */
export interface StreetCell {
  id: number;
  /** Longitude and latitude of each node, in degrees. */
  lngs: Float64Array;
  lats: Float64Array;
  /** The cell that contains each node. */
  ownerCellIds: Int32Array;
  /** The edges of node `n` are those from `firstEdges[n]` up to `firstEdges[n + 1]`. */
  firstEdges: Int32Array;
  edgeTargets: Int32Array;
  edgeMeters: Float32Array;
  isEdgeAtGroundLevel: Uint8Array;
  /** The nodes of which neighbouring cells hold a copy, by `getPositionKey`. */
  borderNodes: Map<number, number>;
}

const BYTES_PER_VALUE = 4;
const VALUES_PER_SEGMENT = 5;
const KEY_MODULUS = 2 ** 24;
const CELL_OVERHEAD_BYTES = 2000;
const MAP_ENTRY_BYTES = 48;

/** Unique among positions within 1.6° of each other, which those of one cell always are. */
function getPositionKey(lngUnits: number, latUnits: number): number {
  return (lngUnits & (KEY_MODULUS - 1)) * KEY_MODULUS + (latUnits & (KEY_MODULUS - 1));
}

function getNodeKey(cell: StreetCell, node: number): number {
  return getPositionKey(toUnits(cell.lngs[node]!), toUnits(cell.lats[node]!));
}

export function getNodePosition(cell: StreetCell, node: number): LngLat {
  return [cell.lngs[node]!, cell.lats[node]!];
}

/** Returns the node of `ownerCell` that `node` of `cell` is a copy of. */
export function findOwnedNode(ownerCell: StreetCell, cell: StreetCell, node: number) {
  return ownerCell.borderNodes.get(getNodeKey(cell, node));
}

/** Writes five little-endian 32-bit integers a segment: lng, lat, lng, lat, isAtGroundLevel. */
export function encodeSegments(segments: StreetSegment[]): Buffer {
  const values = segments.flatMap(({ ends, isAtGroundLevel }) => [
    ...ends.flat().map(toUnits),
    Number(isAtGroundLevel),
  ]);
  const data = Buffer.alloc(values.length * BYTES_PER_VALUE);
  values.forEach((value, index) => data.writeInt32LE(value, index * BYTES_PER_VALUE));
  return data;
}

function readValue(data: Buffer, segmentIndex: number, valueIndex: number): number {
  return data.readInt32LE((segmentIndex * VALUES_PER_SEGMENT + valueIndex) * BYTES_PER_VALUE);
}

/** Numbers the distinct positions. `segmentEnds` holds two consecutive nodes per segment. */
function decodeNodes(data: Buffer) {
  const nodesByKey = new Map<number, number>();
  const segmentEnds = new Int32Array((data.length / BYTES_PER_VALUE / VALUES_PER_SEGMENT) * 2);
  const lngs: number[] = [];
  const lats: number[] = [];
  const ownerCellIds: number[] = [];
  for (let index = 0; index < segmentEnds.length; index++) {
    const lngUnits = readValue(data, Math.floor(index / 2), (index % 2) * 2);
    const latUnits = readValue(data, Math.floor(index / 2), (index % 2) * 2 + 1);
    const key = getPositionKey(lngUnits, latUnits);
    let node = nodesByKey.get(key);
    if (node === undefined) {
      node = nodesByKey.size;
      nodesByKey.set(key, node);
      lngs.push(lngUnits / UNITS_PER_DEGREE);
      lats.push(latUnits / UNITS_PER_DEGREE);
      ownerCellIds.push(getCellId(lngUnits, latUnits));
    }
    segmentEnds[index] = node;
  }
  return { segmentEnds, lngs, lats, ownerCellIds };
}

/** Builds a cell's graph from the concatenated output of `encodeSegments`. */
export function decodeStreetCell(id: number, data: Buffer): StreetCell {
  const { segmentEnds, lngs, lats, ownerCellIds } = decodeNodes(data);
  const cell: StreetCell = {
    id,
    lngs: new Float64Array(lngs),
    lats: new Float64Array(lats),
    ownerCellIds: new Int32Array(ownerCellIds),
    firstEdges: new Int32Array(lngs.length + 1),
    edgeTargets: new Int32Array(segmentEnds.length),
    edgeMeters: new Float32Array(segmentEnds.length),
    isEdgeAtGroundLevel: new Uint8Array(segmentEnds.length),
    borderNodes: new Map(),
  };

  for (const node of segmentEnds) cell.firstEdges[node + 1]!++;
  for (let node = 0; node < lngs.length; node++)
    cell.firstEdges[node + 1]! += cell.firstEdges[node]!;

  const nextEdges = cell.firstEdges.slice();
  function addEdge(source: number, target: number, meters: number, isAtGroundLevel: number): void {
    const edge = nextEdges[source]!++;
    cell.edgeTargets[edge] = target;
    cell.edgeMeters[edge] = meters;
    cell.isEdgeAtGroundLevel[edge] = isAtGroundLevel;
    if (ownerCellIds[target] !== id) cell.borderNodes.set(getNodeKey(cell, source), source);
  }
  for (let index = 0; index < segmentEnds.length; index += 2) {
    const [start, end] = [segmentEnds[index]!, segmentEnds[index + 1]!];
    const meters = getDistanceMeters(getNodePosition(cell, start), getNodePosition(cell, end));
    const isAtGroundLevel = readValue(data, index / 2, VALUES_PER_SEGMENT - 1);
    addEdge(start, end, meters, isAtGroundLevel);
    addEdge(end, start, meters, isAtGroundLevel);
  }
  return cell;
}

/** Estimates the cell's memory in bytes, for the cache's size limit. */
export function estimateCellBytes(cell: StreetCell): number {
  const arrays = [
    cell.lngs,
    cell.lats,
    cell.ownerCellIds,
    cell.firstEdges,
    cell.edgeTargets,
    cell.edgeMeters,
    cell.isEdgeAtGroundLevel,
  ];
  const arrayBytes = arrays.reduce((sum, { byteLength }) => sum + byteLength, 0);
  return CELL_OVERHEAD_BYTES + arrayBytes + cell.borderNodes.size * MAP_ENTRY_BYTES;
}
