import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../http/problem.js';
import type { ChallengeService } from '../mfa/challenges.service.js';
import { findPhoneNumber } from '../mfa/mfa.repository.js';
import { createSession } from '../sessions/sessions.repository.js';
import { getUser, upsertUser } from '../users/users.repository.js';
import { claimLink, releaseLink } from './links.repository.js';

export async function startSession({ database, getNow }: Dependencies, userId: string) {
  return {
    sessionToken: await createSession(database, userId, getNow()),
    user: await getUser(database, userId),
  };
}

/** Exchanges a link's token for a session or, when two-factor is on, for a challenge. */
export async function verifyLink(
  dependencies: Dependencies,
  challenges: ChallengeService,
  { token, clientAddress }: { token: string; clientAddress: string },
) {
  const { database, getNow } = dependencies;
  const email = await claimLink(database, token, getNow());
  if (!email) throw new HttpError(410, 'link_expired', 'token is expired, used or unknown');

  try {
    const userId = await upsertUser(database, email);
    const phoneNumber = await findPhoneNumber(database, userId);
    return phoneNumber
      ? await challenges.start({ userId, phoneNumber, purpose: 'sign_in' }, clientAddress)
      : await startSession(dependencies, userId);
  } catch (error) {
    // The caller has received nothing, for example because the SMS failed, and can retry.
    await releaseLink(database, token);
    throw error;
  }
}
