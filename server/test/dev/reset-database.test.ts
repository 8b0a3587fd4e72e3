import { expect, test } from 'vitest';
import { clearDevDatabase, ensureDevDatabase } from '../../dev/dev-database.js';
import { connectDatabase } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createFactories, TEST_NOW } from '../support/factories.js';
import { createEmptyTestDatabase, createTestApp } from '../support/test-app.js';

/** Migrates the database, and returns the id of the one venue that it then lists. */
async function seedVenue(databaseUrl: string): Promise<string> {
  await ensureDevDatabase(databaseUrl);
  const { database } = connectDatabase(databaseUrl);
  await migrateDatabase(database);
  const { venueId } = await createFactories({
    database,
    getNow: () => TEST_NOW,
  }).createExhibition();
  await database.destroy();
  return venueId;
}

test('a running server shows only the new venues after a reset', async () => {
  const path = '/venues?bbox=24,60,25,61';
  const databaseUrl = await createEmptyTestDatabase();
  await seedVenue(databaseUrl);
  const { request } = await createTestApp({ config: { databaseUrl } });
  await request.get(path).expect(200);

  await clearDevDatabase(databaseUrl);
  const id = await seedVenue(databaseUrl);

  expect((await request.get(path)).body).toMatchObject({ venues: [{ id }] });
});
