import { deleteExpiredCredentials } from '../auth/expired-credentials.js';
import { HOUR_MS, MINUTE_MS } from '../durations.js';
import { archiveEndedExhibitions } from '../exhibitions/exhibitions-editing.repository.js';
import { removeUnreferencedImages } from '../media/media.service.js';
import type { Job } from './scheduler.js';

export const jobs: Job[] = [
  {
    name: 'archive-exhibitions',
    // Every UTC offset is a multiple of 15 minutes.
    intervalMs: 15 * MINUTE_MS,
    run: ({ database, getNow }) => archiveEndedExhibitions(database, getNow()),
  },
  { name: 'remove-unreferenced-images', intervalMs: HOUR_MS, run: removeUnreferencedImages },
  { name: 'delete-expired-credentials', intervalMs: HOUR_MS, run: deleteExpiredCredentials },
];
