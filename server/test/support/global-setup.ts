import type { TestProject } from 'vitest/node';
import { connectDatabase } from '../../src/database/connection.js';
import { migrateDatabase } from '../../src/database/migrate.js';
import { createDatabase, dropDatabases, getDatabaseUrl } from './databases.js';

declare module 'vitest' {
  interface ProvidedContext {
    templateDatabaseName: string;
  }
}

/** Migrates one template database, which each test app copies. */
export async function setup(project: TestProject): Promise<() => Promise<void>> {
  const templateName = await createDatabase('vernimap_test');
  const dropAll = () => dropDatabases(templateName);
  const { database } = connectDatabase(getDatabaseUrl(templateName));
  try {
    await migrateDatabase(database).finally(() => database.destroy());
  } catch (error) {
    await dropAll();
    throw error;
  }
  project.provide('templateDatabaseName', templateName);
  return dropAll;
}
