import { CamelCasePlugin, Kysely, PostgresDialect } from 'kysely';
import pg from 'pg';
import type { Logger } from 'pino';
import type { Tables } from './tables/index.js';

/** A connection pool or an open transaction. Names are camelCase here and snake_case in SQL. */
export type Database = Kysely<Tables>;

const CONNECTION_TIMEOUT_MS = 5000;

// By default pg parses a date as midnight in the process's time zone and a bigint as a string.
const typeParsers = new pg.TypeOverrides();
typeParsers.setTypeParser(pg.types.builtins.DATE, String);
typeParsers.setTypeParser(pg.types.builtins.INT8, Number);

export function connectDatabase(
  databaseUrl: string,
  logger?: Logger,
): { database: Database; pool: pg.Pool } {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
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
    dialect: new PostgresDialect({ pool }),
    plugins: [new CamelCasePlugin()],
  });
  return { database, pool };
}
