import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { PAGE_SIZE } from '../../src/database/pagination.js';
import { TEST_NOW } from '../support/factories.js';
import { createTestApp } from '../support/test-app.js';

const { request, factories, database } = await createTestApp();

async function createExhibitionFixture() {
  const { id: exhibitionId } = await factories.createExhibition();
  return {
    addReview: (values: Parameters<typeof factories.createReview>[0] = {}) =>
      factories.createReview({ exhibitionId, text: 'Worth it.', ...values }),
    listReviews: () => request.get(`/exhibitions/${exhibitionId}/reviews`),
  };
}

test("shows a review with the venue's month of the visit and nothing about its author", async () => {
  const { addReview, listReviews } = await createExhibitionFixture();
  const review = await addReview();
  await database
    .updateTable('visits')
    .set({ arrivedAt: new Date('2027-01-31T22:30:00Z') })
    .where('id', '=', review.visitId)
    .execute();

  const { body } = await listReviews();

  expect(body.reviews).toEqual([
    { id: review.id, thumb: 'up', text: 'Worth it.', visitMonth: '2027-02' },
  ]);
});

test('continues after a page whose last review has been deleted', async () => {
  const { addReview, listReviews } = await createExhibitionFixture();
  const oldest = await addReview({ createdAt: new Date('2020-01-01T00:00:00Z') });
  await Promise.all(Array.from({ length: PAGE_SIZE }, () => addReview()));
  const { body: first } = await listReviews();
  await database.deleteFrom('reviews').where('id', '=', first.reviews.at(-1).id).execute();

  const { body: second } = await listReviews().query({ cursor: first.nextCursor });

  expect(second).toMatchObject({ reviews: [{ id: oldest.id }], nextCursor: null });
});

test('gives no cursor for exactly one page of reviews', async () => {
  const { addReview, listReviews } = await createExhibitionFixture();
  await Promise.all(Array.from({ length: PAGE_SIZE }, () => addReview()));

  expect((await listReviews()).body).toMatchObject({ nextCursor: null, reviewCount: PAGE_SIZE });
});

test('pages through reviews that share one creation time', async () => {
  const { addReview, listReviews } = await createExhibitionFixture();
  const reviews = await Promise.all(
    Array.from({ length: PAGE_SIZE + 1 }, () => addReview({ createdAt: TEST_NOW })),
  );

  const { body: first } = await listReviews();
  const { body: second } = await listReviews().query({ cursor: first.nextCursor });

  const expectedIds = reviews
    .map(({ id }) => id)
    .sort()
    .reverse();
  expect([...first.reviews, ...second.reviews].map(({ id }) => id)).toEqual(expectedIds);
});

test("leaves out hidden reviews, bare thumbs and the caller's own review", async () => {
  const { addReview, listReviews } = await createExhibitionFixture();
  const user = await factories.createUser();
  await addReview({ hiddenAt: TEST_NOW });
  await addReview({ text: '' });
  await addReview({ userId: user.id });

  const { body } = await listReviews().set(user.headers);

  expect(body).toEqual({ reviews: [], nextCursor: null, reviewCount: 0 });
});

test.for([
  ['a draft', { status: 'draft' }],
  ['a deleted exhibition', { deletedAt: TEST_NOW }],
] as const)('answers 404 for the reviews of %s', async ([, values]) => {
  const exhibition = await factories.createExhibition(values);
  await factories.createReview({ exhibitionId: exhibition.id, text: 'Kept.' });

  expect((await request.get(`/exhibitions/${exhibition.id}/reviews`)).status).toBe(404);
});

test('hides a reported review from the reporter only', async () => {
  const { addReview, listReviews } = await createExhibitionFixture();
  const [reporter, otherMember] = [await factories.createUser(), await factories.createUser()];
  const review = await addReview();

  await request.post(`/reviews/${review.id}/report`).set(reporter.headers).expect(204);

  expect((await listReviews().set(reporter.headers)).body.reviewCount).toBe(0);
  expect((await listReviews().set(otherMember.headers)).body.reviewCount).toBe(1);
});

test("refuses a report of the caller's own review", async () => {
  const user = await factories.createUser();
  const review = await factories.createReview({ userId: user.id });

  const response = await request.post(`/reviews/${review.id}/report`).set(user.headers);

  expect(response).toMatchObject({ status: 403, body: { code: 'own_review' } });
});

test('still shows a reporter the other reviews', async () => {
  const { addReview, listReviews } = await createExhibitionFixture();
  const { headers } = await factories.createUser();
  const [reported, other] = [await addReview(), await addReview()];

  await request.post(`/reviews/${reported.id}/report`).set(headers).expect(204);

  expect((await listReviews().set(headers)).body.reviews).toMatchObject([{ id: other.id }]);
});

test('answers 404 for a report of an unknown review', async () => {
  const { headers } = await factories.createUser();

  expect((await request.post(`/reviews/${randomUUID()}/report`).set(headers)).status).toBe(404);
});
