import { loadConfig } from './config.js';
import { reportFatalError } from './fatal-error.js';
import { startServer, stopOnSignal } from './server.js';

try {
  stopOnSignal(await startServer(loadConfig(process.env)));
} catch (error) {
  reportFatalError(error);
}
