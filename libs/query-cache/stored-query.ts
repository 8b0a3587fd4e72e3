import type { Query } from '@tanstack/react-query';
import { z } from 'zod';

/**
 * The format is independent of TanStack Query's internal state, so a library upgrade keeps the
 * cache. Raise the version when a persisted response changes in a way that screens cannot read:
 * records of another version are discarded.
 */
const STORED_QUERY_VERSION = 1;

const storedQuerySchema = z.object({
  version: z.literal(STORED_QUERY_VERSION),
  queryKey: z.array(z.unknown()),
  isPrivate: z.boolean(),
  /** Who was signed in; null for a guest. */
  userId: z.string().nullable(),
  updatedAt: z.number(),
  data: z.unknown(),
});

export type StoredQuery = z.infer<typeof storedQuerySchema>;

export function serializeQuery({ queryKey, meta, state }: Query, userId: string | null): string {
  const storedQuery: StoredQuery = {
    version: STORED_QUERY_VERSION,
    queryKey: [...queryKey],
    isPrivate: meta?.private ?? false,
    userId,
    updatedAt: state.dataUpdatedAt,
    data: state.data,
  };
  return JSON.stringify(storedQuery);
}

/** Returns null for a corrupt record and for one of another version. */
export function parseStoredQuery(json: string): StoredQuery | null {
  try {
    return storedQuerySchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
}
