import { Command } from 'commander';
import { reportFatalError } from '../fatal-error.js';
import { registerAccountCommands } from './account-commands.js';
import { registerDatabaseCommands } from './database-commands.js';
import { registerEditorCommands } from './editor-commands.js';
import { registerMapDataCommands } from './map-data-commands.js';
import { registerReviewCommands } from './review-commands.js';
import { registerVenueCommands } from './venue-commands.js';

const program = new Command('admin')
  .description('Vernimap operator commands')
  .showHelpAfterError('Add --help for usage.');
registerDatabaseCommands(program);
registerMapDataCommands(program);
registerVenueCommands(program);
registerEditorCommands(program);
registerAccountCommands(program);
registerReviewCommands(program);

await program.parseAsync().catch(reportFatalError);
