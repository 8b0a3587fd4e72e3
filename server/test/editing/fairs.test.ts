import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { TEST_NOW } from '../support/factories.js';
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

  test('rejects a new edition whose endDate is before its startDate', async () => {
    const client = await createEditorClient(app, { kind: 'fair' });
    const input = { venueId: client.venue.id, name: 'Spring', ...dates, endDate: '2027-02-28' };

    expect((await client.post('/fairs', input)).body.errors).toMatchObject([
      { parameter: 'endDate' },
    ]);
  });

  test('lists a fair on its last day', async () => {
    const { id } = await factories.createFair({ endDate: '2027-02-10' });

    expect((await request.get('/fairs')).body.fairs).toContainEqual(
      expect.objectContaining({ id }),
    );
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

  test("a booth follows its fair's hours", async () => {
    const client = await createFairClient();
    const { id } = await factories.createVenue({
      parentFairId: client.fair.id,
      openingHours: client.venue.openingHours,
    });

    await client.patch(`/venues/${client.venue.id}`, { openingHours: '09:00-17:00' }).expect(200);

    expect((await request.get(`/venues/${id}`)).body.openingHours).toBe('09:00-17:00');
  });

  test.for([
    ['lat', { lat: 60.17 }],
    ['lng', { lng: 24.939 }],
    ['hours', { openingHours: '12:00-16:00' }],
  ] as const)('a booth with its own %s does not follow its fair', async ([, values]) => {
    const client = await createFairClient();
    const { id } = await factories.createVenue({ parentFairId: client.fair.id, ...values });

    await client
      .patch(`/venues/${client.venue.id}`, { ...lisbon, openingHours: '09:00-17:00' })
      .expect(200);

    expect((await request.get(`/venues/${id}`)).body).toMatchObject(values);
  });

  test("does not move another fair's booth at the same entrance", async () => {
    const client = await createFairClient();
    const { id, lat, lng } = await factories.createVenue({
      parentFairId: (await factories.createFair()).id,
    });

    await client.patch(`/venues/${client.venue.id}`, lisbon).expect(200);

    expect((await request.get(`/venues/${id}`)).body).toMatchObject({ lat, lng });
  });

  test("lists a booth with its fair, which is another editor's", async () => {
    const fair = await factories.createFair();
    const client = await createEditorClient(app, { parentFairId: fair.id });

    const { body } = await client.get('/editor/listings');

    expect(body.venues).toMatchObject([{ parentFair: { id: fair.id }, fairs: [] }]);
  });

  test('rejects creating a booth of kind fair', async () => {
    const client = await createFairClient();

    const { body } = await client.post('/venues', {
      ...booth,
      kind: 'fair',
      parentFairId: client.fair.id,
    });

    expect(body.errors).toMatchObject([{ parameter: 'kind' }]);
  });

  test('rejects turning a booth into a fair', async () => {
    const client = await createEditorClient(app, {
      parentFairId: (await factories.createFair()).id,
    });

    const { body } = await client.patch(`/venues/${client.venue.id}`, { kind: 'fair' });

    expect(body.errors).toMatchObject([{ parameter: 'kind' }]);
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

  test("deletes a fair once another editor's exhibition in it is deleted", async () => {
    const client = await createFairClient();
    await factories.createExhibition({ fairId: client.fair.id, deletedAt: TEST_NOW });

    expect((await client.delete(`/fairs/${client.fair.id}`)).status).toBe(204);
  });

  test("deletes a fair once another editor's booth in it is deleted", async () => {
    const client = await createFairClient();
    await factories.createVenue({ parentFairId: client.fair.id, deletedAt: TEST_NOW });

    expect((await client.delete(`/fairs/${client.fair.id}`)).status).toBe(204);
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
