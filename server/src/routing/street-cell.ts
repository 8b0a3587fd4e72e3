import getDistanceMeters from 'haversine-distance';
import type { LngLat } from '../osm/bounds.js';
import type { Segment } from '../osm/rings.js';
import { getCellId, toUnits, UNITS_PER_DEGREE } from './cell-grid.js';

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
  firstEdges: Uint32Array;
  edgeTargets: Uint32Array;
  edgeMeters: Float32Array;
  /** The nodes of which neighbouring cells hold a copy, by `getPositionKey`. */
  borderNodes: Map<number, number>;
}

const BYTES_PER_COORDINATE = 4;
const BYTES_PER_POSITION = 2 * BYTES_PER_COORDINATE;
const KEY_MODULUS = 2 ** 24;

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

/** Writes each segment as four little-endian 32-bit integers: lng, lat, lng, lat. */
export function encodeSegments(segments: Segment[]): Buffer {
  const data = Buffer.alloc(segments.length * 2 * BYTES_PER_POSITION);
  segments
    .flat(2)
    .forEach((degrees, index) => data.writeInt32LE(toUnits(degrees), index * BYTES_PER_COORDINATE));
  return data;
}

/** Numbers the distinct positions. `segmentEnds` holds two consecutive nodes per segment. */
function decodeNodes(data: Buffer) {
  const nodesByKey = new Map<number, number>();
  const segmentEnds = new Uint32Array(data.length / BYTES_PER_POSITION);
  const lngs: number[] = [];
  const lats: number[] = [];
  const ownerCellIds: number[] = [];
  for (let index = 0; index < segmentEnds.length; index++) {
    const lngUnits = data.readInt32LE(index * BYTES_PER_POSITION);
    const latUnits = data.readInt32LE(index * BYTES_PER_POSITION + BYTES_PER_COORDINATE);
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
    firstEdges: new Uint32Array(lngs.length + 1),
    edgeTargets: new Uint32Array(segmentEnds.length),
    edgeMeters: new Float32Array(segmentEnds.length),
    borderNodes: new Map(),
  };

  for (const node of segmentEnds) cell.firstEdges[node + 1]!++;
  for (let node = 0; node < lngs.length; node++)
    cell.firstEdges[node + 1]! += cell.firstEdges[node]!;

  const nextEdges = cell.firstEdges.slice();
  function addEdge(source: number, target: number, meters: number): void {
    const edge = nextEdges[source]!++;
    cell.edgeTargets[edge] = target;
    cell.edgeMeters[edge] = meters;
    if (ownerCellIds[target] !== id) cell.borderNodes.set(getNodeKey(cell, source), source);
  }
  for (let index = 0; index < segmentEnds.length; index += 2) {
    const [start, end] = [segmentEnds[index]!, segmentEnds[index + 1]!];
    const meters = getDistanceMeters(getNodePosition(cell, start), getNodePosition(cell, end));
    addEdge(start, end, meters);
    addEdge(end, start, meters);
  }
  return cell;
}

/** Estimates the cell's memory in bytes, for the cache's size limit. */
export function estimateCellBytes(cell: StreetCell): number {
  const overheadBytes = 2000;
  return (
    overheadBytes + cell.lngs.length * 24 + cell.edgeTargets.length * 8 + cell.borderNodes.size * 48
  );
}
