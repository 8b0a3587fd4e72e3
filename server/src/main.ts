import { loadConfig } from './config.js';
import { reportFatalError } from './fatal-error.js';
import { startServer, stopOnSignal } from './server.js';

// opening_hours computes in the process's time zone, which must have no skipped hour in spring.
process.env.TZ = 'UTC';

try {
  stopOnSignal(await startServer(loadConfig(process.env)));
} catch (error) {
  reportFatalError(error);
}
