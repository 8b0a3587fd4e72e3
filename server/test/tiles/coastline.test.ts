import { describe, expect, it } from 'vitest';
import type { LngLat } from '../../src/osm/bounds.js';
import { isInsideBoundary, listSegments } from '../../src/osm/rings.js';
import { createSeaPolygons } from '../../src/tiles/build/coastline.js';

describe('createSeaPolygons', () => {
  const parsePositions = (text: string) =>
    text.split(' ').map((pair) => pair.split(',').map(Number) as LngLat);

  it.each([
    { name: 'a shore that crosses the box', lines: ['5,-1 5,11'], sea: '8,5 9,9', land: '2,5' },
    { name: 'a shore that ends inside the box', lines: ['5,1 5,9'], sea: '8,0.5', land: '2,9.5' },
    { name: 'ways out of order', lines: ['5,5 5,11', '5,-1 5,5'], sea: '8,2 8,8', land: '2,5' },
    { name: 'a strait', lines: ['3,-1 3,11', '7,11 7,-1'], sea: '5,5', land: '1,5 9,5' },
    { name: 'an isthmus', lines: ['3,11 3,-1', '7,-1 7,11'], sea: '1,5 9,5', land: '5,5' },
    { name: 'an island alone', lines: ['4,4 6,4 6,6 4,6 4,4'], sea: '1,1', land: '5,5' },
    {
      name: 'an island on the edge',
      lines: ['8,4 12,4 12,6 8,6 8,4'],
      sea: '1,1 9,9',
      land: '9,5',
    },
    {
      name: 'an island off a shore',
      lines: ['2,-1 2,11', '4,4 6,4 6,6 4,6 4,4'],
      sea: '8,5',
      land: '1,5 5,5',
    },
  ])('puts the sea on the right of $name', ({ lines, sea, land }) => {
    const polygons = createSeaPolygons(lines.map(parsePositions), {
      west: 0,
      south: 0,
      east: 10,
      north: 10,
    });
    const isSea = (position: LngLat) =>
      isInsideBoundary(position, polygons.flat().flatMap(listSegments));
    expect(parsePositions(`${sea} ${land}`).filter(isSea)).toEqual(parsePositions(sea));
  });
});
