import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { archiveEndedExhibitions } from '../../src/exhibitions/exhibitions-editing.repository.js';
import { deleteUnreferencedImages } from '../../src/media/media.repository.js';
import { createTestApp } from '../support/test-app.js';
import { createEditorClient } from './editor-client.js';

const app = await createTestApp();
const { factories, request, database } = app;

const ended = { startDate: '2027-01-01', endDate: '2027-02-09' };

async function createVenueFixture(venueValues?: Parameters<typeof createEditorClient>[1]) {
  const client = await createEditorClient(app, venueValues);
  const venueId = client.venue.id;
  const input = { venueId, title: 'Blue', startDate: '2027-02-01', endDate: '2027-02-28' };
  return { client, venueId, input };
}

describe('creating and updating', () => {
  test('lists an exhibition at its venue only once it is published', async () => {
    const { client, venueId, input } = await createVenueFixture();
    const { body } = await client.post('/exhibitions', input).expect(201);
    expect((await request.get(`/venues/${venueId}`)).body.exhibitions).toEqual([]);

    await client.patch(`/exhibitions/${body.id}`, { status: 'published' }).expect(200);

    expect((await request.get(`/venues/${venueId}`)).body.exhibitions).toMatchObject([
      { id: body.id },
    ]);
  });

  test('accepts the status archived for an exhibition that has ended', async () => {
    const { client, input } = await createVenueFixture();

    const response = await client.post('/exhibitions', { ...input, ...ended, status: 'archived' });

    expect(response).toMatchObject({ status: 201, body: { status: 'archived' } });
  });

  test('creates one exhibition for concurrent requests with one id', async () => {
    const { client, input } = await createVenueFixture();
    const id = randomUUID();

    await Promise.all(
      [1, 2, 3].map(() => client.post('/exhibitions', { ...input, id }).expect(201)),
    );

    expect((await client.get('/editor/listings')).body.exhibitions).toHaveLength(1);
  });

  test.each([
    ['endDate', '2027-01-03'],
    ['startDate', '2027-02-30'],
    ['text', 'a'.repeat(5001)],
    ['status', 'archived'],
    ['fairId', randomUUID()],
    ['coverImageUrl', 'https://example.test/cover.jpg'],
    ['coverImageUrl', '/media/unknown.jpg'],
  ])('rejects an invalid %s and saves nothing', async (parameter, value) => {
    const { client, input } = await createVenueFixture();

    const { body } = await client.post('/exhibitions', { ...input, [parameter]: value });

    expect(body).toMatchObject({ status: 400, errors: [{ parameter }] });
    expect((await client.get('/editor/listings')).body.exhibitions).toEqual([]);
  });

  test('accepts an exhibition that lasts one day', async () => {
    const { client, input } = await createVenueFixture();

    const response = await client.post('/exhibitions', { ...input, endDate: input.startDate });

    expect(response.status).toBe(201);
  });

  test.for([
    ['an endDate before the stored startDate', { endDate: '2027-01-31' }, 'endDate'],
    [
      'the status archived on its last day',
      { endDate: '2027-02-10', status: 'archived' },
      'status',
    ],
  ] as const)("rejects an exhibition's patch with %s", async ([, patch, parameter]) => {
    const { client, venueId } = await createVenueFixture();
    const { id } = await factories.createExhibition({ venueId });

    const { body } = await client.patch(`/exhibitions/${id}`, patch);

    expect(body.errors).toMatchObject([{ parameter }]);
  });

  test("accepts the status archived by the venue's date, which is ahead of UTC", async () => {
    const { client, input } = await createVenueFixture({ lat: -36.85, lng: 174.76 });

    const response = await client.post('/exhibitions', {
      ...input,
      endDate: '2027-02-10',
      status: 'archived',
    });

    expect(response.status).toBe(201);
  });

  test("returns to the works' artists when artistNames is emptied", async () => {
    const { client, venueId } = await createVenueFixture();
    const { id } = await factories.createExhibition({ venueId, artistNames: 'Group' });
    await factories.createWork({ wallId: (await factories.createWall({ exhibitionId: id })).id });

    const { body } = await client.patch(`/exhibitions/${id}`, { artistNames: ' ' });

    expect(body.artistNames).toBe('Aino Laine');
  });

  test('keeps the fields that a patch omits', async () => {
    const { client, input } = await createVenueFixture();
    const coverImageUrl = `/media/${(await factories.createImage()).name}`;
    const fields = { text: 'Oil.', artistNames: 'Aino Laine', coverImageUrl, status: 'published' };
    const { body } = await client.post('/exhibitions', { ...input, ...fields });

    expect((await client.patch(`/exhibitions/${body.id}`, {})).body).toMatchObject(fields);
  });

  test("gives a booth's exhibition the booth's fair", async () => {
    const fair = await factories.createFair();
    const { client, input } = await createVenueFixture({ parentFairId: fair.id });

    expect((await client.post('/exhibitions', input)).body.fairId).toBe(fair.id);
  });

  test("refuses to move a booth's exhibition to another fair", async () => {
    const { client, input } = await createVenueFixture({
      parentFairId: (await factories.createFair()).id,
    });

    const { body } = await client.post('/exhibitions', {
      ...input,
      fairId: (await factories.createFair()).id,
    });

    expect(body).toMatchObject({ status: 403, code: 'parent_immutable' });
  });

  test('rejects an exhibition at a fair venue in an edition of another venue', async () => {
    const { client, input } = await createVenueFixture({ kind: 'fair' });

    const { body } = await client.post('/exhibitions', {
      ...input,
      fairId: (await factories.createFair()).id,
    });

    expect(body.errors).toMatchObject([{ parameter: 'fairId' }]);
  });

  test('rejects an exhibition at a fair venue outside its editions', async () => {
    const { client, input } = await createVenueFixture({ kind: 'fair' });

    expect((await client.post('/exhibitions', input)).body.errors).toMatchObject([
      { parameter: 'fairId' },
    ]);
  });

  test('publishes an archived exhibition again when endDate moves to today', async () => {
    const { client, venueId } = await createVenueFixture();
    const { id } = await factories.createExhibition({ venueId, ...ended, status: 'archived' });

    const { body } = await client.patch(`/exhibitions/${id}`, { endDate: '2027-02-10' });

    expect(body).toMatchObject({ status: 'published', phase: 'current' });
  });
});

test('deleting an exhibition removes its walls and works and hides its reviews', async () => {
  const { client, venueId } = await createVenueFixture();
  const { id: exhibitionId } = await factories.createExhibition({ venueId });
  const work = await factories.createWork({
    wallId: (await factories.createWall({ exhibitionId })).id,
  });
  const review = await factories.createReview({ exhibitionId });

  await client.delete(`/exhibitions/${exhibitionId}`).expect(204);

  await client.get(`/exhibitions/${exhibitionId}`).expect(404);
  expect(await database.selectFrom('works').where('id', '=', work.id).execute()).toEqual([]);
  expect(
    await database.selectFrom('reviews').select('hiddenAt').where('id', '=', review.id).execute(),
  ).toEqual([{ hiddenAt: app.getNow() }]);
});

test('deleting an exhibition releases its cover for the clean-up job', async () => {
  const { client, venueId } = await createVenueFixture();
  const { name: coverImageName } = await factories.createImage({
    createdAt: new Date('2027-01-01'),
  });
  const { id } = await factories.createExhibition({ venueId, coverImageName });

  await client.delete(`/exhibitions/${id}`).expect(204);

  expect(await deleteUnreferencedImages(database, new Date('2027-01-02'))).toEqual([
    coverImageName,
  ]);
});

describe('GET /editor/listings', () => {
  test('gives each exhibition its phase', async () => {
    const { client, venueId } = await createVenueFixture();
    await factories.createExhibition({ venueId, endDate: '2027-04-30', status: 'draft' });
    await factories.createExhibition({ venueId, startDate: '2027-02-11', endDate: '2027-03-31' });
    await factories.createExhibition({ venueId });
    await factories.createExhibition({ venueId, ...ended });

    const { exhibitions } = (await client.get('/editor/listings')).body;

    expect(exhibitions).toMatchObject(
      ['draft', 'upcoming', 'current', 'archived'].map((phase) => ({ phase })),
    );
  });

  test('omits a deleted exhibition', async () => {
    const { client, venueId } = await createVenueFixture();
    await factories.createExhibition({ venueId, deletedAt: app.getNow() });

    expect((await client.get('/editor/listings')).body.exhibitions).toEqual([]);
  });

  test('counts the works that lack dimensions or an image, except unscaled ones', async () => {
    const { client, venueId } = await createVenueFixture();
    const { id: exhibitionId } = await factories.createExhibition({ venueId });
    const { id: wallId } = await factories.createWall({ exhibitionId });
    await factories.createWork({ wallId, widthCm: null });
    await factories.createWork({ wallId });
    await factories.createWork({ wallId, widthCm: null, displayType: 'unscaled' });

    expect((await client.get('/editor/listings')).body.exhibitions).toMatchObject([
      { workCount: 3, missingDimensionsCount: 1, missingImageCount: 2 },
    ]);
  });
});

test("archives each ended exhibition once, by its venue's clock, from two processes", async () => {
  const isolated = await createTestApp();
  const auckland = await isolated.factories.createVenue({ lat: -36.85, lng: 174.76 });
  const lastDay = { endDate: '2027-02-10' };
  await isolated.factories.createExhibition({
    ...lastDay,
    title: 'Auckland',
    venueId: auckland.id,
  });
  await isolated.factories.createExhibition({ ...lastDay, title: 'Helsinki' });
  await isolated.factories.createExhibition({ ...ended, title: 'Draft', status: 'draft' });

  const counts = await Promise.all(
    [1, 2].map(() => archiveEndedExhibitions(isolated.database, isolated.getNow())),
  );

  const archived = isolated.database.selectFrom('exhibitions').where('status', '=', 'archived');
  expect(counts.toSorted()).toEqual([0, 1]);
  expect(await archived.select('title').execute()).toEqual([{ title: 'Auckland' }]);
});
