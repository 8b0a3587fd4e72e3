import { sql } from 'kysely';
import { loadCities } from '../src/cities/load-cities.js';
import type { Config } from '../src/config.js';
import { connectDatabase, type Database } from '../src/database/connection.js';
import { migrateDatabase } from '../src/database/migrate.js';
import { importBundledStreets } from '../src/routing/import-streets.js';
import { getLocalDate } from '../src/venues/local-time.js';
import { insertVenues } from '../src/venues/venues-editing.repository.js';
import { ensureDevDatabase } from './dev-database.js';
import { getDateRange, insertExhibitions } from './insert-listings.js';
import { insertMembers } from './insert-members.js';
import { sampleExhibitions } from './sample-data/exhibitions.js';
import { boothExhibitions, fairVenue, sampleFair } from './sample-data/fair.js';
import { sampleVenues } from './sample-data/listings.js';
import { SAMPLE_ID_PREFIX } from './sample-data/sample-id.js';
import { drawMissingImages, insertMissingImages } from './sample-images.js';

export function getToday(): string {
  return getLocalDate(new Date(), 'Europe/Helsinki');
}

async function insertSampleData(database: Database, today: string): Promise<void> {
  await insertVenues(database, [...sampleVenues, fairVenue]);
  const { id, name } = sampleFair;
  await database
    .insertInto('fairs')
    .values({ id, name, venueId: fairVenue.id, ...getDateRange(today, sampleFair) })
    .execute();
  await insertVenues(
    database,
    boothExhibitions.map(({ venue }) => venue),
  );
  await insertExhibitions(database, sampleExhibitions, today);
  await insertMembers(database, sampleExhibitions, today);
  await sql`insert into dev_seed values (${today})`.execute(database);
}

async function shiftSampleDates(database: Database, dayCount: number, today: string) {
  const days = sql`${dayCount}::integer`;
  const interval = sql`make_interval(days => ${days})`;
  const dates = sql`start_date = start_date + ${days}, end_date = end_date + ${days}`;
  const isSample = sql`starts_with(id::text, ${SAMPLE_ID_PREFIX})`;
  const statements = [
    sql`update fairs set ${dates} where ${isSample}`,
    sql`update exhibitions set ${dates} where ${isSample}`,
    // The archiving job may have run while the dates were stale.
    sql`update exhibitions set status = 'published'
        where ${isSample} and status = 'archived' and end_date >= ${today}`,
    sql`update visits set arrived_at = arrived_at + ${interval} where ${isSample}`,
    sql`update reviews set created_at = created_at + ${interval} where ${isSample}`,
    sql`update dev_seed set reference_date = ${today}`,
  ];
  for (const statement of statements) await statement.execute(database);
}

/** Inserts the sample data, or moves its dates to `today` if it is there already. */
export function seedDatabase(database: Database, today: string): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await sql`lock table dev_seed`.execute(transaction);
    const { rows } = await sql<{ dayCount: number }>`
      select ${today}::date - reference_date as day_count from dev_seed`.execute(transaction);
    const dayCount = rows[0]?.dayCount;
    if (dayCount === undefined) await insertSampleData(transaction, today);
    else if (dayCount !== 0) await shiftSampleDates(transaction, dayCount, today);
  });
}

async function ensureStreets(database: Database): Promise<void> {
  const cell = await database
    .selectFrom('streetCells')
    .select(sql.lit(1).as('one'))
    .limit(1)
    .executeTakeFirst();
  if (!cell) await importBundledStreets(database);
}

/** Brings the dev database and the sample images up to date, then runs `action` if given. */
export async function prepareDevData(
  config: Config,
  action?: (database: Database) => Promise<void>,
): Promise<void> {
  await ensureDevDatabase(config.databaseUrl);
  const { database } = connectDatabase(config.databaseUrl);
  try {
    await migrateDatabase(database);
    await Promise.all([
      drawMissingImages(config.mediaDirectory),
      ensureStreets(database),
      loadCities(database),
    ]);
    await insertMissingImages(database, config.mediaDirectory);
    await seedDatabase(database, getToday());
    await action?.(database);
  } finally {
    await database.destroy();
  }
}
