import { METERS_PER_DEGREE } from '../../src/osm/bounds.js';
import type { OsmTags, OsmWay } from '../../src/osm/osm-elements.js';
import type { OsmExtract } from '../../src/osm/osm-extract.js';

const BOUNDS = { west: -0.01, south: -0.01, east: 0.01, north: 0.01 };

/** Returns an empty extract, and functions that make square areas in it, centred on 0° N, 0° E. */
export function createExtractFixture() {
  const extract: OsmExtract = {
    bounds: BOUNDS,
    nodes: [],
    ways: [],
    relations: [],
    memberWays: new Map(),
    positions: new Map(),
  };
  function createSquare(sideMeters: number, tags?: OsmTags): OsmWay {
    const radius = sideMeters / 2 / METERS_PER_DEGREE;
    const id = extract.positions.size + 1;
    extract.positions
      .set(id, [-radius, -radius])
      .set(id + 1, [radius, -radius])
      .set(id + 2, [radius, radius])
      .set(id + 3, [-radius, radius]);
    return { type: 'way', id, refs: [id, id + 1, id + 2, id + 3, id], tags };
  }
  function addMultipolygon(tags: OsmTags, outer: OsmWay, ...holes: OsmWay[]): void {
    const members = [outer, ...holes].map((way) => {
      extract.memberWays.set(way.id, way);
      return { type: 'way' as const, ref: way.id, role: way === outer ? 'outer' : 'inner' };
    });
    extract.relations.push({
      type: 'relation',
      id: outer.id,
      members,
      tags: { type: 'multipolygon', ...tags },
    });
  }
  return { extract, createSquare, addMultipolygon };
}
