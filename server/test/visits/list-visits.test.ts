import { expect, test } from 'vitest';
import { PAGE_SIZE } from '../../src/database/pagination.js';
import { TEST_NOW } from '../support/factories.js';
import { createTestApp } from '../support/test-app.js';

const { request, factories } = await createTestApp();

interface VisitEntry {
  exhibition: { id: string };
}

function getExhibitionIds(visits: VisitEntry[]): string[] {
  return visits.map(({ exhibition }) => exhibition.id);
}

test("lists only the caller's visits, newest first, with their reviews", async () => {
  const user = await factories.createUser();
  const older = await factories.createVisit({
    userId: user.id,
    arrivedAt: new Date('2027-02-02T10:00:00Z'),
  });
  const review = await factories.createReview({ userId: user.id, thumb: 'down', text: 'Dim.' });
  await factories.createVisit({ exhibitionId: older.exhibitionId });

  const { body } = await request.get('/me/visits').set(user.headers);

  expect(body.visits).toMatchObject([
    {
      exhibition: { id: review.exhibitionId, city: 'Helsinki' },
      review: { thumb: 'down', text: 'Dim.' },
    },
    { exhibition: { id: older.exhibitionId, isListed: true }, review: null },
  ]);
});

test('pages through visits that share one arrival time', async () => {
  const user = await factories.createUser();
  const visits = await Promise.all(
    Array.from({ length: PAGE_SIZE + 1 }, () => factories.createVisit({ userId: user.id })),
  );

  const { body: first } = await request.get('/me/visits').set(user.headers);
  const { body: second } = await request
    .get('/me/visits')
    .query({ cursor: first.nextCursor })
    .set(user.headers);

  expect(getExhibitionIds([...first.visits, ...second.visits]).sort()).toEqual(
    visits.map(({ exhibitionId }) => exhibitionId).sort(),
  );
  expect(second.nextCursor).toBeNull();
});

test('counts visits and distinct cities', async () => {
  const user = await factories.createUser();
  for (const city of ['Helsinki', 'helsinki', 'Espoo']) {
    const venue = await factories.createVenue({ city });
    const exhibition = await factories.createExhibition({ venueId: venue.id });
    await factories.createVisit({ userId: user.id, exhibitionId: exhibition.id });
  }

  const { body } = await request.get('/me/visits').set(user.headers);

  expect(body).toMatchObject({ visitCount: 3, cityCount: 2 });
});

test('counts one city name in two countries as two cities', async () => {
  const user = await factories.createUser();
  for (const countryCode of ['GB', 'US']) {
    const venue = await factories.createVenue({ city: 'Cambridge', countryCode });
    const exhibition = await factories.createExhibition({ venueId: venue.id });
    await factories.createVisit({ userId: user.id, exhibitionId: exhibition.id });
  }

  expect((await request.get('/me/visits').set(user.headers)).body.cityCount).toBe(2);
});

test('marks a deleted exhibition as not listed', async () => {
  const user = await factories.createUser();
  const exhibition = await factories.createExhibition({ deletedAt: TEST_NOW });
  await factories.createVisit({ userId: user.id, exhibitionId: exhibition.id });

  const { body } = await request.get('/me/visits').set(user.headers);

  expect(body.visits).toMatchObject([{ exhibition: { id: exhibition.id, isListed: false } }]);
});

test('withholds the cover image of an exhibition that is a draft again', async () => {
  const user = await factories.createUser();
  const { name: coverImageName } = await factories.createImage();
  const exhibition = await factories.createExhibition({ status: 'draft', coverImageName });
  await factories.createVisit({ userId: user.id, exhibitionId: exhibition.id });

  const { body } = await request.get('/me/visits').set(user.headers);

  expect(body.visits).toMatchObject([{ exhibition: { coverImageUrl: null, isListed: false } }]);
});

test('names a malformed cursor', async () => {
  const user = await factories.createUser();

  const response = await request.get('/me/visits?cursor=2').set(user.headers);

  expect(response).toMatchObject({ status: 400, body: { errors: [{ parameter: 'cursor' }] } });
});

test.for([
  ['has ended', { endDate: '2027-02-09' }],
  ['is a draft again', { status: 'draft' }],
] as const)(
  'leaves the venue of an exhibition that %s out of the visited ids',
  async ([, values]) => {
    const user = await factories.createUser();
    const exhibition = await factories.createExhibition(values);
    await factories.createVisit({ userId: user.id, exhibitionId: exhibition.id });

    const { body } = await request.get('/me/visited-ids').set(user.headers);

    expect(body).toEqual({ exhibitionIds: [exhibition.id], venueIds: [] });
  },
);

test("reports a visited booth as its fair's venue", async () => {
  const user = await factories.createUser();
  const fair = await factories.createFair();
  const booth = await factories.createVenue({ parentFairId: fair.id });
  const exhibition = await factories.createExhibition({ venueId: booth.id, fairId: fair.id });
  await factories.createVisit({ userId: user.id, exhibitionId: exhibition.id });

  const { body } = await request.get('/me/visited-ids').set(user.headers);

  expect(body.venueIds).toEqual([fair.venueId]);
});
