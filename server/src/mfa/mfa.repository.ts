import type { Database } from '../database/connection.js';
import { MINUTE_MS } from '../durations.js';

const REAUTHENTICATION_LIFETIME_MS = 5 * MINUTE_MS;

export async function findPhoneNumber(database: Database, userId: string) {
  const phone = await database
    .selectFrom('mfaPhones')
    .select('phoneNumber')
    .where('userId', '=', userId)
    .executeTakeFirst();
  return phone?.phoneNumber;
}

export async function savePhoneNumber(database: Database, userId: string, phoneNumber: string) {
  await database
    .insertInto('mfaPhones')
    .values({ userId, phoneNumber })
    .onConflict((conflict) => conflict.column('userId').doUpdateSet({ phoneNumber }))
    .execute();
}

/** Deletes the user's number and everything that was obtained with it. Call it in a transaction. */
export async function deleteMfaRecords(transaction: Database, userId: string): Promise<void> {
  const sessionIds = transaction.selectFrom('sessions').select('id').where('userId', '=', userId);
  await transaction.deleteFrom('mfaPhones').where('userId', '=', userId).execute();
  await transaction.deleteFrom('mfaChallenges').where('userId', '=', userId).execute();
  await transaction.deleteFrom('reauthentications').where('sessionId', 'in', sessionIds).execute();
}

export async function saveReauthentication(database: Database, sessionId: string, now: Date) {
  const expiresAt = new Date(now.getTime() + REAUTHENTICATION_LIFETIME_MS);
  await database
    .insertInto('reauthentications')
    .values({ sessionId, expiresAt })
    .onConflict((conflict) => conflict.column('sessionId').doUpdateSet({ expiresAt }))
    .execute();
}

export async function isReauthenticated(database: Database, sessionId: string, now: Date) {
  const reauthentication = await database
    .selectFrom('reauthentications')
    .select('sessionId')
    .where('sessionId', '=', sessionId)
    .where('expiresAt', '>', now)
    .executeTakeFirst();
  return reauthentication !== undefined;
}
