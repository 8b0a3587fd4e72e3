import { type Selectable, sql } from 'kysely';
import type { Database } from '../database/connection.js';
import type { Tables } from '../database/tables/index.js';
import type { ReviewInput } from './reviews.schemas.js';

// A trigger on `reviews` keeps the tallies on `exhibitions`, so nothing here writes them.

const isHidden = sql<boolean>`reviews.hidden_at is not null`.as('isHidden');

/**
 * Every write to `reviews` takes this lock first, as the deletion of an exhibition or a user does.
 * The trigger alone would take it after the review's, and the opposite orders would deadlock.
 */
export async function lockExhibition(transaction: Database, exhibitionId: string): Promise<void> {
  await transaction
    .selectFrom('exhibitions')
    .where('id', '=', exhibitionId)
    .forNoKeyUpdate()
    .execute();
}

export function findReview(database: Database, id: string) {
  return database.selectFrom('reviews').selectAll().where('id', '=', id).executeTakeFirst();
}

export function findOwnReview(database: Database, userId: string, exhibitionId: string) {
  return database
    .selectFrom('reviews')
    .selectAll()
    .select(isHidden)
    .where('userId', '=', userId)
    .where('exhibitionId', '=', exhibitionId)
    .executeTakeFirst();
}

/** A hidden review stays hidden, whether it is edited or deleted and written again. */
export function upsertReview(
  database: Database,
  { id: visitId, userId, exhibitionId, reviewHiddenAt: hiddenAt }: Selectable<Tables['visits']>,
  input: ReviewInput,
  now: Date,
) {
  return database
    .insertInto('reviews')
    .values({ ...input, visitId, userId, exhibitionId, hiddenAt, createdAt: now, updatedAt: now })
    .onConflict((conflict) => conflict.column('visitId').doUpdateSet({ ...input, updatedAt: now }))
    .returningAll()
    .returning(isHidden)
    .executeTakeFirstOrThrow();
}

/** Hides the visit's review and any that replaces it. */
export async function hideVisitReview(transaction: Database, visitId: string, now: Date) {
  await transaction
    .updateTable('visits')
    .set({ reviewHiddenAt: now })
    .where('id', '=', visitId)
    .execute();
  await transaction
    .updateTable('reviews')
    .set({ hiddenAt: now })
    .where('visitId', '=', visitId)
    .execute();
}

export async function deleteReviewRow(
  database: Database,
  userId: string,
  exhibitionId: string,
): Promise<void> {
  await database
    .deleteFrom('reviews')
    .where('userId', '=', userId)
    .where('exhibitionId', '=', exhibitionId)
    .execute();
}
