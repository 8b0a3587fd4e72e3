import { expect, test } from 'vitest';
import { hideReview } from '../../src/reviews/reviews.service.js';
import { TEST_NOW } from '../support/factories.js';
import { createTestApp } from '../support/test-app.js';

const { request, factories, database } = await createTestApp();

async function createVisitFixture(values: Parameters<typeof factories.createExhibition>[0] = {}) {
  const user = await factories.createUser();
  const { id: exhibitionId } = await factories.createExhibition(values);
  const visit = await factories.createVisit({ userId: user.id, exhibitionId });
  const path = `/exhibitions/${exhibitionId}/review`;
  return {
    path,
    visit,
    putReview: (body: object) => request.put(path).set(user.headers).send(body),
    deleteReview: () => request.delete(path).set(user.headers),
    getExhibition: async () =>
      (await request.get(`/exhibitions/${exhibitionId}`).set(user.headers)).body,
  };
}

test('saves a review with trimmed text and counts it', async () => {
  const { visit, putReview, getExhibition } = await createVisitFixture();

  const response = await putReview({ thumb: 'up', text: '  Go early.\n' });

  expect(response).toMatchObject({ status: 200, body: { visitId: visit.id, text: 'Go early.' } });
  expect(await getExhibition()).toMatchObject({ thumbsUp: 1, thumbsDown: 0 });
});

test('saves a thumb without text', async () => {
  const { putReview } = await createVisitFixture();

  expect((await putReview({ thumb: 'down' })).body).toMatchObject({ thumb: 'down', text: '' });
});

test('replaces the review and moves its thumb in the tally', async () => {
  const { putReview, getExhibition } = await createVisitFixture();
  const first = await putReview({ thumb: 'up' });

  const second = await putReview({ thumb: 'down' });

  expect(second.body.id).toBe(first.body.id);
  expect(await getExhibition()).toMatchObject({ thumbsUp: 0, thumbsDown: 1 });
});

test('counts a repeated delete once', async () => {
  const { putReview, deleteReview, getExhibition } = await createVisitFixture();
  await putReview({ thumb: 'up' });

  const statuses = [(await deleteReview()).status, (await deleteReview()).status];

  expect(statuses).toEqual([204, 204]);
  expect(await getExhibition()).toMatchObject({ thumbsUp: 0, thumbsDown: 0 });
});

test("deletes the caller's review and no other", async () => {
  const { visit, putReview, deleteReview, getExhibition } = await createVisitFixture();
  await factories.createReview({ exhibitionId: visit.exhibitionId, thumb: 'down' });
  await putReview({ thumb: 'up' });

  await deleteReview().expect(204);

  expect(await getExhibition()).toMatchObject({ thumbsUp: 0, thumbsDown: 1 });
});

test("keeps the caller's reviews of other exhibitions when one is deleted", async () => {
  const { visit, deleteReview } = await createVisitFixture();
  const { exhibitionId } = await factories.createReview({ userId: visit.userId });

  await deleteReview().expect(204);

  expect((await request.get(`/exhibitions/${exhibitionId}`)).body.thumbsUp).toBe(1);
});

test('refuses a member whose visit was to another exhibition', async () => {
  const { path } = await createVisitFixture();
  const otherUser = await factories.createUser();
  await factories.createVisit({ userId: otherUser.id });

  const response = await request.put(path).set(otherUser.headers).send({ thumb: 'up' });

  expect(response.body.code).toBe('visit_required');
});

test('refuses a member without a visit', async () => {
  const { path } = await createVisitFixture();
  const otherUser = await factories.createUser();

  const response = await request.put(path).set(otherUser.headers).send({ thumb: 'up' });

  expect(response).toMatchObject({ status: 403, body: { code: 'visit_required' } });
});

test.each([
  ['499 letters and an emoji', `${'a'.repeat(499)}🎨`],
  ['500 letters between spaces', ` ${'a'.repeat(500)} `],
])('accepts %s', async (_subject, text) => {
  const { putReview } = await createVisitFixture();

  expect((await putReview({ thumb: 'up', text })).body.text).toBe(text.trim());
});

test.each([
  ['501 characters', { thumb: 'up', text: 'a'.repeat(501) }, 'text'],
  ['a missing thumb', { text: 'Good.' }, 'thumb'],
])('rejects %s', async (_subject, body, parameter) => {
  const { putReview } = await createVisitFixture();

  expect(await putReview(body)).toMatchObject({ status: 400, body: { errors: [{ parameter }] } });
});

test('accepts a review of an ended exhibition', async () => {
  const { putReview } = await createVisitFixture({ endDate: '2027-02-05', status: 'archived' });

  expect((await putReview({ thumb: 'up' })).status).toBe(200);
});

test('answers 404 for a deleted exhibition', async () => {
  const { putReview } = await createVisitFixture({ deletedAt: TEST_NOW });

  expect((await putReview({ thumb: 'up' })).status).toBe(404);
});

test('keeps a hidden review hidden and uncounted after an edit', async () => {
  const { putReview, getExhibition } = await createVisitFixture();
  await hideReview(database, (await putReview({ thumb: 'up' })).body.id, TEST_NOW);

  const response = await putReview({ thumb: 'down' });

  expect(response.body.isHidden).toBe(true);
  expect(await getExhibition()).toMatchObject({ thumbsUp: 0, thumbsDown: 0 });
});

test('keeps a hidden review hidden when its author deletes it and writes it again', async () => {
  const { putReview, deleteReview, getExhibition } = await createVisitFixture();
  await hideReview(database, (await putReview({ thumb: 'up' })).body.id, TEST_NOW);
  await deleteReview().expect(204);

  const response = await putReview({ thumb: 'up', text: 'Again.' });

  expect(response.body.isHidden).toBe(true);
  expect(await getExhibition()).toMatchObject({ thumbsUp: 0, thumbsDown: 0 });
});

test('hides no other existing or later review along with one', async () => {
  const { visit, putReview, getExhibition } = await createVisitFixture();
  await factories.createReview({ exhibitionId: visit.exhibitionId, thumb: 'up' });
  await hideReview(database, (await factories.createReview()).id, TEST_NOW);

  await putReview({ thumb: 'down' }).expect(200);

  expect(await getExhibition()).toMatchObject({ thumbsUp: 1, thumbsDown: 1 });
});
