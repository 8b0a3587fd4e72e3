import type { QueuedWrite } from '@/libs/write-queue/write-queue';
import { createWriteQueueStore } from '@/stores/write-queue-store';

import { createMemoryStorage } from '../../support/memory-storage';
import { buildReviewWrite, buildVisitWrite, buildWrite } from '../../support/visit-fixtures';

function createQueue(writes: QueuedWrite[], storage = createMemoryStorage()) {
  const { getState } = createWriteQueueStore(storage);
  writes.forEach(getState().enqueue);
  return getState;
}

it('restores its writes in order after a restart', () => {
  const storage = createMemoryStorage();
  const writes = [buildVisitWrite(), buildReviewWrite('Go early.')];
  createQueue(writes, storage);

  expect(createQueue([], storage)().writes).toEqual(writes);
});

it('reads a queue that version 1 stored', () => {
  const writes = [{ kind: 'review-delete', userId: 'user-1', exhibition: { id: 'exhibition-1' } }];
  const json = JSON.stringify({ version: 1, state: { writes, refusals: [] } });

  expect(createQueue([], createMemoryStorage({ 'write-queue': json }))().writes).toEqual(writes);
});

it('keeps only the last edit of a review, behind its visit', () => {
  const [visit, lastEdit] = [buildVisitWrite(), buildReviewWrite('Second')];

  const getQueue = createQueue([
    visit,
    buildReviewWrite('First'),
    buildWrite({ kind: 'review-delete' }),
    lastEdit,
  ]);

  expect(getQueue().writes).toEqual([visit, lastEdit]);
});

it('keeps the first arrival at an exhibition', () => {
  const firstVisit = buildVisitWrite();

  const { writes } = createQueue([firstVisit, buildVisitWrite()])();

  expect(writes).toHaveLength(1);
  expect(writes[0]).toBe(firstVisit);
});

it('does not merge the writes of different users or exhibitions', () => {
  const writes = [
    buildReviewWrite('A'),
    buildReviewWrite('B', { userId: 'user-2' }),
    buildReviewWrite('C', { exhibitionId: 'other' }),
  ];

  expect(createQueue(writes)().writes).toEqual(writes);
});

it.each(['complete', 'refuse'] as const)(
  'keeps an edit when told to %s the write that it replaced',
  (action) => {
    const [inFlightWrite, edit] = [buildReviewWrite('First'), buildReviewWrite('Second')];
    const getQueue = createQueue([inFlightWrite, edit]);

    getQueue()[action](inFlightWrite, 'invalid_request');

    expect(getQueue()).toMatchObject({ writes: [edit], refusals: [] });
  },
);

it('keeps the text of a review whose visit is refused', () => {
  const visit = buildVisitWrite();
  const getQueue = createQueue([visit, buildReviewWrite('Go early.')]);

  getQueue().refuse(visit, 'too_far');

  expect(getQueue()).toMatchObject({
    writes: [],
    refusals: [{ kind: 'visit', code: 'too_far', unsentReview: { text: 'Go early.' } }],
  });
});

it('queues a kept review again behind a new visit', () => {
  const writes = [buildVisitWrite(), buildReviewWrite('Go early.')] as const;
  const getQueue = createQueue([...writes]);
  getQueue().refuse(writes[0], 'too_far');

  getQueue().enqueue(buildVisitWrite());

  expect(getQueue()).toMatchObject({ writes, refusals: [] });
});

it("discards one user's writes only", () => {
  const otherWrite = buildVisitWrite({ userId: 'user-2' });
  const getQueue = createQueue([buildVisitWrite(), otherWrite]);

  getQueue().discardForUser('user-1');

  expect(getQueue().writes).toEqual([otherWrite]);
});
