import type { Database } from '../database/connection.js';
import { HOUR_MS } from '../durations.js';
import { generateToken, hashToken } from '../sessions/tokens.js';

const LINK_LIFETIME_MS = HOUR_MS;

/** Returns the link's token. Only its hash is stored. */
export async function createLink(database: Database, email: string, now: Date): Promise<string> {
  const token = generateToken();
  const expiresAt = new Date(now.getTime() + LINK_LIFETIME_MS);
  await database
    .insertInto('signInLinks')
    .values({ tokenHash: hashToken(token), email, expiresAt })
    .execute();
  return token;
}

export async function isLinkUsable(database: Database, token: string, now: Date): Promise<boolean> {
  const link = await database
    .selectFrom('signInLinks')
    .select(['isUsed', 'expiresAt'])
    .where('tokenHash', '=', hashToken(token))
    .executeTakeFirst();
  return link !== undefined && !link.isUsed && link.expiresAt > now;
}

/** Marks a usable link as used and returns its address. Of concurrent calls, one succeeds. */
export async function claimLink(
  database: Database,
  token: string,
  now: Date,
): Promise<string | undefined> {
  const link = await database
    .updateTable('signInLinks')
    .set({ isUsed: true })
    .where('tokenHash', '=', hashToken(token))
    .where('isUsed', '=', false)
    .where('expiresAt', '>', now)
    .returning('email')
    .executeTakeFirst();
  return link?.email;
}

export async function releaseLink(database: Database, token: string): Promise<void> {
  await database
    .updateTable('signInLinks')
    .set({ isUsed: false })
    .where('tokenHash', '=', hashToken(token))
    .execute();
}

export async function deleteExpiredLinks(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('signInLinks').where('expiresAt', '<=', now).execute();
}
