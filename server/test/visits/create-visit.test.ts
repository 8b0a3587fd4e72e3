import { beforeEach, expect, test } from 'vitest';
import { TEST_NOW } from '../support/factories.js';
import { createTestApp } from '../support/test-app.js';

const { request, factories, database, setNow } = await createTestApp();

const ENTRANCE = { lat: 60.1699, lng: 24.9384 };
const METERS_PER_DEGREE = 111_319.49;

function moveNorth(meters: number) {
  return { ...ENTRANCE, lat: ENTRANCE.lat + meters / METERS_PER_DEGREE };
}

async function createExhibitionFixture(
  values: Parameters<typeof factories.createExhibition>[0] = {},
) {
  const user = await factories.createUser();
  const venue = await factories.createVenue(ENTRANCE);
  const exhibition = await factories.createExhibition({ venueId: venue.id, ...values });
  const postVisit = (body: object = {}) =>
    request
      .post('/visits')
      .set(user.headers)
      .send({ exhibitionId: exhibition.id, ...ENTRANCE, accuracyM: 10, ...body });
  return { user, exhibition, postVisit };
}

beforeEach(() => setNow(TEST_NOW));

test('records a visit at the current time', async () => {
  const { user, exhibition, postVisit } = await createExhibitionFixture();

  const response = await postVisit();

  expect(response.status).toBe(201);
  expect(response.body).toEqual({
    id: expect.any(String),
    userId: user.id,
    exhibitionId: exhibition.id,
    arrivedAt: TEST_NOW.toISOString(),
    ...ENTRANCE,
    accuracyM: 10,
  });
});

test('returns the first visit on a repeat that would no longer pass the checks', async () => {
  const { postVisit } = await createExhibitionFixture();
  const first = await postVisit();

  const repeat = await postVisit(moveNorth(500));

  expect(repeat.status).toBe(200);
  expect(repeat.body).toEqual(first.body);
});

test('creates one visit from concurrent requests', async () => {
  const { postVisit } = await createExhibitionFixture();

  const responses = await Promise.all([postVisit(), postVisit(), postVisit(), postVisit()]);

  expect(responses.map(({ status }) => status).sort()).toEqual([200, 200, 200, 201]);
  expect(new Set(responses.map(({ body }) => body.id)).size).toBe(1);
});

test('refuses a guest', async () => {
  const { id: exhibitionId } = await factories.createExhibition();

  const response = await request.post('/visits').send({ exhibitionId, ...ENTRANCE, accuracyM: 10 });

  expect(response.status).toBe(401);
});

test.each([
  ['accuracyM is 50', { accuracyM: 50 }],
  ['the position is 29.99 m away', moveNorth(29.99)],
  ['arrivedAt is 7 days old', { arrivedAt: '2027-02-03T12:00:00Z' }],
  ['arrivedAt is 5 minutes ahead', { arrivedAt: '2027-02-10T14:05:00+02:00' }],
])('accepts a visit when %s', async (_condition, body) => {
  const { postVisit } = await createExhibitionFixture();

  expect((await postVisit(body)).status).toBe(201);
});

test.each([
  ['accuracyM exceeds 50', { accuracyM: 50.01 }, 'accuracy_too_low'],
  ['the position is 30.01 m away', moveNorth(30.01), 'too_far'],
  ['arrivedAt is over 7 days old', { arrivedAt: '2027-02-03T11:59:59Z' }, 'arrival_too_old'],
  ['arrivedAt is over 5 minutes ahead', { arrivedAt: '2027-02-10T12:05:01Z' }, 'arrival_in_future'],
])('rejects a visit when %s', async (_condition, body, code) => {
  const { user, postVisit } = await createExhibitionFixture();

  const response = await postVisit(body);

  expect(response).toMatchObject({ status: 403, body: { code } });
  expect(
    await database.selectFrom('visits').selectAll().where('userId', '=', user.id).execute(),
  ).toEqual([]);
});

test.each([
  ['just before the first local day', '2027-01-31T21:59:59Z', 403, 'exhibition_not_started'],
  ['at the start of the first local day', '2027-01-31T22:00:00Z', 201, undefined],
  ['at the end of the last local day', '2027-02-28T21:59:59Z', 201, undefined],
  ['just after the last local day', '2027-02-28T22:00:00Z', 403, 'exhibition_ended'],
])('checks the dates %s', async (_condition, now, status, code) => {
  setNow(now);
  const { postVisit } = await createExhibitionFixture({
    startDate: '2027-02-01',
    endDate: '2027-02-28',
  });

  const response = await postVisit();

  expect([response.status, response.body.code]).toEqual([status, code]);
});

test('accepts a queued arrival after the exhibition has been archived', async () => {
  const { postVisit } = await createExhibitionFixture({
    endDate: '2027-02-08',
    status: 'archived',
  });

  const response = await postVisit({ arrivedAt: '2027-02-08T15:00:00.000Z' });

  expect(response).toMatchObject({ status: 201, body: { arrivedAt: '2027-02-08T15:00:00.000Z' } });
});

test.each([
  ['a draft', { status: 'draft' as const }],
  ['a deleted exhibition', { deletedAt: TEST_NOW }],
])('answers 404 for %s', async (_subject, values) => {
  const { postVisit } = await createExhibitionFixture(values);

  expect((await postVisit()).status).toBe(404);
});

test.each([
  ['a booth', true, 201],
  ['a participant in town', false, 403],
])("checks the fair's entrance for %s", async (_subject, isBooth, status) => {
  const hall = await factories.createVenue({ kind: 'fair', ...ENTRANCE });
  const fair = await factories.createFair({ venueId: hall.id });
  const venue = await factories.createVenue({
    ...moveNorth(200),
    parentFairId: isBooth ? fair.id : null,
  });
  const { postVisit } = await createExhibitionFixture({ venueId: venue.id, fairId: fair.id });

  expect((await postVisit(ENTRANCE)).status).toBe(status);
});

test("accepts a visit at a booth's own position", async () => {
  const hall = await factories.createVenue({ kind: 'fair', ...ENTRANCE });
  const fair = await factories.createFair({ venueId: hall.id });
  const booth = await factories.createVenue({ ...moveNorth(200), parentFairId: fair.id });
  const { postVisit } = await createExhibitionFixture({ venueId: booth.id, fairId: fair.id });

  expect((await postVisit(moveNorth(200))).status).toBe(201);
});

test.each([
  ['lat', 91],
  ['accuracyM', -1],
  ['arrivedAt', '2027-02-10 12:00'],
  ['exhibitionId', 'abc'],
])('names an invalid %s', async (parameter, value) => {
  const { postVisit } = await createExhibitionFixture();

  const response = await postVisit({ [parameter]: value });

  expect(response).toMatchObject({ status: 400, body: { errors: [{ parameter }] } });
});
