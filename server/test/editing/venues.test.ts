import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { insertCities } from '../../src/cities/load-cities.js';
import { createTestApp } from '../support/test-app.js';
import { createEditorClient } from './editor-client.js';

const app = await createTestApp();
const { factories, request } = app;

const lisbon = { lat: 38.7139, lng: -9.1394 };
const gallery = { name: 'Sala do Tejo', kind: 'gallery', ...lisbon, countryCode: 'PT' };

describe('venues', () => {
  test('gives the creator rights to the new venue and derives its time zone', async () => {
    const client = await createEditorClient(app);

    const { body } = await client.post('/venues', gallery).expect(201);

    expect(body.timeZone).toBe('Europe/Lisbon');
    await client.patch(`/venues/${body.id}`, { name: 'Renamed' }).expect(200);
  });

  test('creates one venue for concurrent requests with one id', async () => {
    const client = await createEditorClient(app);
    const input = { ...gallery, id: randomUUID() };

    await Promise.all([1, 2, 3].map(() => client.post('/venues', input).expect(201)));

    expect((await client.get('/editor/listings')).body.venues).toHaveLength(2);
  });

  test.each([
    [' pt', 'PT'],
    ['UK', 'GB'],
  ])('stores countryCode %j as %s', async (countryCode, expected) => {
    const client = await createEditorClient(app);

    expect((await client.post('/venues', { ...gallery, countryCode })).body.countryCode).toBe(
      expected,
    );
  });

  test.each([
    ['name', '  '],
    ['lat', undefined],
    ['lng', 181],
    ['countryCode', 'QX'],
    ['countryCode', 'Portugal'],
    ['parentFairId', randomUUID()],
  ])('rejects an invalid %s and names it', async (parameter, value) => {
    const client = await createEditorClient(app);

    const { body } = await client.post('/venues', { ...gallery, [parameter]: value });

    expect(body).toMatchObject({ status: 400, errors: [{ parameter }] });
  });

  test('derives the time zone again when the entrance moves', async () => {
    const client = await createEditorClient(app);

    const { body } = await client.patch(`/venues/${client.venue.id}`, lisbon);

    expect(body).toMatchObject({ name: client.venue.name, timeZone: 'Europe/Lisbon' });
  });

  test('refuses to turn a venue with exhibitions into a fair', async () => {
    const client = await createEditorClient(app);
    await factories.createExhibition({ venueId: client.venue.id });

    const { body } = await client.patch(`/venues/${client.venue.id}`, { kind: 'fair' });

    expect(body).toMatchObject({ status: 409, code: 'venue_kind_in_use' });
  });

  test('turns a venue whose only exhibition is deleted into a fair', async () => {
    const client = await createEditorClient(app);
    await factories.createExhibition({ venueId: client.venue.id, deletedAt: app.getNow() });

    const { body } = await client.patch(`/venues/${client.venue.id}`, { kind: 'fair' });

    expect(body.kind).toBe('fair');
  });

  test('refuses to turn a venue with editions into a gallery', async () => {
    const client = await createEditorClient(app, { kind: 'fair' });
    await factories.createFair({ venueId: client.venue.id });

    const { body } = await client.patch(`/venues/${client.venue.id}`, { kind: 'gallery' });

    expect(body).toMatchObject({ status: 409, code: 'venue_kind_in_use' });
  });

  test('ends the rights of an editor whose last venue is deleted', async () => {
    const client = await createEditorClient(app);

    await client.delete(`/venues/${client.venue.id}`).expect(204);

    expect((await client.post('/venues', gallery)).status).toBe(403);
  });

  test('deletes the exhibitions with the venue', async () => {
    const client = await createEditorClient(app);
    const exhibition = await factories.createExhibition({ venueId: client.venue.id });

    await client.delete(`/venues/${client.venue.id}`).expect(204);

    await request.get(`/venues/${client.venue.id}`).expect(404);
    expect((await request.get(`/exhibitions/${exhibition.id}`)).status).toBe(404);
  });

  test('suggests the nearest city, and none at sea', async () => {
    const client = await createEditorClient(app);
    const city = { geoId: 1, name: 'Lisbon', region: null, regionCode: '01', countryCode: 'PT' };
    await insertCities(app.database, [{ ...city, ...lisbon, population: 5e5, alternateNames: [] }]);

    const inTown = await client.get('/editor/city-suggestion?lat=38.72&lng=-9.15');
    const atSea = await client.get('/editor/city-suggestion?lat=30&lng=-40');

    expect(inTown.body.suggestion).toEqual({ city: 'Lisbon', countryCode: 'PT' });
    expect(atSea.body.suggestion).toBeNull();
  });
});
