import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { createTestApp } from '../support/test-app.js';
import { startDatabaseProxy } from './tcp-servers.js';

const direct = await createTestApp();
const proxy = await startDatabaseProxy(direct.config.databaseUrl);
const { request, pool } = await createTestApp({
  config: { databaseUrl: proxy.databaseUrl, queryTimeoutMs: 300 },
});

async function waitUntilAvailable(): Promise<void> {
  await expect
    .poll(async () => (await request.get('/fairs')).status, { timeout: 30_000 })
    .toBe(200);
}

test('a query that waits for a lock past the timeout gets a 503', async () => {
  const response = await direct.database.transaction().execute(async (transaction) => {
    await sql`lock table fairs`.execute(transaction);
    return request.get('/fairs');
  });

  expect(response.body).toMatchObject({ status: 503, code: 'database_unavailable' });
});

test('a query to a frozen database gets a 503, and its connection is discarded', async () => {
  await waitUntilAvailable();
  proxy.freeze();

  const response = await request.get('/fairs');

  expect(response.body).toMatchObject({ status: 503, code: 'database_unavailable' });
  expect(pool.totalCount).toBe(0);
});

test('a transaction on a frozen database gets a 503', async () => {
  await waitUntilAvailable();
  proxy.freeze();

  expect((await request.post('/auth/verify').send({ token: 'a'.repeat(43) })).status).toBe(503);
});
