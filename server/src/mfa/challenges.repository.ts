import type { Database } from '../database/connection.js';
import type { ChallengePurpose } from '../database/tables/auth.js';
import { HOUR_MS, MINUTE_MS } from '../durations.js';
import { generateToken, hashToken } from '../sessions/tokens.js';
import { CODE_LIFETIME_MINUTES, hashCode, MAX_CODE_ATTEMPTS } from './codes.js';

const CHALLENGE_LIFETIME_MS = HOUR_MS;

export interface Challenge {
  userId: string;
  purpose: ChallengePurpose;
  phoneNumber: string;
}

function buildCodeColumns(token: string, code: string, now: Date) {
  return {
    codeHash: hashCode(code, token),
    codeExpiresAt: new Date(now.getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS),
    attemptCount: 0,
  };
}

/** Returns the challenge's token. Only its hash is stored. */
export async function createChallenge(
  database: Database,
  challenge: Challenge,
  code: string,
  now: Date,
): Promise<string> {
  const token = generateToken();
  await database
    .insertInto('mfaChallenges')
    .values({
      ...challenge,
      ...buildCodeColumns(token, code, now),
      tokenHash: hashToken(token),
      expiresAt: new Date(now.getTime() + CHALLENGE_LIFETIME_MS),
    })
    .execute();
  return token;
}

export function findChallenge(
  database: Database,
  token: string,
  now: Date,
): Promise<Challenge | undefined> {
  return database
    .selectFrom('mfaChallenges')
    .select(['userId', 'purpose', 'phoneNumber'])
    .where('tokenHash', '=', hashToken(token))
    .where('expiresAt', '>', now)
    .executeTakeFirst();
}

export async function replaceCode(database: Database, token: string, code: string, now: Date) {
  await database
    .updateTable('mfaChallenges')
    .set(buildCodeColumns(token, code, now))
    .where('tokenHash', '=', hashToken(token))
    .execute();
}

/**
 * Counts one attempt and returns the code's hash, or undefined when the code is expired or out of
 * attempts. One statement does both, so concurrent guesses cannot exceed the limit.
 */
export async function claimCodeAttempt(database: Database, token: string, now: Date) {
  const challenge = await database
    .updateTable('mfaChallenges')
    .set((builder) => ({ attemptCount: builder('attemptCount', '+', 1) }))
    .where('tokenHash', '=', hashToken(token))
    .where('attemptCount', '<', MAX_CODE_ATTEMPTS)
    .where('codeExpiresAt', '>', now)
    .returning('codeHash')
    .executeTakeFirst();
  return challenge?.codeHash;
}

/** Returns false when another request has deleted the challenge first. */
export async function deleteChallenge(database: Database, token: string): Promise<boolean> {
  const { numDeletedRows } = await database
    .deleteFrom('mfaChallenges')
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirstOrThrow();
  return numDeletedRows > 0;
}

export async function deleteExpiredChallenges(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('mfaChallenges').where('expiresAt', '<=', now).execute();
}
