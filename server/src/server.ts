import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { createApp } from './app.js';
import { loadCities } from './cities/load-cities.js';
import type { Config } from './config.js';
import { connectDatabase } from './database/connection.js';
import { migrateDatabase } from './database/migrate.js';
import { createDependencies, type Dependencies, type DependencyOverrides } from './dependencies.js';
import { jobs } from './jobs/jobs.js';
import { startJobs } from './jobs/scheduler.js';

const SHUTDOWN_TIMEOUT_MS = 10_000;
// Longer than the 60 s for which proxies commonly reuse a connection.
const KEEP_ALIVE_TIMEOUT_MS = 65_000;

export interface RunningServer {
  port: number;
  dependencies: Dependencies;
  /** Finishes the requests in progress, then releases the port, the jobs and the database. */
  stop: () => Promise<void>;
}

/** Uses a pool without the query timeout, because it may wait for another process's migration. */
async function initializeDatabase({ config, logger }: Dependencies): Promise<void> {
  const { database } = connectDatabase(config.databaseUrl, { logger });
  try {
    await migrateDatabase(database);
    await loadCities(database);
  } finally {
    await database.destroy();
  }
}

/** Migrates the database, loads the cities once and the listing index, listens and starts the periodic jobs. */
export async function startServer(
  config: Config,
  overrides?: DependencyOverrides,
): Promise<RunningServer> {
  const dependencies = createDependencies(config, overrides);
  const { database, logger } = dependencies;
  const server = createServer({ keepAliveTimeout: KEEP_ALIVE_TIMEOUT_MS }, createApp(dependencies));
  try {
    await initializeDatabase(dependencies);
    await dependencies.readListings();
    await once(server.listen({ port: config.port, host: config.host }), 'listening');
  } catch (error) {
    await database.destroy();
    throw error;
  }
  const { port } = server.address() as AddressInfo;
  const stopJobs = startJobs(jobs, dependencies);
  logger.info({ port }, 'Listening');

  async function stop(): Promise<void> {
    // close() ends only the connections that are idle now; the others become idle later.
    const idleTimer = setInterval(() => server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => server.closeAllConnections(), SHUTDOWN_TIMEOUT_MS);
    await Promise.all([once(server.close(), 'close'), stopJobs()]);
    clearInterval(idleTimer);
    clearTimeout(deadline);
    await database.destroy();
    logger.info('Stopped');
  }
  return { port, dependencies, stop };
}

/** Stops the server on the first SIGINT or SIGTERM. */
export function stopOnSignal(server: RunningServer): void {
  void Promise.race([once(process, 'SIGINT'), once(process, 'SIGTERM')]).then(server.stop);
}
