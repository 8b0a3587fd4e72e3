import { expect, it } from 'vitest';
import { createWalkingNetwork } from '../../src/routing/import/walking-network.js';
import { createExtractFixture } from '../osm/extract-fixture.js';

/** A 60 m multipolygon square, with a path that leaves each of two opposite corners. */
function createSquareFixture({ hasHole = false } = {}) {
  const { extract, createSquare, addMultipolygon } = createExtractFixture();
  const [outline, surroundings] = [createSquare(60), createSquare(100)];
  addMultipolygon({ highway: 'pedestrian' }, outline, ...(hasHole ? [createSquare(10)] : []));
  for (const cornerIndex of [0, 2]) {
    const refs = [outline.refs[cornerIndex]!, surroundings.refs[cornerIndex]!];
    extract.ways.push({ type: 'way', id: 100 + cornerIndex, refs, tags: { highway: 'footway' } });
  }
  const hasDiagonal = () =>
    createWalkingNetwork(extract).some(
      ({ ends: [start, end] }) => start[0] === -end[0] && start[1] === -end[1],
    );
  return { extract, outline, hasDiagonal };
}

it('crosses a square that is mapped as a multipolygon', () => {
  expect(createSquareFixture().hasDiagonal()).toBe(true);
});

it('does not cross a hole in a square', () => {
  expect(createSquareFixture({ hasHole: true }).hasDiagonal()).toBe(false);
});

it('does not cross a square whose outline the extract lacks in part', () => {
  const { extract, outline, hasDiagonal } = createSquareFixture();
  extract.positions.delete(outline.refs[3]!);

  expect(hasDiagonal()).toBe(false);
});
