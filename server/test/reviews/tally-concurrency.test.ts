import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { grantEditor } from '../../src/editors/editors.repository.js';
import { hideReview } from '../../src/reviews/reviews.service.js';
import { createTestApp } from '../support/test-app.js';

const { request, factories, database, getNow } = await createTestApp();

const USER_COUNT = 4;
const EXHIBITION_COUNT = 3;

const operationArbitrary = fc.record({
  kind: fc.constantFrom('up', 'down', 'up', 'down', 'delete', 'hide', 'report', 'delete-account'),
  userIndex: fc.nat(USER_COUNT - 1),
  reviewIndex: fc.nat(USER_COUNT * EXHIBITION_COUNT - 1),
});

/** Every user has reviewed every exhibition, each user in a different order. */
async function createFixture() {
  const users = await Promise.all(Array.from({ length: USER_COUNT }, () => factories.createUser()));
  const exhibitions = await Promise.all(
    Array.from({ length: EXHIBITION_COUNT }, () => factories.createExhibition()),
  );
  const reviews = [];
  for (const user of users) {
    for (const exhibition of exhibitions.reverse()) {
      reviews.push(await factories.createReview({ userId: user.id, exhibitionId: exhibition.id }));
    }
  }
  return { users, exhibitions, reviews };
}

type Fixture = Awaited<ReturnType<typeof createFixture>>;

/** Resolves to the HTTP status, or to undefined for an operation that is not a request. */
async function runOperation(
  kind: string,
  user: Fixture['users'][number],
  review: Fixture['reviews'][number],
): Promise<number | undefined> {
  const path = `/exhibitions/${review.exhibitionId}/review`;
  switch (kind) {
    case 'hide':
      await hideReview(database, review.id, getNow());
      return undefined;
    case 'delete-account':
      await database.deleteFrom('users').where('id', '=', user.id).execute();
      return undefined;
    case 'report':
      return (await request.post(`/reviews/${review.id}/report`).set(user.headers)).status;
    case 'delete':
      return (await request.delete(path).set(user.headers)).status;
    default:
      return (await request.put(path).set(user.headers).send({ thumb: kind })).status;
  }
}

async function expectTalliesToEqualRecount(): Promise<void> {
  const exhibitions = await database.selectFrom('exhibitions').selectAll().execute();
  const reviews = await database
    .selectFrom('reviews')
    .selectAll()
    .where('hiddenAt', 'is', null)
    .execute();
  for (const { id, thumbsUp, thumbsDown } of exhibitions) {
    const thumbs = reviews.filter((review) => review.exhibitionId === id).map(({ thumb }) => thumb);
    expect({ thumbsUp, thumbsDown }).toEqual({
      thumbsUp: thumbs.filter((thumb) => thumb === 'up').length,
      thumbsDown: thumbs.filter((thumb) => thumb === 'down').length,
    });
  }
}

test('keeps tallies equal to a recount under concurrent operations', async () => {
  const property = fc.asyncProperty(
    fc.array(operationArbitrary, { minLength: 30, maxLength: 40 }),
    async (operations) => {
      const { users, reviews } = await createFixture();

      const statuses = await Promise.all(
        operations.map(async ({ kind, userIndex, reviewIndex }) => {
          const [user, review] = [users[userIndex], reviews[reviewIndex]];
          return user && review && runOperation(kind, user, review);
        }),
      );

      expect(statuses.filter((status) => status !== undefined && status >= 500)).toEqual([]);
      await expectTalliesToEqualRecount();
    },
  );

  await fc.assert(property, { seed: 5, numRuns: 6, endOnFailure: true });
});

test('deletes accounts that share exhibitions concurrently without a deadlock', async () => {
  const { users } = await createFixture();

  await Promise.all(
    users.map(({ id }) => database.deleteFrom('users').where('id', '=', id).execute()),
  );

  await expectTalliesToEqualRecount();
});

test('deletes exhibitions without a deadlock while their reviews change', async () => {
  const { users, exhibitions, reviews } = await createFixture();
  const editor = await factories.createUser();
  for (const { venueId } of exhibitions) await grantEditor(database, editor.id, venueId);

  const statuses = await Promise.all([
    ...exhibitions.map(
      async ({ id }) => (await request.delete(`/exhibitions/${id}`).set(editor.headers)).status,
    ),
    ...users.flatMap((user, index) =>
      reviews
        .filter(({ userId }) => userId === user.id)
        .map((review) => runOperation(index % 2 === 0 ? 'down' : 'delete', user, review)),
    ),
  ]);

  expect(statuses).not.toContain(500);
  await expectTalliesToEqualRecount();
});
