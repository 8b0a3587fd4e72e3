import { userInfo } from 'node:os';

import pg from 'pg';

import { getStack } from './stack';

// pg takes the default role from USER, which a CI shell may not set.
pg.defaults.user ??= userInfo().username;

/** Runs one statement, by default in the database of this run. */
export async function runSql<Row extends pg.QueryResultRow>(
  statement: string,
  values: unknown[] = [],
  connectionString = getStack().databaseUrl,
): Promise<Row[]> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    return (await client.query<Row>(statement, values)).rows;
  } finally {
    await client.end();
  }
}

/** A sample venue by its name. */
export async function findVenue(name: string) {
  const [venue] = await runSql<{ id: string; lat: number; lng: number }>(
    'select id, lat, lng from venues where name = $1',
    [name],
  );
  if (!venue) throw new Error(`No venue is named ${name}`);
  return venue;
}

/** A sample exhibition by its title, with its venue's id and coordinate. */
export async function findExhibition(title: string) {
  const [exhibition] = await runSql<{ id: string; venueId: string; lat: number; lng: number }>(
    `select exhibitions.id, venue_id as "venueId", lat, lng
     from exhibitions join venues on venues.id = venue_id where title = $1`,
    [title],
  );
  if (!exhibition) throw new Error(`No exhibition is titled ${title}`);
  return exhibition;
}
