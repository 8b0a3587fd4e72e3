import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import { generateToken, hashToken } from './tokens.js';

const HOUR_MS = 3_600_000;
const SESSION_IDLE_TIMEOUT_MS = 90 * 24 * HOUR_MS;

export interface SessionUser {
  id: string;
  email: string;
  sessionId: string;
  editorVenueIds: string[];
}

/** Returns the bearer token. Only its hash is stored. */
export async function createSession(
  database: Database,
  userId: string,
  now: Date,
): Promise<string> {
  const token = generateToken();
  await database
    .insertInto('sessions')
    .values({ userId, tokenHash: hashToken(token), lastUsedAt: now })
    .execute();
  return token;
}

/** Returns the user of an unexpired session, and extends that session. */
export async function resumeSession(
  database: Database,
  token: string,
  now: Date,
): Promise<SessionUser | undefined> {
  const session = await database
    .selectFrom('sessions')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select([
      'users.id',
      'users.email',
      'sessions.id as sessionId',
      'sessions.lastUsedAt',
      sql<string[]>`array(select venue_id from venue_editors where user_id = users.id)`.as(
        'editorVenueIds',
      ),
    ])
    .where('tokenHash', '=', hashToken(token))
    .where('lastUsedAt', '>', new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS))
    .executeTakeFirst();
  if (!session) return undefined;

  const { lastUsedAt, ...user } = session;
  // Updating at most hourly keeps reads free of writes.
  if (now.getTime() - lastUsedAt.getTime() > HOUR_MS) {
    await database
      .updateTable('sessions')
      .set({ lastUsedAt: now })
      .where('id', '=', user.sessionId)
      .execute();
  }
  return user;
}
