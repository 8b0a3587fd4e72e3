import { reportFatalError } from '../src/fatal-error.js';
import { startServer, stopOnSignal } from '../src/server.js';
import { loadDevConfig } from './config.js';
import { prepareDevData } from './seed.js';

try {
  const config = loadDevConfig();
  await prepareDevData(config);
  stopOnSignal(await startServer(config));
} catch (error) {
  reportFatalError(error);
}
