import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { z } from 'zod';
import type { Operand } from './prepared-query.js';

// Keyset pagination, newest first. A cursor is the last row's timestamp in microseconds and its id,
// so pages stay aligned while rows are added and deleted.

export const PAGE_SIZE = 20;

const CURSOR_PATTERN = /^\d{1,16}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

/** Precedes every row. */
export const FIRST_CURSOR = '9999999999999999_ffffffff-ffff-ffff-ffff-ffffffffffff';

export const pageQuerySchema = z.object({
  cursor: z.string().regex(CURSOR_PATTERN, "expected an earlier page's nextCursor").optional(),
});

export const nextCursorSchema = z.string().nullable().describe('Null on the last page.');

export function buildCursor(timestampColumn: string, idColumn: string): RawBuilder<string> {
  return sql`(extract(epoch from ${sql.ref(timestampColumn)}) * 1000000)::bigint
    || '_' || ${sql.ref(idColumn)}`;
}

export function isPastCursor(
  timestampColumn: string,
  idColumn: string,
  cursor: Operand<string>,
): RawBuilder<SqlBool> {
  // The subquery hides the value from the planner, so that every page shares one plan.
  return sql`(${sql.ref(timestampColumn)}, ${sql.ref(idColumn)}) < (
    select timestamptz 'epoch' + split_part(cursor, '_', 1)::bigint * interval '1 microsecond',
      split_part(cursor, '_', 2)::uuid
    from cast(${cursor} as text) as cursor)`;
}

/** `rows` is the result of a query limited to `PAGE_SIZE + 1`. */
export function splitPage<Row extends { cursor: string }>(rows: Row[]) {
  const pageRows = rows.slice(0, PAGE_SIZE);
  const lastRow = rows.length > PAGE_SIZE ? pageRows.at(-1) : undefined;
  return { rows: pageRows, nextCursor: lastRow?.cursor ?? null };
}
