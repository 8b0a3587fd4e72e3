import type { PostgresCursor, PostgresPool, PostgresPoolClient, PostgresQueryResult } from 'kysely';
import type pg from 'pg';
import { isQueryTimeoutError } from './errors.js';
import { getStatementName } from './prepared-query.js';

function adaptClient(client: pg.PoolClient): PostgresPoolClient {
  async function executeStatement(text: string, values: readonly unknown[]) {
    try {
      return await client.query({ text, values: [...values], name: getStatementName(text) });
    } catch (error) {
      // pg keeps waiting for the result, so any later query on this connection would time out too.
      if (isQueryTimeoutError(error)) await client.end();
      throw error;
    }
  }

  function query<Row>(text: string, values: readonly unknown[]): Promise<PostgresQueryResult<Row>>;
  function query<Row>(cursor: PostgresCursor<Row>): PostgresCursor<Row>;
  function query(
    statement: string | PostgresCursor<unknown>,
    values: readonly unknown[] = [],
  ): unknown {
    if (typeof statement !== 'string')
      throw new TypeError('statement must be SQL text, not a cursor');
    return executeStatement(statement, values);
  }

  return { query, release: client.release };
}

/** Adds what Kysely's driver lacks: prepared statements, and closing a connection that timed out. */
export function adaptPool(pool: pg.Pool): PostgresPool {
  return {
    options: pool.options,
    connect: async () => adaptClient(await pool.connect()),
    end: () => pool.end(),
  };
}
