import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import type { AddressInfo } from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import supertest from 'supertest';
import { inject } from 'vitest';
import { createApp } from '../../src/app.js';
import { type Config, loadConfig } from '../../src/config.js';
import { createDependencies } from '../../src/dependencies.js';
import { defaultRateLimits, type RateLimits } from '../../src/http/rate-limits.js';
import { createLogger } from '../../src/logger.js';
import { addCleanup } from './cleanup.js';
import { createDatabase, getDatabaseUrl } from './databases.js';
import { testEnvironment } from './environment.js';
import { createFactories, TEST_NOW } from './factories.js';

interface TestAppOptions {
  /** Pass another test app's `databaseUrl` to act as a second process on its database. */
  config?: Partial<Config>;
  rateLimits?: Partial<RateLimits>;
}

export async function createTemporaryDirectory(): Promise<string> {
  const directory = await mkdtemp(path.join(tmpdir(), 'vernimap-test-'));
  addCleanup(() => rm(directory, { recursive: true, force: true }));
  return directory;
}

/** Returns the URL of a new migrated database, which is dropped after the test run. */
export async function createTestDatabase(): Promise<string> {
  const templateName = inject('templateDatabaseName');
  return getDatabaseUrl(await createDatabase(templateName, templateName));
}

/** Returns the URL of a new database without tables, which is dropped after the test run. */
export async function createEmptyTestDatabase(): Promise<string> {
  return getDatabaseUrl(await createDatabase(inject('templateDatabaseName')));
}

/** Serves the real app on a loopback port, with its own database, directories, clock and log. */
export async function createTestApp(options: TestAppOptions = {}) {
  const config: Config = {
    ...loadConfig(testEnvironment),
    databaseUrl: options.config?.databaseUrl ?? (await createTestDatabase()),
    mediaDirectory: await createTemporaryDirectory(),
    tilesDirectory: await createTemporaryDirectory(),
    ...options.config,
  };
  let now = TEST_NOW;
  const logLines: string[] = [];
  const dependencies = createDependencies(config, {
    getNow: () => now,
    logger: createLogger('info', { write: (line) => logLines.push(line) }),
    rateLimits: { ...defaultRateLimits, ...options.rateLimits },
  });
  const server = createApp(dependencies).listen(0, '127.0.0.1');
  await once(server, 'listening');
  addCleanup(async () => {
    server.close().closeAllConnections();
    await dependencies.database.destroy();
  });
  const url = `http://127.0.0.1:${(server.address() as AddressInfo).port}`;

  return {
    ...dependencies,
    dependencies,
    url,
    request: supertest(url),
    logLines,
    setNow: (instant: Date | string) => {
      now = new Date(instant);
    },
    factories: createFactories(dependencies),
  };
}

export type TestApp = Awaited<ReturnType<typeof createTestApp>>;
