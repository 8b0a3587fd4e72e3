import type { Database } from '../database/connection.js';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../http/problem.js';
import { deleteUserSessions, type SessionUser } from '../sessions/sessions.repository.js';
import {
  deleteMfaRecords,
  findPhoneNumber,
  isReauthenticated,
  savePhoneNumber,
} from './mfa.repository.js';

/** Throws a 403 when two-factor is on and this session has not just entered a code. */
export async function assertReauthenticated({ database, getNow }: Dependencies, user: SessionUser) {
  if (!(await findPhoneNumber(database, user.id))) return;
  if (await isReauthenticated(database, user.sessionId, getNow())) return;
  throw new HttpError(
    403,
    'code_required',
    'Two-factor is on: call POST /auth/mfa/challenge and POST /auth/mfa/reauthenticate first',
  );
}

/** Turns two-factor on or changes its number, and ends the user's other sessions. */
export async function enableMfa(database: Database, user: SessionUser, phoneNumber: string) {
  await database.transaction().execute(async (transaction) => {
    await deleteMfaRecords(transaction, user.id);
    await savePhoneNumber(transaction, user.id, phoneNumber);
    await deleteUserSessions(transaction, user.id, user.sessionId);
  });
}

export async function disableMfa(database: Database, userId: string): Promise<void> {
  await database.transaction().execute((transaction) => deleteMfaRecords(transaction, userId));
}

/** Turns two-factor off and ends all sessions, since the lost phone may hold one. */
export async function resetMfa(database: Database, userId: string): Promise<void> {
  await database.transaction().execute(async (transaction) => {
    await deleteMfaRecords(transaction, userId);
    await deleteUserSessions(transaction, userId);
  });
}
