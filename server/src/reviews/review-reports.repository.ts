import type { Database } from '../database/connection.js';

/** The lock keeps the review from being deleted before the transaction ends. */
export function lockReview(transaction: Database, reviewId: string) {
  return transaction
    .selectFrom('reviews')
    .select('userId')
    .where('id', '=', reviewId)
    .forKeyShare()
    .executeTakeFirst();
}

export async function insertReport(
  database: Database,
  report: { reviewId: string; userId: string; createdAt: Date },
): Promise<void> {
  await database
    .insertInto('reviewReports')
    .values(report)
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Returns the reported reviews that are still visible, most reported first. */
export function findReportedReviews(database: Database) {
  return database
    .selectFrom('reviewReports')
    .innerJoin('reviews', 'reviews.id', 'reviewReports.reviewId')
    .innerJoin('exhibitions', 'exhibitions.id', 'reviews.exhibitionId')
    .select(({ fn }) => [
      'reviews.id',
      'reviews.thumb',
      'reviews.text',
      'exhibitions.title',
      fn.countAll<number>().as('reportCount'),
      fn.max('reviewReports.createdAt').as('lastReportedAt'),
    ])
    .where('reviews.hiddenAt', 'is', null)
    .groupBy(['reviews.id', 'exhibitions.id'])
    .orderBy('reportCount', 'desc')
    .orderBy('lastReportedAt', 'desc')
    .execute();
}
