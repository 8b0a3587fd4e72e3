import type { Database } from '../database/connection.js';
import { isVenueEditable } from '../editors/authorization.js';
import type { SessionUser } from '../sessions/sessions.repository.js';
import type { FairInput, FairPatch } from './fairs-editing.schemas.js';

/** Returns false, and changes nothing, if a fair with that `id` exists. */
export async function insertFair(database: Database, fair: FairInput): Promise<boolean> {
  const { numInsertedOrUpdatedRows } = await database
    .insertInto('fairs')
    .values(fair)
    .onConflict((conflict) => conflict.doNothing())
    .executeTakeFirstOrThrow();
  return numInsertedOrUpdatedRows === 1n;
}

export async function updateFairRow(database: Database, id: string, changes: FairPatch) {
  await database
    .updateTable('fairs')
    .set({ ...changes, id })
    .where('id', '=', id)
    .execute();
}

/** Foreign keys detach the exhibitions that took part. */
export async function deleteFairRow(database: Database, id: string): Promise<void> {
  await database.deleteFrom('fairs').where('id', '=', id).execute();
}

/** Returns the fair's booths and the other venues that have an exhibition in it. */
export function findParticipants(database: Database, user: SessionUser, fairId: string) {
  const exhibitorIds = database
    .selectFrom('exhibitions')
    .select('venueId')
    .where('fairId', '=', fairId)
    .where('deletedAt', 'is', null);
  const boothIds = database
    .selectFrom('venues')
    .select('id as venueId')
    .where('parentFairId', '=', fairId);
  return database
    .selectFrom('venues')
    .select(['id', 'parentFairId', isVenueEditable(user).as('isEditable')])
    .where('id', 'in', exhibitorIds.union(boothIds))
    .where('deletedAt', 'is', null)
    .execute();
}
