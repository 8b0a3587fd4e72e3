import { beforeAll, beforeEach, describe, expect, it } from 'vitest';
import type { OsmTags } from '../../src/osm/osm-elements.js';
import {
  createGridWays,
  createRouteQuery,
  importTestWays,
  type Offset,
  type TestWay,
} from '../support/streets.js';
import { createTestApp, type TestApp } from '../support/test-app.js';

let app: TestApp;

beforeAll(async () => {
  app = await createTestApp();
});

beforeEach(async () => {
  await app.database.deleteFrom('streetExtracts').execute();
});

/** Advances the clock past the interval at which the server looks for new imports. */
function requestRoute(from: Offset, to: Offset) {
  app.setNow(new Date(app.getNow().getTime() + 1000));
  return app.request.get('/route').query(createRouteQuery(from, to));
}

async function getRouteMeters(from: Offset, to: Offset): Promise<number> {
  return (await requestRoute(from, to).expect(200)).body.distanceMeters;
}

/** Takes offsets as `east,north` pairs separated by spaces; `?` is a node that the extract lacks. */
function createWay(path: string, tags?: OsmTags): TestWay {
  const offsets = path
    .split(' ')
    .map((pair) => (pair === '?' ? null : (pair.split(',').map(Number) as Offset)));
  return { offsets, tags };
}

const DETOUR = createWay('0,0 0,200 400,200 400,0');
const DETOUR_METERS = 800;
const SHORTCUT_METERS = 400;
const getShortestMeters = () => getRouteMeters([0, 0], [400, 0]);

describe('foot access', () => {
  it.each<OsmTags>([
    { highway: 'steps' },
    { highway: 'primary', oneway: 'yes' },
    { highway: 'service', access: 'private', foot: 'yes' },
    { highway: 'busway', foot: 'designated' },
  ])('uses a shortcut tagged %j', async (tags) => {
    await importTestWays(app.database, [DETOUR, createWay('0,0 400,0', tags)]);
    expect(await getShortestMeters()).toBe(SHORTCUT_METERS);
  });

  it.each<OsmTags>([
    { highway: 'motorway' },
    { highway: 'trunk', motorroad: 'yes' },
    { highway: 'cycleway', foot: 'no' },
    { highway: 'service', access: 'private' },
    { highway: 'construction', foot: 'yes' },
  ])('avoids a shortcut tagged %j', async (tags) => {
    await importTestWays(app.database, [DETOUR, createWay('0,0 400,0', tags)]);
    expect(await getShortestMeters()).toBe(DETOUR_METERS);
  });

  it('avoids a private gate', async () => {
    const gate = { offset: [200, 0] as Offset, tags: { barrier: 'gate', access: 'private' } };
    await importTestWays(app.database, [DETOUR, createWay('0,0 200,0 400,0')], [gate]);
    expect(await getShortestMeters()).toBe(DETOUR_METERS);
  });
});

describe('network geometry', () => {
  const SQUARE_TAGS = { highway: 'pedestrian', area: 'yes' };

  it('splits a way at a missing node', async () => {
    await importTestWays(app.database, [DETOUR, createWay('0,0 100,0 ? 300,0 400,0')]);
    expect(await getShortestMeters()).toBe(DETOUR_METERS);
  });

  it('uses a street 20 m away instead of an isolated path 5 m away', async () => {
    const isolatedPath = createWay('80,25 120,25', { highway: 'footway' });
    await importTestWays(app.database, [createWay('0,0 400,0'), isolatedPath]);
    expect(await getRouteMeters([100, 20], [400, 0])).toBe(320);
  });

  it.each<OsmTags>([{ tunnel: 'yes' }, { bridge: 'viaduct' }, { level: '-1' }])(
    'snaps to the street instead of a nearer path tagged %j',
    async (tags) => {
      await importTestWays(app.database, [
        createWay('0,0 400,0'),
        createWay('0,0 0,20 400,20', tags),
      ]);
      expect(await getRouteMeters([300, 20], [400, 0])).toBe(120);
    },
  );

  it('snaps to a bridge when no street is near', async () => {
    await importTestWays(app.database, [
      createWay('0,0 400,0'),
      createWay('0,0 0,100 400,100', { bridge: 'yes' }),
    ]);
    expect(await getRouteMeters([300, 100], [0, 0])).toBe(400);
  });

  it('gives a short route for 16 m across a pedestrian square', async () => {
    await importTestWays(app.database, [createWay('0,0 300,0 300,20 0,20 0,0', SQUARE_TAGS)]);
    expect(await getRouteMeters([150, 2], [150, 18])).toBe(16);
  });

  it('uses the nearest crossing between facing doors more than 30 m apart', async () => {
    const sidewalks = createWay('0,0 200,0 200,20 0,20', { highway: 'footway' });
    await importTestWays(app.database, [sidewalks]);
    expect(await getRouteMeters([150, -8], [150, 28])).toBe(136);
  });

  it('goes straight when the walks to and from the street would be longer', async () => {
    await importTestWays(app.database, [createWay('0,0 400,0')]);
    expect(await getRouteMeters([100, 100], [250, 100])).toBe(150);
  });

  it.for([
    [6400, 200],
    [8400, 404],
  ] as const)(
    'answers an only path of %i m between points 400 m apart with %i',
    async ([pathMeters, status]) => {
      const north = (pathMeters - 400) / 2;
      await importTestWays(app.database, [createWay(`0,0 0,${north} 400,${north} 400,0`)]);

      expect((await requestRoute([0, 0], [400, 0])).status).toBe(status);
    },
  );

  it('crosses a square between its entrances', async () => {
    const square = createWay('0,0 80,0 80,60 0,60 0,0', SQUARE_TAGS);
    await importTestWays(app.database, [square, createWay('-50,0 0,0'), createWay('80,60 130,60')]);
    expect(await getRouteMeters([-50, 0], [130, 60])).toBe(200);
  });

  it('does not cross the outside of a concave square', async () => {
    const square = createWay('0,0 0,100 100,100 100,0 80,0 80,80 20,80 20,0 0,0', SQUARE_TAGS);
    await importTestWays(app.database, [
      square,
      createWay('20,-50 20,0'),
      createWay('80,-50 80,0'),
    ]);
    expect(await getRouteMeters([20, -50], [80, -50])).toBe(320);
  });

  it('snaps to the middle of a segment that spans several cells', async () => {
    await importTestWays(app.database, [createWay('-3000,50 3000,50')]);
    expect(await getRouteMeters([500, 60], [900, 60])).toBe(420);
  });
});

describe('several imports', () => {
  it('routes across two overlapping extracts', async () => {
    await importTestWays(app.database, [createWay('0,0 1500,0 2000,0')]);
    await importTestWays(app.database, [createWay('1500,0 2000,0 4000,0')]);
    expect(await getRouteMeters([0, 0], [4000, 0])).toBe(4000);
  });

  it('drops a street that a newer extract of the area lacks, without a restart', async () => {
    await importTestWays(app.database, [DETOUR, createWay('0,0 400,0')]);
    expect(await getShortestMeters()).toBe(SHORTCUT_METERS);
    await importTestWays(app.database, [DETOUR]);
    expect(await getShortestMeters()).toBe(DETOUR_METERS);
  });

  it('keeps an extract that a newer one covers only in part', async () => {
    await importTestWays(app.database, [createWay('0,0 1200,0 2000,0')]);
    await importTestWays(app.database, [createWay('0,0 1200,0')]);
    expect(await getRouteMeters([0, 0], [2000, 0])).toBe(2000);
  });

  it.for<[direction: string, end: Offset]>([
    ['west', [-3000, 0]],
    ['south', [0, -3000]],
    ['east', [3000, 0]],
    ['north', [0, 3000]],
  ])(
    'keeps an extract that reaches further %s than a newer one with most of its cells',
    async ([, end]) => {
      const grid = createGridWays(4000, 500, [-2000, -2000]);
      const border: Offset = [(end[0] * 2) / 3, (end[1] * 2) / 3];
      await importTestWays(app.database, [...grid, { offsets: [border, end] }]);

      await importTestWays(app.database, grid);

      expect(await getRouteMeters([0, 0], end)).toBe(3000);
    },
  );

  it('keeps an extract that lies inside the bounding box of another but shares no cell', async () => {
    await importTestWays(app.database, [DETOUR]);
    await importTestWays(app.database, [createWay('-5000,-5000 -5000,5000 5000,5000')]);
    expect(await getShortestMeters()).toBe(DETOUR_METERS);
  });
});
