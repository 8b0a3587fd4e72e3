import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { insertCities } from '../../src/cities/load-cities.js';
import { createTestApp } from '../support/test-app.js';
import { createEditorClient } from './editor-client.js';

const app = await createTestApp();
const { factories, request } = app;

const lisbon = { lat: 38.7139, lng: -9.1394 };
const gallery = { name: 'Sala do Tejo', kind: 'gallery', ...lisbon, countryCode: 'PT' };
const dates = { startDate: '2027-03-01', endDate: '2027-03-05' };

async function createFairClient() {
  const client = await createEditorClient(app, { kind: 'fair', openingHours: '11:00-19:00' });
  return { ...client, fair: await factories.createFair({ venueId: client.venue.id }) };
}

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

  test('deletes the exhibitions and editor rights with the venue', async () => {
    const client = await createEditorClient(app);
    const exhibition = await factories.createExhibition({ venueId: client.venue.id });

    await client.delete(`/venues/${client.venue.id}`).expect(204);

    await request.get(`/venues/${client.venue.id}`).expect(404);
    await request.get(`/exhibitions/${exhibition.id}`).expect(404);
    expect((await client.get('/me')).body.editorVenueIds).toEqual([]);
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

describe('fairs and booths', () => {
  const booth = { name: 'Sala do Tejo', kind: 'gallery', address: 'Hall 2, booth A4' };

  test('creates one edition for a repeated request and lists it under its venue', async () => {
    const client = await createEditorClient(app, { kind: 'fair' });
    const input = { id: randomUUID(), venueId: client.venue.id, name: 'Spring', ...dates };

    await client.post('/fairs', input).expect(201);
    await client.post('/fairs', { ...input, name: 'Spring Edition' }).expect(201);

    const { venues } = (await client.get('/editor/listings')).body;
    expect(venues[0].fairs).toMatchObject([{ name: 'Spring Edition' }]);
  });

  test('rejects an edition at a gallery', async () => {
    const client = await createEditorClient(app);

    await client.post('/fairs', { venueId: client.venue.id, name: 'Spring', ...dates }).expect(400);
  });

  test('rejects an endDate before the stored startDate', async () => {
    const client = await createFairClient();

    const { body } = await client.patch(`/fairs/${client.fair.id}`, { endDate: '2027-01-03' });

    expect(body.detail).toBe('endDate 2027-01-03 is before startDate 2027-02-01');
  });

  test("gives a booth its fair's entrance, city, country and hours", async () => {
    const { fair, venue } = await createFairClient();
    const client = await createEditorClient(app);

    const { body } = await client.post('/venues', { ...booth, parentFairId: fair.id });

    const { lat, lng, city, countryCode, openingHours } = venue;
    expect(body).toMatchObject({ lat, lng, city, countryCode, openingHours });
  });

  test("moves a booth with its fair's entrance", async () => {
    const client = await createFairClient();
    const { id } = await factories.createVenue({ parentFairId: client.fair.id });

    await client.patch(`/venues/${client.venue.id}`, lisbon).expect(200);

    expect((await request.get(`/venues/${id}`)).body).toMatchObject(lisbon);
  });

  test("refuses to delete a fair or its venue while it holds another editor's booth", async () => {
    const client = await createFairClient();
    await factories.createVenue({ parentFairId: client.fair.id });

    await client.delete(`/fairs/${client.fair.id}`).expect(409);
    await client.delete(`/venues/${client.venue.id}`).expect(409);
  });

  test("refuses to delete a fair that holds another editor's exhibition", async () => {
    const client = await createFairClient();
    await factories.createExhibition({ fairId: client.fair.id, status: 'draft' });

    expect((await client.delete(`/fairs/${client.fair.id}`)).body.code).toBe('fair_in_use');
  });

  test("deletes the editor's own booths with a fair and detaches exhibitions in town", async () => {
    const client = await createFairClient();
    const fairId = client.fair.id;
    const { body: ownBooth } = await client.post('/venues', { ...booth, parentFairId: fairId });
    const { body: ownGallery } = await client.post('/venues', gallery);
    const exhibition = await factories.createExhibition({ venueId: ownGallery.id, fairId });

    await client.delete(`/fairs/${fairId}`).expect(204);

    await request.get(`/venues/${ownBooth.id}`).expect(404);
    expect((await request.get(`/exhibitions/${exhibition.id}`)).body.fairId).toBeNull();
  });
});
