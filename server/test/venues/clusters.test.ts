import { expect, test } from 'vitest';
import { filterClusters, getCellDegrees, mergeClusters } from '../../src/venues/clusters.js';

test.for([
  { span: 13, cellDegrees: 1 },
  { span: 24, cellDegrees: 1 },
  { span: 25, cellDegrees: 2 },
])('getCellDegrees gives $cellDegrees for a span of $span degrees', ({ span, cellDegrees }) => {
  expect(getCellDegrees({ west: 0, south: 0, east: span, north: 1 })).toBe(cellDegrees);
});

test.for([
  { lat: 9.5, lng: 175, isKept: true },
  { lat: 8.5, lng: 175, isKept: false },
  { lat: 20.5, lng: 175, isKept: true },
  { lat: 21.5, lng: 175, isKept: false },
  { lat: 15, lng: 169.5, isKept: true },
  { lat: 15, lng: 168.5, isKept: false },
  { lat: 15, lng: -169.5, isKept: true },
  { lat: 15, lng: -168.5, isKept: false },
])('filterClusters keeps those within a cell of the box: $lat, $lng', ({ lat, lng, isKept }) => {
  const bbox = { west: 170, south: 10, east: 190, north: 20 };

  expect(filterClusters([{ lat, lng, venueCount: 1 }], bbox, 1)).toHaveLength(isKept ? 1 : 0);
});

test("mergeClusters puts a cell's cluster at the weighted mean of its members", () => {
  const members = [
    { lat: 0.1, lng: 0.2, venueCount: 3 },
    { lat: 0.5, lng: 0.6 },
  ];

  expect(mergeClusters(members, 1)).toEqual([{ lat: 0.2, lng: 0.3, venueCount: 4 }]);
});

test('mergeClusters keeps the members of different cells apart', () => {
  const members = [-0.5, 0.5].flatMap((lat) => [-180, -0.5, 0.5, 180].map((lng) => ({ lat, lng })));

  expect(mergeClusters(members, 1)).toHaveLength(members.length);
});
