import type { Database } from '../../src/database/connection.js';
import { getBoundsOf, METERS_PER_DEGREE, type LngLat } from '../../src/osm/bounds.js';
import type { OsmTags } from '../../src/osm/osm-elements.js';
import type { OsmExtract } from '../../src/osm/osm-extract.js';
import { saveWalkingNetwork } from '../../src/routing/import-streets.js';
import { createWalkingNetwork } from '../../src/routing/import/walking-network.js';

/** Metres east and north of 0° N, 0° E, where a degree is equally long in both directions. */
export type Offset = [east: number, north: number];

export interface TestWay {
  /** Ways share a node where they share an offset. Null is a node that the extract lacks. */
  offsets: (Offset | null)[];
  tags?: OsmTags;
}

export function toCoordinates([east, north]: Offset): { lat: number; lng: number } {
  return { lat: north / METERS_PER_DEGREE, lng: east / METERS_PER_DEGREE };
}

export function createRouteQuery(from: Offset, to: Offset): { from: string; to: string } {
  const format = (offset: Offset) => Object.values(toCoordinates(offset)).join(',');
  return { from: format(from), to: format(to) };
}

/** Returns a square grid of streets whose south-west corner is `origin`. */
export function createGridWays(
  sizeMeters: number,
  blockMeters: number,
  origin: Offset = [0, 0],
): TestWay[] {
  const steps = Array.from(
    { length: sizeMeters / blockMeters + 1 },
    (_, index) => index * blockMeters,
  );
  return steps.flatMap((fixed) => [
    { offsets: steps.map((step): Offset => [origin[0] + step, origin[1] + fixed]) },
    { offsets: steps.map((step): Offset => [origin[0] + fixed, origin[1] + step]) },
  ]);
}

/** Imports the ways as one extract. They are residential streets unless their tags say otherwise. */
export async function importTestWays(
  database: Database,
  testWays: TestWay[],
  taggedNodes: { offset: Offset; tags: OsmTags }[] = [],
): Promise<void> {
  const positions = new Map<number, LngLat>();
  const nodeIds = new Map<string, number>();
  function getNodeId(offset: Offset | null): number {
    if (!offset) return -1;
    const id = nodeIds.get(String(offset)) ?? nodeIds.size;
    const { lng, lat } = toCoordinates(offset);
    nodeIds.set(String(offset), id);
    positions.set(id, [lng, lat]);
    return id;
  }
  const extract: OsmExtract = {
    ways: testWays.map(({ offsets, tags }, id) => ({
      type: 'way',
      id,
      refs: offsets.map(getNodeId),
      tags: { highway: 'residential', ...tags },
    })),
    nodes: taggedNodes.map(({ offset, tags }) => {
      const { lng, lat } = toCoordinates(offset);
      return { type: 'node', id: getNodeId(offset), lon: lng, lat, tags };
    }),
    relations: [],
    memberWays: new Map(),
    positions,
    bounds: getBoundsOf(positions.values()),
  };
  await saveWalkingNetwork(database, extract.bounds, createWalkingNetwork(extract));
}
