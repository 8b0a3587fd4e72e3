import type { Dependencies } from '../dependencies.js';

export interface Job {
  name: string;
  intervalMs: number;
  /** Every server process runs every job, so it must be safe to run concurrently. */
  run: (dependencies: Dependencies) => Promise<unknown>;
}

/** Runs each job now and then at its interval. The returned function stops them. */
export function startJobs(jobs: Job[], dependencies: Dependencies): () => Promise<void> {
  const activeRuns = new Map<Job, Promise<unknown>>();

  function runJob(job: Job): void {
    if (activeRuns.has(job)) return;
    const run = job
      .run(dependencies)
      .catch((error: unknown) => dependencies.logger.error({ error, job: job.name }, 'Job failed'))
      .finally(() => activeRuns.delete(job));
    activeRuns.set(job, run);
  }

  jobs.forEach(runJob);
  const timers = jobs.map((job) => setInterval(runJob, job.intervalMs, job));
  return async () => {
    timers.forEach(clearInterval);
    await Promise.all(activeRuns.values());
  };
}
