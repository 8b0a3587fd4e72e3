import * as fc from 'fast-check';
import { beforeAll, describe, expect, it } from 'vitest';
import {
  createGridWays,
  createRouteQuery,
  importTestWays,
  toCoordinates,
  type Offset,
} from '../support/streets.js';
import { createTestApp, type TestApp } from '../support/test-app.js';

describe('GET /route on a 12 km grid of 100 m blocks', () => {
  let app: TestApp;
  const getRoute = (from: Offset, to: Offset) =>
    app.request.get('/route').query(createRouteQuery(from, to));

  beforeAll(async () => {
    app = await createTestApp();
    const island = createGridWays(1000, 100, [-8000, 0]);
    await importTestWays(app.database, [...createGridWays(12_000, 100, [-6000, -6000]), ...island]);
  });

  it('returns the street distance and the duration at 4.8 km/h', async () => {
    const { body } = await getRoute([0, 0], [500, 300]).expect(200);
    expect(body).toMatchObject({ distanceMeters: 800, durationSeconds: 600 });
  });

  it('starts at from and ends at to, longitude first', async () => {
    const { body } = await getRoute([30, 10], [510, 340]).expect(200);
    const [from, to] = [toCoordinates([30, 10]), toCoordinates([510, 340])];
    expect(body.coordinates.at(0)).toEqual([from.lng, from.lat]);
    expect(body.coordinates.at(-1)).toEqual([to.lng, to.lat]);
  });

  it('stays on the segment when both endpoints snap to it', async () => {
    const { body } = await getRoute([25, 5], [75, 5]).expect(200);
    expect(body.distanceMeters).toBe(60);
  });

  it('finds the Manhattan distance between any two junctions', async () => {
    const meters = fc.integer({ min: -20, max: 20 }).map((blockCount) => blockCount * 100);
    const junction = fc.tuple(meters, meters);
    await fc.assert(
      fc.asyncProperty(junction, junction, async (from, to) => {
        const { body } = await getRoute(from, to).expect(200);
        expect(body.distanceMeters).toBe(Math.abs(from[0] - to[0]) + Math.abs(from[1] - to[1]));
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  it('routes endpoints just under 15 km apart', async () => {
    const { body } = await getRoute([-5300, -5300], [5300, 5300]).expect(200);
    expect(body.distanceMeters).toBe(21_200);
  });

  it('rejects endpoints more than 15 km apart', async () => {
    const { body } = await getRoute([-5400, -5400], [5400, 5400]).expect(422);
    expect(body).toMatchObject({
      code: 'route_too_long',
      detail: expect.stringContaining('15000'),
    });
  });

  it('answers no_route for an island without a bridge', async () => {
    const { body } = await getRoute([5000, 0], [-7500, 500]).expect(404);
    expect(body.code).toBe('no_route');
  });

  it('answers no_streets and names the endpoint that is far from every street', async () => {
    const { body } = await getRoute([0, 0], [6400, 0]).expect(404);
    expect(body).toMatchObject({ code: 'no_streets', detail: expect.stringMatching(/^to /) });
  });

  it.each(['90,180', '-90,-180'])(
    'answers no_streets at the corner of the map, %s',
    async (corner) => {
      const { body } = await app.request
        .get('/route')
        .query({ from: corner, to: corner })
        .expect(404);
      expect(body.code).toBe('no_streets');
    },
  );

  it('accepts a space after the comma', async () => {
    await app.request.get('/route').query({ from: '0, 0', to: '0.001, 0' }).expect(200);
  });

  it.each(['', '60', '60,', '91,0', '0,181', 'a,b', '1,2,3', '0x1,2', 'Infinity,0'])(
    'rejects from=%j and names the parameter',
    async (from) => {
      const { body } = await app.request.get('/route').query({ from, to: '0,0' }).expect(400);
      expect(body.errors).toMatchObject([{ parameter: 'from' }]);
    },
  );
});
