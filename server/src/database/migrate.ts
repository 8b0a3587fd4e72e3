import { type Migration, Migrator } from 'kysely/migration';
import type { Database } from './connection.js';
import * as listings from './migrations/001-listings.js';
import * as members from './migrations/002-members.js';
import * as auth from './migrations/003-auth.js';
import * as cities from './migrations/004-cities.js';
import * as streets from './migrations/005-streets.js';
import * as reviewReports from './migrations/006-review-reports.js';
import * as workSummaries from './migrations/007-work-summaries.js';
import * as venueRevisions from './migrations/008-venue-revisions.js';

const migrations: Record<string, Migration> = {
  '001-listings': listings,
  '002-members': members,
  '003-auth': auth,
  '004-cities': cities,
  '005-streets': streets,
  '006-review-reports': reviewReports,
  '007-work-summaries': workSummaries,
  '008-venue-revisions': venueRevisions,
};

export function createMigrator(database: Database): Migrator {
  return new Migrator({ db: database, provider: { getMigrations: async () => migrations } });
}

/**
 * Applies pending migrations in one transaction and returns their names. Kysely holds an advisory
 * lock meanwhile, so several processes can start at once.
 */
export async function migrateDatabase(database: Database): Promise<string[]> {
  const { error, results = [] } = await createMigrator(database).migrateToLatest();
  if (error) throw error;
  return results.map((result) => result.migrationName);
}
