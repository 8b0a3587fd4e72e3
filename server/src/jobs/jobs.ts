import { credentialCleanupJob } from '../auth/credential-cleanup.job.js';
import { archiveEndedExhibitions } from '../exhibitions/exhibitions-editing.repository.js';
import { removeUnreferencedImages } from '../media/media.service.js';
import type { Job } from './scheduler.js';

const MINUTE_MS = 60_000;

export const jobs: Job[] = [
  {
    name: 'archive-exhibitions',
    // Every UTC offset is a multiple of 15 minutes.
    intervalMs: 15 * MINUTE_MS,
    run: ({ database, getNow }) => archiveEndedExhibitions(database, getNow()),
  },
  { name: 'remove-unreferenced-images', intervalMs: 60 * MINUTE_MS, run: removeUnreferencedImages },
  credentialCleanupJob,
];
