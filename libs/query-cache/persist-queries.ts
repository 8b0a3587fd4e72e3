import type { Query, QueryCacheNotifyEvent, QueryClient } from '@tanstack/react-query';

import type { CacheStorage } from '@/libs/adapters/storage';

import { createCacheBudget } from './cache-budget';
import { parseStoredQuery, serializeQuery, type StoredQuery } from './stored-query';

interface PersistenceOptions {
  queryClient: QueryClient;
  storage: CacheStorage;
  getUserId: () => string | null;
}

/** Oldest first. Removes the records that cannot be read or that belong to another user. */
function loadStoredQueries({ storage, getUserId }: PersistenceOptions) {
  const records: { storedQuery: StoredQuery; length: number }[] = [];
  for (const key of storage.getAllKeys()) {
    const json = storage.getItem(key) ?? '';
    const storedQuery = parseStoredQuery(json);
    if (storedQuery && (!storedQuery.isPrivate || storedQuery.userId === getUserId())) {
      records.push({ storedQuery, length: json.length });
    } else {
      storage.removeItem(key);
    }
  }
  return records.sort(
    (first, second) => first.storedQuery.updatedAt - second.storedQuery.updatedAt,
  );
}

/** The query is left invalidated, so a screen shows the stored data and refetches it. */
function restoreQuery(queryClient: QueryClient, storedQuery: StoredQuery): Query {
  const { queryKey, isPrivate, updatedAt, data } = storedQuery;
  const query: Query = queryClient.getQueryCache().build(queryClient, {
    queryKey: queryKey as readonly unknown[],
    meta: { persist: true, private: isPrivate },
    gcTime: Infinity,
  });
  queryClient.setQueryData(queryKey, data, { updatedAt });
  query.invalidate();
  return query;
}

function getGroupName(query: Query): string {
  return String(query.queryKey[0]);
}

/**
 * Restores the stored queries before it returns. From then on, for the life of `queryClient`,
 * mirrors each query that has `meta.persist` to `storage`, one record per query.
 */
export function persistQueries(options: PersistenceOptions): void {
  const { queryClient, storage, getUserId } = options;
  const queryCache = queryClient.getQueryCache();
  const budget = createCacheBudget();

  function addToBudget(query: Query, length: number): void {
    for (const queryHash of budget.add(getGroupName(query), query.queryHash, length)) {
      storage.removeItem(queryHash);
      const evictedQuery = queryCache.get(queryHash);
      if (evictedQuery?.getObserversCount() === 0) queryCache.remove(evictedQuery);
    }
  }

  function saveQuery(query: Query): void {
    // The budget, not the garbage collector, decides how long a persisted query lives.
    query.setOptions({ ...query.options, gcTime: Infinity });
    const json = serializeQuery(query, getUserId());
    addToBudget(query, json.length);
    storage.setItem(query.queryHash, json);
  }

  function deleteQuery(query: Query): void {
    budget.remove(getGroupName(query), query.queryHash);
    storage.removeItem(query.queryHash);
  }

  function mirrorEvent(event: QueryCacheNotifyEvent): void {
    const query: Query = event.query;
    if (!query.meta?.persist) return;
    const actionType = event.type === 'updated' ? event.action.type : null;
    const isReset = actionType === 'setState' && query.state.data === undefined;
    try {
      if (event.type === 'removed' || isReset) deleteQuery(query);
      else if (actionType === 'success') saveQuery(query);
    } catch (error) {
      // A full disk must not fail the request whose response is being stored.
      console.warn(`Cache storage failed for query group ${getGroupName(query)}`, error);
    }
  }

  for (const { storedQuery, length } of loadStoredQueries(options)) {
    addToBudget(restoreQuery(queryClient, storedQuery), length);
  }
  queryCache.subscribe(mirrorEvent);
}
