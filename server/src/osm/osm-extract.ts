import { getBoundsOf, type Bounds, type LngLat } from './bounds.js';
import {
  assertOsmFile,
  visitOsmElements,
  type OsmElementType,
  type OsmNode,
  type OsmRelation,
  type OsmTags,
  type OsmWay,
} from './osm-elements.js';

export type ProgressListener = (message: string) => void;

/** The selected elements of an OpenStreetMap file, with what their geometry needs. */
export interface OsmExtract {
  /** The header's bounding box or, without one, that of `positions`. */
  bounds: Bounds;
  nodes: OsmNode[];
  ways: OsmWay[];
  relations: OsmRelation[];
  /** Ways that `relations` refer to, by id. An extract may lack some. */
  memberWays: Map<number, OsmWay>;
  /** Node positions by id. An extract may lack nodes beyond its edge. */
  positions: Map<number, LngLat>;
}

interface ReadOptions {
  isSelected: (tags: OsmTags, type: OsmElementType) => boolean;
  maxMegabytes?: number;
  onProgress?: ProgressListener;
}

const DEFAULT_MAX_MEGABYTES = 150;
const NANODEGREES_PER_DEGREE = 1e9;

async function readSelectedElements(filePath: string, isSelected: ReadOptions['isSelected']) {
  const nodes: OsmNode[] = [];
  const ways: OsmWay[] = [];
  const relations: OsmRelation[] = [];
  let headerBounds: Bounds | undefined;
  await visitOsmElements(filePath, (element) => {
    if (element.type === undefined) {
      if (!element.bbox) return;
      headerBounds = {
        west: element.bbox.left / NANODEGREES_PER_DEGREE,
        south: element.bbox.bottom / NANODEGREES_PER_DEGREE,
        east: element.bbox.right / NANODEGREES_PER_DEGREE,
        north: element.bbox.top / NANODEGREES_PER_DEGREE,
      };
    } else if (element.tags && isSelected(element.tags, element.type)) {
      if (element.type === 'node') nodes.push(element);
      else if (element.type === 'way') ways.push(element);
      else relations.push(element);
    }
  });
  return { headerBounds, nodes, ways, relations };
}

async function readMemberWays(filePath: string, relations: OsmRelation[]) {
  const members = relations.flatMap((relation) => relation.members);
  const wayIds = new Set(members.filter(({ type }) => type === 'way').map(({ ref }) => ref));
  const memberWays = new Map<number, OsmWay>();
  if (wayIds.size === 0) return memberWays;
  await visitOsmElements(filePath, (element) => {
    if (element.type === 'way' && wayIds.has(element.id)) memberWays.set(element.id, element);
  });
  return memberWays;
}

async function readPositions(filePath: string, nodeIds: Set<number>) {
  const positions = new Map<number, LngLat>();
  await visitOsmElements(filePath, (element) => {
    if (element.type === 'node' && nodeIds.has(element.id)) {
      positions.set(element.id, [element.lon, element.lat]);
    }
  });
  return positions;
}

/**
 * Reads the elements whose tags pass `isSelected`. The file is streamed up to three times so that
 * memory grows with the selection and not with the file.
 */
export async function readOsmExtract(
  filePath: string,
  { isSelected, maxMegabytes = DEFAULT_MAX_MEGABYTES, onProgress }: ReadOptions,
): Promise<OsmExtract> {
  await assertOsmFile(filePath, maxMegabytes);

  onProgress?.(`Reading ${filePath}`);
  const { headerBounds, nodes, ways, relations } = await readSelectedElements(filePath, isSelected);

  onProgress?.(`Reading the geometry of ${ways.length} ways and ${relations.length} relations`);
  const memberWays = await readMemberWays(filePath, relations);
  const nodeIds = new Set(nodes.map(({ id }) => id));
  for (const way of [...ways, ...memberWays.values()]) way.refs.forEach((id) => nodeIds.add(id));
  const positions = await readPositions(filePath, nodeIds);

  const bounds = headerBounds ?? getBoundsOf(positions.values());
  return { bounds, nodes, ways, relations, memberWays, positions };
}

/** Returns the positions of the way's nodes that the extract holds. */
export function getWayPositions(extract: OsmExtract, way: OsmWay): LngLat[] {
  return way.refs.map((id) => extract.positions.get(id)).filter((position) => !!position);
}

/** Returns the way's lines. A missing node splits it, because joining across would invent a street. */
export function getWayLines(extract: OsmExtract, way: OsmWay): LngLat[][] {
  const lines: LngLat[][] = [[]];
  for (const id of way.refs) {
    const position = extract.positions.get(id);
    if (position) lines.at(-1)?.push(position);
    else lines.push([]);
  }
  return lines.filter((line) => line.length > 1);
}

export function isClosedWay(way: OsmWay): boolean {
  return way.refs.length > 3 && way.refs[0] === way.refs.at(-1);
}

/** Returns the relation's member ways that the extract holds, each with its role. */
export function getMemberWays(extract: OsmExtract, relation: OsmRelation) {
  return relation.members.flatMap(({ type, ref, role }) => {
    const way = type === 'way' ? extract.memberWays.get(ref) : undefined;
    return way ? [{ way, role }] : [];
  });
}

/** Returns a node's position, or the centre of the bounding box of a way or relation. */
export function getElementCenter(
  extract: OsmExtract,
  element: OsmNode | OsmWay | OsmRelation,
): LngLat | undefined {
  if (element.type === 'node') return [element.lon, element.lat];
  const ways =
    element.type === 'way' ? [element] : getMemberWays(extract, element).map(({ way }) => way);
  const positions = ways.flatMap((way) => getWayPositions(extract, way));
  if (positions.length === 0) return undefined;
  const { west, south, east, north } = getBoundsOf(positions);
  return [(west + east) / 2, (south + north) / 2];
}
