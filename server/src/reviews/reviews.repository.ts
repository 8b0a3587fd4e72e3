import { type Selectable, sql } from 'kysely';
import type { Database } from '../database/connection.js';
import { buildCursor, isPastCursor, PAGE_SIZE, splitPage } from '../database/pagination.js';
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

interface ReviewFilter {
  exhibitionId: string;
  /** The reader, whose own review and reported reviews are left out; undefined for a guest. */
  userId: string | undefined;
}

function selectPublicReviews(database: Database, { exhibitionId, userId }: ReviewFilter) {
  const reviews = database
    .selectFrom('reviews')
    .where('reviews.exhibitionId', '=', exhibitionId)
    .where('reviews.hiddenAt', 'is', null)
    .where('reviews.text', '<>', '');
  if (userId === undefined) return reviews;
  const reportedIds = database
    .selectFrom('reviewReports')
    .select('reviewId')
    .where('userId', '=', userId);
  return reviews.where('reviews.userId', '<>', userId).where('reviews.id', 'not in', reportedIds);
}

export function countPublicReviews(database: Database, filter: ReviewFilter) {
  return selectPublicReviews(database, filter)
    .select(sql<number>`count(*)`.as('reviewCount'))
    .executeTakeFirstOrThrow();
}

export async function findReviewPage(
  database: Database,
  filter: ReviewFilter,
  timeZone: string,
  cursor?: string,
) {
  const { rows, nextCursor } = splitPage(
    await selectPublicReviews(database, filter)
      .innerJoin('visits', 'visits.id', 'reviews.visitId')
      .select([
        'reviews.id',
        'reviews.thumb',
        'reviews.text',
        sql<string>`to_char(visits.arrived_at at time zone ${timeZone}, 'YYYY-MM')`.as(
          'visitMonth',
        ),
        buildCursor('reviews.createdAt', 'reviews.id').as('cursor'),
      ])
      .where(isPastCursor('reviews.createdAt', 'reviews.id', cursor))
      .orderBy('reviews.createdAt', 'desc')
      .orderBy('reviews.id', 'desc')
      .limit(PAGE_SIZE + 1)
      .execute(),
  );
  return { reviews: rows, nextCursor };
}
