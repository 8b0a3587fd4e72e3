import { reportFatalError } from '../src/fatal-error.js';
import { loadDevConfig } from './config.js';
import { clearDevDatabase } from './dev-database.js';
import { prepareDevData } from './seed.js';

try {
  const config = loadDevConfig();
  await clearDevDatabase(config.databaseUrl);
  await prepareDevData(config);
  console.log('The dev database holds fresh sample data.');
} catch (error) {
  reportFatalError(error);
}
