import { type RawBuilder, sql, type SqlBool } from 'kysely';
import { z } from 'zod';

// Keyset pagination, newest first. A cursor is the last row's timestamp in microseconds and its id,
// so pages stay aligned while rows are added and deleted.

export const PAGE_SIZE = 20;

const CURSOR_PATTERN = /^\d{1,16}_[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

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
  cursor: string | undefined,
): RawBuilder<SqlBool> {
  if (cursor === undefined) return sql`true`;
  const [microseconds, id] = cursor.split('_');
  return sql`(${sql.ref(timestampColumn)}, ${sql.ref(idColumn)})
    < (timestamptz 'epoch' + ${microseconds} * interval '1 microsecond', ${id}::uuid)`;
}

/** `rows` is the result of a query limited to `PAGE_SIZE + 1`. */
export function splitPage<Row extends { cursor: string }>(rows: Row[]) {
  const pageRows = rows.slice(0, PAGE_SIZE);
  const lastRow = rows.length > PAGE_SIZE ? pageRows.at(-1) : undefined;
  return { rows: pageRows, nextCursor: lastRow?.cursor ?? null };
}
