import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { startJobs } from '../../src/jobs/scheduler.js';
import { createTestApp } from '../support/test-app.js';

const INTERVAL_MS = 1000;

const { dependencies } = await createTestApp();

function startJob(run: () => Promise<unknown>) {
  return startJobs([{ name: 'test-job', intervalMs: INTERVAL_MS, run }], dependencies);
}

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

test('runs a job at the start and at each interval until it is stopped', async () => {
  const run = vi.fn().mockResolvedValue(undefined);
  const stopJobs = startJob(run);

  await vi.advanceTimersByTimeAsync(2 * INTERVAL_MS);
  await stopJobs();
  await vi.advanceTimersByTimeAsync(2 * INTERVAL_MS);

  expect(run).toHaveBeenCalledTimes(3);
});

test('runs a job again after it has failed', async () => {
  const run = vi.fn().mockRejectedValue(new Error('job failure'));
  startJob(run);

  await vi.advanceTimersByTimeAsync(INTERVAL_MS);

  expect(run).toHaveBeenCalledTimes(2);
});

test('does not start a job while its previous run is in progress', async () => {
  const run = vi.fn().mockReturnValue(Promise.withResolvers().promise);
  startJob(run);

  await vi.advanceTimersByTimeAsync(2 * INTERVAL_MS);

  expect(run).toHaveBeenCalledTimes(1);
});

test('stopping waits for the run in progress', async () => {
  const stopJobs = startJob(() => Promise.withResolvers().promise);
  const onStopped = vi.fn();

  void stopJobs().then(onStopped);
  await vi.advanceTimersByTimeAsync(INTERVAL_MS);

  expect(onStopped).not.toHaveBeenCalled();
});
