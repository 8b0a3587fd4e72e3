import { loadConfig } from '../../src/config.js';
import { startServer, stopOnSignal } from '../../src/server.js';
import { unlimitedRateLimits } from './rate-limits.js';

const server = await startServer(loadConfig(process.env), { rateLimits: unlimitedRateLimits });
stopOnSignal(server);
// The channel closes when the parent dies, and must not keep this process alive after a signal.
process.once('disconnect', () => process.exit(1));
process.channel?.unref();
process.send?.(server.port);
