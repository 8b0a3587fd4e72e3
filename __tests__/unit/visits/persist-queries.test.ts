import { QueryClient, type QueryMeta } from '@tanstack/react-query';

import { MAX_GROUP_ENTRY_COUNT, MAX_GROUP_LENGTH } from '@/libs/query-cache/cache-budget';
import { persistQueries } from '@/libs/query-cache/persist-queries';

import { createMemoryStorage } from '../../support/memory-storage';

const KEY = ['exhibition', '1'];
const PRIVATE: QueryMeta = { persist: true, private: true };

function startClient(storage = createMemoryStorage(), userId: string | null = 'user-1') {
  const queryClient = new QueryClient();
  persistQueries({ queryClient, storage, getUserId: () => userId });
  return {
    storage,
    queryClient,
    getData: (queryKey: unknown[]) => queryClient.getQueryData(queryKey),
    load: (queryKey: unknown[], data: unknown, meta: QueryMeta = { persist: true }) =>
      queryClient.fetchQuery({ queryKey, queryFn: () => data, meta }),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.restoreAllMocks());

it('restores a persisted query synchronously, marked for a refetch', async () => {
  const { load, storage } = startClient();
  await load(KEY, 'walls');

  const { queryClient } = startClient(storage);

  expect(queryClient.getQueryState(KEY)).toMatchObject({ data: 'walls', isInvalidated: true });
});

it('stores no query without meta.persist', async () => {
  const { load, storage } = startClient();

  await load(KEY, 'walls', {});

  expect(storage.getAllKeys()).toEqual([]);
});

it('keeps an unobserved query past the default garbage collection time', async () => {
  const { load, getData } = startClient();
  await load(KEY, 'walls');

  jest.advanceTimersByTime(60 * 60_000);

  expect(getData(KEY)).toBe('walls');
});

it('keeps the stored data when a refetch fails', async () => {
  const { load, queryClient, storage } = startClient();
  await load(KEY, 'walls');

  await queryClient.prefetchQuery({
    queryKey: KEY,
    queryFn: () => Promise.reject(new Error('Offline')),
    meta: { persist: true },
  });

  expect(startClient(storage).getData(KEY)).toBe('walls');
});

it('reads a record that version 1 stored', () => {
  const json =
    '{"version":1,"queryKey":["exhibition","1"],"isPrivate":false,"userId":null,"updatedAt":1,"data":"walls"}';

  expect(startClient(createMemoryStorage({ '["exhibition","1"]': json })).getData(KEY)).toBe(
    'walls',
  );
});

it.each(['{"version":2,"queryKey":["exhibition","1"]}', '{"version":1,"que', 'null'])(
  'removes the unreadable record %s',
  (json) => {
    const { storage } = startClient(createMemoryStorage({ '["exhibition","1"]': json }));

    expect(storage.getAllKeys()).toEqual([]);
  },
);

it("does not restore another user's private query", async () => {
  const { load, storage } = startClient();
  await load(KEY, 'own review', PRIVATE);

  expect(startClient(storage, null).getData(KEY)).toBeUndefined();
});

it('removes the record of a restored query that is reset', async () => {
  const { load, storage } = startClient();
  await load(KEY, 'own review', PRIVATE);

  await startClient(storage).queryClient.resetQueries({
    predicate: ({ meta }) => meta?.private === true,
  });

  expect(storage.getAllKeys()).toEqual([]);
});

it('evicts the least recently loaded query when a group exceeds its length', async () => {
  const { load, getData, storage } = startClient();
  const data = 'x'.repeat(MAX_GROUP_LENGTH * 0.4);

  for (const area of ['a', 'b', 'a', 'c']) await load(['area', area], data);

  expect(storage.getAllKeys().sort()).toEqual(['["area","a"]', '["area","c"]']);
  expect(getData(['area', 'b'])).toBeUndefined();
});

it('bounds the entry count of one group without touching another', async () => {
  const { load, storage } = startClient();
  await load(KEY, 'walls');

  for (let index = 0; index < MAX_GROUP_ENTRY_COUNT + 5; index++) await load(['area', index], []);

  expect(storage.getAllKeys()).toHaveLength(MAX_GROUP_ENTRY_COUNT + 1);
  expect(startClient(storage).getData(KEY)).toBe('walls');
});

it('returns the response when the disk is full', async () => {
  const { load, storage } = startClient();
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  jest.spyOn(storage, 'setItem').mockImplementation(() => {
    throw new Error('database or disk is full');
  });

  await expect(load(KEY, 'walls')).resolves.toBe('walls');
});
