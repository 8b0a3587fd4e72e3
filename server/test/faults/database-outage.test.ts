import { sql } from 'kysely';
import { afterEach, expect, test } from 'vitest';
import { createTestApp } from '../support/test-app.js';
import { startDatabaseProxy } from './tcp-servers.js';

const direct = await createTestApp();
const proxy = await startDatabaseProxy(direct.config.databaseUrl);
const { request } = await createTestApp({ config: { databaseUrl: proxy.databaseUrl } });

afterEach(() => proxy.start());

/** Sends requests whose queries wait for a table lock, then calls `interrupt`. Returns the statuses. */
function interruptQueries(interrupt: (processIds: number[]) => unknown): Promise<number[]> {
  const requestCount = 5;
  async function findWaitingProcessIds(): Promise<number[]> {
    const { rows } = await sql<{ pid: number }>`select pid from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`.execute(direct.database);
    return rows.map(({ pid }) => pid);
  }

  return direct.database.transaction().execute(async (transaction) => {
    await sql`lock table fairs`.execute(transaction);
    const statuses = Array.from(
      { length: requestCount },
      async () => (await request.get('/fairs')).status,
    );
    await expect.poll(findWaitingProcessIds, { timeout: 30_000 }).toHaveLength(requestCount);
    await interrupt(await findWaitingProcessIds());
    return Promise.all(statuses);
  });
}

test('queries in progress get a 503 when PostgreSQL shuts down', async () => {
  const statuses = await interruptQueries((processIds) =>
    sql`select pg_terminate_backend(unnest(${processIds}::integer[]))`.execute(direct.database),
  );

  expect(new Set(statuses)).toEqual(new Set([503]));
});

test('queries in progress get a 503 when their connections drop', async () => {
  expect(new Set(await interruptQueries(proxy.stop))).toEqual(new Set([503]));
});

test('/health is a 503 with Retry-After while the database is down', async () => {
  proxy.stop();

  const response = await request.get('/health');

  expect(response.body).toMatchObject({ status: 503, code: 'database_unavailable' });
  expect(response.get('Retry-After')).toBe('1');
});

test('a write in a transaction is a 503 while the database is down', async () => {
  proxy.stop();

  expect((await request.post('/auth/verify').send({ token: 'a'.repeat(43) })).status).toBe(503);
});

test('requests succeed again once the database is back', async () => {
  proxy.stop();
  await request.get('/venues?bbox=-180,-85,180,85').expect(503);
  proxy.start();

  await expect
    .poll(async () => (await request.get('/venues?bbox=-180,-85,180,85')).status, {
      timeout: 30_000,
    })
    .toBe(200);
});
