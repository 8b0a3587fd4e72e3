import { Command } from 'commander';
import { loadCities } from '../cities/load-cities.js';
import { migrateDatabase } from '../database/migrate.js';
import { reportFatalError } from '../fatal-error.js';
import { registerAccountCommands } from './account-commands.js';
import { runWithContext } from './context.js';
import { registerEditorCommands } from './editor-commands.js';
import { registerGeoCommands } from './geo-commands.js';
import { registerReviewCommands } from './review-commands.js';

const commandRegistrars: ((program: Command) => void)[] = [
  registerGeoCommands,
  registerEditorCommands,
  registerAccountCommands,
  registerReviewCommands,
];

const program = new Command('admin').description('Vernimap operator commands');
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
for (const registerCommands of commandRegistrars) registerCommands(program);

await program.parseAsync().catch(reportFatalError);
