import { Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import { MINUTE_MS } from '../durations.js';
import { ColumnCasePlugin } from './column-case-plugin.js';
import { adaptPool } from './pool-adapter.js';
import type { Tables } from './tables/index.js';

/** A connection pool or an open transaction. Names are camelCase here and snake_case in SQL. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 5000;
/** How long the client waits for PostgreSQL to report a statement timeout. */
const CANCELLATION_TIMEOUT_MS = 1000;

// By default pg parses a date as midnight in the process's time zone and a bigint as a string.
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(pg.types.builtins.DATE, String);
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);

/** Without `queryTimeoutMs` a query may take any time, as migrations and imports need to. */
export function connectDatabase(
  databaseUrl: string,
  { logger, queryTimeoutMs }: { logger?: Logger; queryTimeoutMs?: number } = {},
): { database: Database; pool: pg.Pool } {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    // PostgreSQL cancels a slow or blocked statement. The client's timer covers a frozen server.
    statement_timeout: queryTimeoutMs,
    query_timeout: queryTimeoutMs && queryTimeoutMs + CANCELLATION_TIMEOUT_MS,
    // A new connection has to prepare its statements again.
    idleTimeoutMillis: MINUTE_MS,
    allowExitOnIdle: true,
    keepAlive: true,
    types: typeParsers,
    // JIT compilation takes longer than any query of this server runs.
    options: '-c jit=off',
  });
  // Without both listeners a lost connection is an uncaught exception. The pool reports idle
  // clients; a client in use also rejects its query, which the caller reports.
  pool.on('error', (error) => logger?.warn({ error }, 'Idle database connection lost'));
  pool.on('connect', (client) => {
    client.on('error', (error) => logger?.debug({ error }, 'Database connection lost'));
  });
  const database = new Kysely<Tables>({
    dialect: new PostgresDialect({ pool: adaptPool(pool) }),
    plugins: [new ColumnCasePlugin()],
  });
  return { database, pool };
}
