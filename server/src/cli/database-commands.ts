import type { Command } from 'commander';
import { loadCities } from '../cities/load-cities.js';
import { migrateDatabase } from '../database/migrate.js';
import { runWithContext } from './context.js';

export function registerDatabaseCommands(program: Command): void {
  program
    .command('migrate')
    .description('apply pending database migrations and load the city table')
    .action(() =>
      runWithContext(async ({ database }) => {
        const names = await migrateDatabase(database);
        await loadCities(database);
        console.log(
          names.length > 0 ? `Applied ${names.join(', ')}.` : 'The database is up to date.',
        );
      }),
    );
}
