import { randomBytes } from 'node:crypto';
import pg from 'pg';
import { testEnvironment } from './environment.js';

export function getDatabaseUrl(databaseName: string): string {
  const url = new URL(testEnvironment.DATABASE_URL);
  url.pathname = databaseName;
  return url.href;
}

async function runOnServer<Result>(
  action: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client(getDatabaseUrl('postgres'));
  await client.connect();
  try {
    return await action(client);
  } finally {
    await client.end();
  }
}

/** Creates a database named `prefix` plus a random suffix, and returns its name. */
export async function createDatabase(prefix: string, template = 'template0'): Promise<string> {
  const databaseName = `${prefix}_${randomBytes(6).toString('hex')}`;
  await runOnServer((client) =>
    client.query(`create database ${databaseName} template ${template} encoding 'UTF8'`),
  );
  return databaseName;
}

/** Drops the database `prefix` and all that were created with it as their prefix. */
export async function dropDatabases(prefix: string): Promise<void> {
  await runOnServer(async (client) => {
    const { rows } = await client.query<{ datname: string }>(
      'select datname from pg_database where starts_with(datname, $1)',
      [prefix],
    );
    for (const { datname } of rows) await client.query(`drop database ${datname} with (force)`);
  });
}
