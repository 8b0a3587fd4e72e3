import { describe, expect, it } from 'vitest';
import { getBoundsOf, type LngLat } from '../../src/osm/bounds.js';
import type { OsmTags } from '../../src/osm/osm-elements.js';
import { classifyArea, classifyLine, classifyPoint } from '../../src/tiles/build/classify-tags.js';
import { createStreetLayers } from '../../src/tiles/build/street-layers.js';
import { createExtractFixture } from '../osm/extract-fixture.js';

describe('createStreetLayers', () => {
  it('clips an area to the bounds of the extract', () => {
    const { extract, createSquare } = createExtractFixture();
    extract.ways.push(createSquare(10_000, { leisure: 'park' }));

    const rings = createStreetLayers(extract).landuse.flatMap(({ geometry }) =>
      geometry.type === 'Polygon' ? geometry.coordinates : [],
    );

    expect(getBoundsOf(rings.flat() as LngLat[])).toEqual(extract.bounds);
  });

  it('keeps the courtyard of a building as a hole', () => {
    const { extract, createSquare, addMultipolygon } = createExtractFixture();
    addMultipolygon({ building: 'yes' }, createSquare(100), createSquare(40));

    expect(createStreetLayers(extract).buildings).toMatchObject([
      { geometry: { type: 'Polygon', coordinates: [expect.any(Array), expect.any(Array)] } },
    ]);
  });

  it.each([
    [1000, [13]],
    [60, [15]],
    [20, []],
  ])('labels a lake %i m wide from the zooms %j', (sideMeters, expectedZooms) => {
    const { extract, createSquare } = createExtractFixture();
    extract.ways.push(createSquare(sideMeters, { natural: 'water', name: 'Lampi' }));

    const labels = createStreetLayers(extract).water.filter(
      ({ geometry }) => geometry.type === 'Point',
    );

    expect(labels.map(({ properties }) => properties.min_zoom)).toEqual(expectedZooms);
  });
});

describe('classification', () => {
  it.each<[OsmTags, object]>([
    [
      { highway: 'primary', bridge: 'viaduct' },
      { kind: 'major_road', is_bridge: true },
    ],
    [{ highway: 'motorway_link' }, { kind: 'highway', is_link: true, min_zoom: 12 }],
    [
      { highway: 'residential', tunnel: 'yes' },
      { kind: 'minor_road', is_tunnel: true },
    ],
    [
      { railway: 'rail', service: 'yard' },
      { kind: 'rail', min_zoom: 14 },
    ],
  ])('draws the line %j as %j', (tags, properties) => {
    expect(classifyLine(tags)).toMatchObject({ layer: 'roads', properties });
  });

  it.each<OsmTags>([
    { highway: 'footway', footway: 'sidewalk' },
    { highway: 'footway', indoor: 'yes' },
    { highway: 'constructor' },
    { railway: 'rail', tunnel: 'yes' },
    { waterway: 'stream', tunnel: 'culvert' },
  ])('leaves out the line %j', (tags) => {
    expect(classifyLine(tags)).toBeUndefined();
  });

  it.each<OsmTags>([{ building: 'no' }, { building: 'yes', location: 'underground' }])(
    'leaves out the area %j',
    (tags) => {
      expect(classifyArea(tags)).toBeUndefined();
    },
  );

  it('marks a name that is not in Latin script and keeps the English one', () => {
    const point = classifyPoint({ place: 'city', name: '東京', 'name:en': 'Tokyo' });

    expect(point?.properties).toMatchObject({ script: 'Generic', 'name:en': 'Tokyo' });
  });
});
