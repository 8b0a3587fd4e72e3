import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import { DAY_MS, HOUR_MS } from '../durations.js';
import { generateToken, hashToken } from './tokens.js';

const SESSION_IDLE_TIMEOUT_MS = 90 * DAY_MS;

export interface SessionUser {
  id: string;
  email: string;
  sessionId: string;
  editorVenueIds: string[];
}

const getIdleCutoff = (now: Date) => new Date(now.getTime() - SESSION_IDLE_TIMEOUT_MS);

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
    .where('lastUsedAt', '>', getIdleCutoff(now))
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

export async function deleteSession(database: Database, sessionId: string): Promise<void> {
  await database.deleteFrom('sessions').where('id', '=', sessionId).execute();
}

export async function deleteUserSessions(
  database: Database,
  userId: string,
  keptSessionId?: string,
): Promise<void> {
  await database
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', keptSessionId ?? null)
    .execute();
}

export async function deleteIdleSessions(database: Database, now: Date): Promise<void> {
  await database.deleteFrom('sessions').where('lastUsedAt', '<=', getIdleCutoff(now)).execute();
}
