import type { Job } from '../jobs/scheduler.js';
import { deleteExpiredChallenges } from '../mfa/challenges.repository.js';
import { deleteIdleSessions } from '../sessions/sessions.repository.js';
import { deleteExpiredLinks } from './links.repository.js';

/** Expired rows grant nothing, but they hold addresses and numbers that were never confirmed. */
export const credentialCleanupJob: Job = {
  name: 'credential-cleanup',
  intervalMs: 3_600_000,
  async run({ database, getNow }) {
    await deleteExpiredLinks(database, getNow());
    await deleteExpiredChallenges(database, getNow());
    await deleteIdleSessions(database, getNow());
  },
};
