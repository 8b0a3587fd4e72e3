import { userInfo } from 'node:os';
import pg from 'pg';
import { isDatabaseUnavailableError } from '../src/database/errors.js';

// pg takes the default role from USER, which not every shell sets.
pg.defaults.user ??= userInfo().username;

const MAINTENANCE_DATABASE = 'postgres';
const UNKNOWN_DATABASE_SQLSTATE = '3D000';
const INSUFFICIENT_PRIVILEGE_SQLSTATE = '42501';
// SQLSTATE class 28 is "invalid authorization". pg itself throws when it has no password for SASL.
const LOGIN_SQLSTATE_PATTERN = /^28/;
const MISSING_PASSWORD_PATTERN = /^SASL:/;

function hasSqlState(error: unknown, sqlState: string): boolean {
  return error instanceof pg.DatabaseError && error.code === sqlState;
}

function isLoginError(error: unknown): boolean {
  if (error instanceof pg.DatabaseError) return LOGIN_SQLSTATE_PATTERN.test(error.code ?? '');
  return error instanceof Error && MISSING_PASSWORD_PATTERN.test(error.message);
}

/** Replaces the three common set-up faults with one line that gives the remedy. */
function explainError(error: unknown, { host, port, user }: pg.Client): unknown {
  if (isDatabaseUnavailableError(error)) {
    return new Error(
      `PostgreSQL is not reachable at ${host}:${port}. Start it (sudo service postgresql start, or brew services start postgresql) or set DATABASE_URL.`,
    );
  }
  if (isLoginError(error)) {
    return new Error(
      `PostgreSQL refused the login of role "${user}". Create it (sudo -u postgres createuser --createdb --pwprompt ${user}) and set DATABASE_URL=postgres://${user}:PASSWORD@${host}:${port}/vernimap_dev.`,
    );
  }
  if (hasSqlState(error, INSUFFICIENT_PRIVILEGE_SQLSTATE)) {
    return new Error(
      `Role "${user}" may not create this database. Allow it (sudo -u postgres psql -c 'alter role "${user}" createdb') or set DATABASE_URL to an empty database that it owns.`,
    );
  }
  return error;
}

async function runWithClient(
  databaseUrl: string,
  action: (client: pg.Client) => Promise<unknown>,
): Promise<void> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    await action(client);
  } catch (error) {
    throw explainError(error, client);
  } finally {
    await client.end();
  }
}

function createDatabase(databaseUrl: string): Promise<void> {
  const url = new URL(databaseUrl);
  const databaseName = pg.escapeIdentifier(decodeURIComponent(url.pathname.slice(1)));
  url.pathname = MAINTENANCE_DATABASE;
  return runWithClient(url.href, (client) =>
    client.query(`create database ${databaseName} template template0 encoding 'UTF8'`),
  );
}

/** Marks an empty database with the table `dev_seed`, and rejects any other that lacks it. */
async function markDatabase(client: pg.Client): Promise<void> {
  const { rows } = await client.query<{ tablename: string }>(
    `select tablename from pg_tables where schemaname not in ('pg_catalog', 'information_schema')`,
  );
  if (rows.length > 0 && !rows.some((row) => row.tablename === 'dev_seed')) {
    throw new Error(
      `Database "${client.database}" has tables that the dev seed did not create, so it was left untouched. Set DATABASE_URL to a new or empty database.`,
    );
  }
  await client.query('create table if not exists dev_seed (reference_date date not null)');
}

/** Creates the database if it is missing, and makes sure that it is one for sample data. */
export async function ensureDevDatabase(databaseUrl: string): Promise<void> {
  try {
    await runWithClient(databaseUrl, markDatabase);
  } catch (error) {
    if (!hasSqlState(error, UNKNOWN_DATABASE_SQLSTATE)) throw error;
    await createDatabase(databaseUrl);
    await runWithClient(databaseUrl, markDatabase);
  }
}

export async function clearDevDatabase(databaseUrl: string): Promise<void> {
  await ensureDevDatabase(databaseUrl);
  await runWithClient(databaseUrl, async (client) => {
    await client.query('drop schema public cascade; create schema public');
    // A running server must reconnect, because its prepared statements refer to the dropped types.
    await client.query(`
      select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and usename = current_user and pid <> pg_backend_pid()`);
  });
}
