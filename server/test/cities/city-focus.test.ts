import { describe, expect, it } from 'vitest';
import { insertCities } from '../../src/cities/load-cities.js';
import { createTestApp } from '../support/test-app.js';

const { request, database, factories } = await createTestApp();
const member = await factories.createUser();

let cityCount = 0;

/** By default the city is on the equator, 2° from any other, and has a radius of 10 km. */
async function createCity(
  lng = ++cityCount * 2,
  values: { lat?: number; population?: number } = {},
) {
  const city = { geoId: 1000 + lng * 100, name: `City ${lng} Centre`, lat: 0, lng };
  const columns = { region: null, regionCode: '', countryCode: 'KE', population: 1_000_000 };
  await insertCities(database, [{ ...city, ...columns, ...values, alternateNames: [] }]);
  return city;
}

async function createExhibitions(lat: number, lng: number, count: number, values = {}) {
  const venue = await factories.createVenue({ lat, lng });
  for (let index = 0; index < count; index++) {
    await factories.createExhibition({ venueId: venue.id, ...values });
  }
}

async function getFocus({ geoId }: { geoId: number }) {
  return (await request.get(`/cities/${geoId}/focus`).set(member.headers).expect(200)).body;
}

describe('GET /cities/:geoId/focus', () => {
  it('centres on the cluster with the most exhibitions, not the most venues', async () => {
    const city = await createCity();
    for (const lat of [0, 0.001, 0.002]) await createExhibitions(lat, city.lng, 1);
    for (const lat of [0.04, 0.042]) await createExhibitions(lat, city.lng, 2);
    expect(await getFocus(city)).toEqual({
      lat: expect.closeTo(0.041, 6),
      lng: expect.closeTo(city.lng, 6),
      zoom: 14.5,
      exhibitionCount: 4,
    });
  });

  it('falls back to the centre when exhibitions are ended, drafts or outside the city', async () => {
    const city = await createCity();
    await createExhibitions(0.02, city.lng, 1, { endDate: '2027-02-09' });
    await createExhibitions(0.02, city.lng, 1, { status: 'draft' });
    await createExhibitions(0.1, city.lng, 1);
    expect(await getFocus(city)).toEqual({ lat: 0, lng: city.lng, zoom: 12, exhibitionCount: 0 });
  });

  it('counts only the in-town exhibitions of a fair that is not current', async () => {
    const city = await createCity();
    const position = { lat: 0, lng: city.lng };
    const fairVenue = await factories.createVenue({ ...position, kind: 'fair' });
    const fair = await factories.createFair({ venueId: fairVenue.id, startDate: '2027-02-20' });
    const booth = await factories.createVenue({ ...position, parentFairId: fair.id });
    const gallery = await factories.createVenue(position);
    for (const venue of [fairVenue, booth, gallery]) {
      await factories.createExhibition({ venueId: venue.id, fairId: fair.id });
    }
    expect((await getFocus(city)).exhibitionCount).toBe(1);
  });

  it('counts the booth of a current fair', async () => {
    const city = await createCity();
    const { id: fairId } = await factories.createFair();
    const booth = await factories.createVenue({ lat: 0, lng: city.lng, parentFairId: fairId });
    await factories.createExhibition({ venueId: booth.id, fairId });

    expect((await getFocus(city)).exhibitionCount).toBe(1);
  });

  it.each([
    { population: 100, radiusKm: 3, insideLat: 0.026, outsideLat: 0.028 },
    { population: 20_000_000, radiusKm: 25, insideLat: 0.224, outsideLat: 0.226 },
  ])(
    'gives a population of $population a radius of $radiusKm km',
    async ({ population, insideLat, outsideLat }) => {
      const city = await createCity(undefined, { population });
      await createExhibitions(insideLat, city.lng, 1);
      await createExhibitions(outsideLat, city.lng, 1);

      expect((await getFocus(city)).exhibitionCount).toBe(1);
    },
  );

  it("ignores an exhibition in the corner of the extent's bounding box", async () => {
    const city = await createCity();
    await createExhibitions(0.08, city.lng + 0.08, 1);

    expect((await getFocus(city)).exhibitionCount).toBe(0);
  });

  it('covers the whole extent at a high latitude', async () => {
    const city = await createCity(undefined, { lat: 60 });
    await createExhibitions(60, city.lng + 0.17, 1);

    expect((await getFocus(city)).exhibitionCount).toBe(1);
  });

  it('finds a cluster that spans the antimeridian', async () => {
    const city = await createCity(179.99);
    await createExhibitions(0, 179.9995, 1);
    await createExhibitions(0, -179.9985, 1);
    expect(await getFocus(city)).toMatchObject({
      lng: expect.closeTo(-179.9995, 6),
      exhibitionCount: 2,
    });
  });

  it.each([
    [0.448, 200],
    [0.45, 403],
  ])('answers a guest %f° away with %i, by the 50 km rule', async (lat, expectedStatus) => {
    const { geoId, lng } = await createCity();
    const response = await request.get(`/cities/${geoId}/focus`).query({ lat, lng });
    expect(response.status).toBe(expectedStatus);
  });

  it('refuses a guest without a position', async () => {
    const { geoId } = await createCity();
    expect((await request.get(`/cities/${geoId}/focus`)).body.code).toBe('city_locked');
  });

  it.each([
    ['7', 404],
    ['lisbon', 400],
    ['99999999999', 400],
  ])('answers the geoId %s with %i', async (geoId, expectedStatus) => {
    expect((await request.get(`/cities/${geoId}/focus`)).status).toBe(expectedStatus);
  });
});

describe('GET /cities', () => {
  it("counts the current exhibitions in the city's extent", async () => {
    const city = await createCity();
    await createExhibitions(0, city.lng, 2);
    await createExhibitions(0.08, city.lng, 1);
    await createExhibitions(0.1, city.lng, 1);
    const { body } = await request.get('/cities').query({ q: city.name });
    expect(body.cities[0].exhibitionCount).toBe(3);
  });
});
