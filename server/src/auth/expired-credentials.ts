import type { Dependencies } from '../dependencies.js';
import { deleteExpiredChallenges } from '../mfa/challenges.repository.js';
import { deleteIdleSessions } from '../sessions/sessions.repository.js';
import { deleteExpiredLinks } from './links.repository.js';

/** Expired rows grant nothing, but they hold addresses and numbers that were never confirmed. */
export async function deleteExpiredCredentials({ database, getNow }: Dependencies): Promise<void> {
  await deleteExpiredLinks(database, getNow());
  await deleteExpiredChallenges(database, getNow());
  await deleteIdleSessions(database, getNow());
}
