import { expect, test } from 'vitest';
import { connectDatabase } from '../src/database/connection.js';
import { createMigrator, migrateDatabase } from '../src/database/migrate.js';
import { createFactories, TEST_NOW } from './support/factories.js';
import { createEmptyTestDatabase, createTestApp } from './support/test-app.js';

test('the listings of a version 1.0.0 database are on the map after migration', async () => {
  const databaseUrl = await createEmptyTestDatabase();
  const { database } = connectDatabase(databaseUrl);
  await createMigrator(database).migrateTo('007-work-summaries');
  const { venueId } = await createFactories({
    database,
    getNow: () => TEST_NOW,
  }).createExhibition();

  const appliedNames = await migrateDatabase(database).finally(() => database.destroy());

  const { request } = await createTestApp({ config: { databaseUrl } });
  const { body } = await request.get('/venues?bbox=24,60,25,61');
  expect(appliedNames[0]).toBe('008-venue-revisions');
  expect(body.venues).toMatchObject([{ id: venueId, exhibitionCount: 1 }]);
});
