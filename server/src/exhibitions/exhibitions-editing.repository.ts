import type { Insertable, Updateable } from 'kysely';
import type { Database } from '../database/connection.js';
import type { Tables } from '../database/tables/index.js';
import { buildVenueDate } from '../venues/venues.repository.js';

/** Changes nothing if an exhibition with that `id` exists. */
export async function insertExhibition(
  database: Database,
  exhibition: Insertable<Tables['exhibitions']>,
): Promise<void> {
  await database
    .insertInto('exhibitions')
    .values(exhibition)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function updateExhibitionRow(
  database: Database,
  id: string,
  changes: Updateable<Tables['exhibitions']>,
): Promise<void> {
  await database.updateTable('exhibitions').set(changes).where('id', '=', id).execute();
}

/** Removes walls and works and hides reviews. The rows stay, for visits and those reviews. */
export async function deleteExhibitionRows(database: Database, ids: string[], now: Date) {
  if (ids.length === 0) return;
  await database
    .updateTable('exhibitions')
    .set({ deletedAt: now, coverImageName: null })
    .where('id', 'in', ids)
    .execute();
  await database.deleteFrom('walls').where('exhibitionId', 'in', ids).execute();
  await database
    .updateTable('reviews')
    .set({ hiddenAt: now })
    .where('exhibitionId', 'in', ids)
    .where('hiddenAt', 'is', null)
    .execute();
}

/**
 * Archives published exhibitions whose endDate is over at their venue, and returns how many.
 * It skips locked rows, which another process is archiving or an editor is saving.
 */
export async function archiveEndedExhibitions(database: Database, now: Date): Promise<number> {
  const endedIds = database
    .selectFrom('exhibitions')
    .innerJoin('venues', 'venues.id', 'exhibitions.venueId')
    .select('exhibitions.id')
    .where('status', '=', 'published')
    .where('exhibitions.deletedAt', 'is', null)
    .where('endDate', '<', buildVenueDate(now))
    .forNoKeyUpdate('exhibitions')
    .skipLocked();
  const { numUpdatedRows } = await database
    .updateTable('exhibitions')
    .set({ status: 'archived' })
    .where('id', 'in', endedIds)
    .executeTakeFirstOrThrow();
  return Number(numUpdatedRows);
}
