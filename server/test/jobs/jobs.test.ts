import { beforeEach, expect, test } from 'vitest';
import { jobs } from '../../src/jobs/jobs.js';
import { startJobs } from '../../src/jobs/scheduler.js';
import { TEST_NOW } from '../support/factories.js';
import { createTestApp } from '../support/test-app.js';

const { dependencies, database, factories, setNow } = await createTestApp();

beforeEach(() => setNow(TEST_NOW));

async function runJobsInNextYear(): Promise<void> {
  setNow('2028-02-10T12:00:00Z');
  const stopJobs = startJobs(jobs, dependencies);
  await stopJobs();
}

test('the jobs archive an ended exhibition', async () => {
  await factories.createExhibition();

  await runJobsInNextYear();

  expect(await database.selectFrom('exhibitions').select('status').execute()).toEqual([
    { status: 'archived' },
  ]);
});

test('the jobs remove an unreferenced image', async () => {
  await factories.createImage({ createdAt: TEST_NOW });

  await runJobsInNextYear();

  expect(await database.selectFrom('images').selectAll().execute()).toEqual([]);
});

test('the jobs delete an idle session', async () => {
  await factories.createUser();

  await runJobsInNextYear();

  expect(await database.selectFrom('sessions').selectAll().execute()).toEqual([]);
});
