import { describe, expect, it } from 'vitest';
import { findNearestCity } from '../../src/cities/cities.repository.js';
import type { CityResult } from '../../src/cities/cities.schemas.js';
import { loadCities } from '../../src/cities/load-cities.js';
import { createTestApp } from '../support/test-app.js';

const COLOGNE = { lat: 50.9387, lng: 6.96 };

const { request, database, factories } = await createTestApp();
const loadedCounts = await Promise.all([loadCities(database), loadCities(database)]);
const member = await factories.createUser();
const lisbonVenue = await factories.createVenue({ lat: 38.7107, lng: -9.1425 });
await factories.createExhibition({ venueId: lisbonVenue.id });

async function searchAsMember(q: string): Promise<CityResult[]> {
  return (await request.get('/cities').query({ q }).set(member.headers).expect(200)).body.cities;
}

async function searchAsGuest(q: string, position = {}): Promise<CityResult[]> {
  return (
    await request
      .get('/cities')
      .query({ q, ...position })
      .expect(200)
  ).body.cities;
}

describe('loadCities', () => {
  it('loads the table once when two processes start together', () => {
    expect(Math.min(...loadedCounts)).toBe(0);
    expect(Math.max(...loadedCounts)).toBeGreaterThan(100_000);
  });
});

describe('GET /cities for a member', () => {
  it.each([
    ['Cologne', 2886242],
    ['Köln', 2886242],
    ['koln', 2886242],
    ['Koeln', 2886242],
    ['Colog', 2886242],
    ['Lisbon', 2267057],
    ['Lisboa', 2267057],
    ['München', 2867714],
    ['Mu\u0308nchen', 2867714],
    ['東京', 1850147],
    ['Москва', 524901],
    ['NYC', 5128581],
    ['new york', 5128581],
    ['  NEW   YORK ', 5128581],
    ['sao paulo', 3448439],
    ['Lodz', 3093133],
    ['Tromso', 3133895],
    ['Marfa', 5525775],
    ['Venice', 3164603],
    ['saint etienne', 2980291],
    ['Basel, Switzerland', 2661604],
    ['basel switz', 2661604],
    ['Köln, Deutschland', 2886242],
    ['Paris, Texas', 4717560],
    ['Paris, TX, USA', 4717560],
    ['London UK', 2643743],
    ['London, Canada', 6058560],
    ['Washington, D.C.', 4140963],
    ['"Lisbon" 🎨', 2267057],
  ])('finds %j first as %i', async (q, expectedGeoId) => {
    expect((await searchAsMember(q))[0]?.geoId).toBe(expectedGeoId);
  });

  it('gives the region, the country and the name that matched', async () => {
    expect((await searchAsMember('Cologne'))[0]).toMatchObject({
      name: 'Köln',
      matchedName: 'Cologne',
      region: 'North Rhine-Westphalia',
      country: 'Germany',
      lat: expect.any(Number),
      locked: false,
    });
  });

  it.each([
    ['München', 'München'],
    ['roma', 'Roma'],
    ['Lisboa, Portugal', 'Lisboa'],
    ['Lisbon', null],
    ['colog', 'Colog…'],
    ['Big App', 'Big Apple'],
  ])('spells the name that matched %j as %j', async (q, expectedName) => {
    expect((await searchAsMember(q))[0]?.matchedName).toBe(expectedName);
  });

  it('ranks a city with current exhibitions above larger cities without any', async () => {
    const names = (await searchAsMember('Li')).map(({ name }) => name);
    expect(names.slice(0, 2)).toEqual(['Lima', 'Lisbon']);
  });

  it('returns 10 distinct cities for a common prefix', async () => {
    const geoIds = (await searchAsMember('sa')).map(({ geoId }) => geoId);
    expect([geoIds.length, new Set(geoIds).size]).toEqual([10, 10]);
  });

  it.each(['%%', '__', 'L%', "''", '";--', '\\\\', '🎨🎨', 'zzzzqq', 'Basel, Peru'])(
    'finds nothing for %j',
    async (q) => {
      expect(await searchAsMember(q)).toEqual([]);
    },
  );

  it.each([
    ['%', '>=2'],
    ['_', '>=2'],
    [' a ', '>=2'],
    ['a'.repeat(1000), '<=100'],
  ])('rejects a query of the wrong length, case %#', async (q, expectedLimit) => {
    const { body } = await request.get('/cities').query({ q }).expect(400);
    expect(body.errors).toEqual([
      { parameter: 'q', message: expect.stringContaining(expectedLimit) },
    ]);
  });
});

describe('GET /cities for a guest', () => {
  it('locks a distant city and withholds its coordinates', async () => {
    const [lisbon] = await searchAsGuest('Lisbon', COLOGNE);
    expect(lisbon).toMatchObject({ geoId: 2267057, locked: true });
    expect(lisbon).not.toHaveProperty('lat');
    expect(lisbon).not.toHaveProperty('lng');
  });

  it('lists a small nearby town before larger locked cities', async () => {
    const cities = await searchAsGuest('Li', COLOGNE);
    const lindlarIndex = cities.findIndex(({ name }) => name === 'Lindlar');
    expect(cities[lindlarIndex]?.locked).toBe(false);
    expect(cities.findIndex(({ locked }) => locked)).toBeGreaterThan(lindlarIndex);
  });

  it('locks every result without a position', async () => {
    expect(new Set((await searchAsGuest('Köln')).map(({ locked }) => locked))).toEqual(
      new Set([true]),
    );
  });

  it('rejects lat without lng', async () => {
    const { body } = await request.get('/cities?q=Köln&lat=50').expect(400);
    expect(body.errors[0].parameter).toBe('lng');
  });
});

describe('findNearestCity', () => {
  it.each([
    ['Köln', COLOGNE],
    ['Helsinki', { lat: 60.1974, lng: 24.9692 }],
    ['New York City', { lat: 40.7485, lng: -74.005 }],
    ['Marfa', { lat: 30.2975, lng: -104.0265 }],
    [undefined, { lat: 0, lng: -30 }],
    [undefined, { lat: 90, lng: 180 }],
  ])('finds %s at %j', async (expectedName, position) => {
    expect((await findNearestCity(database, position))?.name).toBe(expectedName);
  });
});
