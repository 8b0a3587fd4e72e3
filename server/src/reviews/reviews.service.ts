import type { Database } from '../database/connection.js';
import { createNotFoundError, HttpError } from '../http/problem.js';
import { runWithUserLock } from '../users/user-lock.js';
import { findListedExhibitionRows, selectVisit } from '../visits/visits.repository.js';
import { findReviewPage } from './public-reviews.repository.js';
import { insertReport, lockReview } from './review-reports.repository.js';
import {
  deleteReviewRow,
  findReview,
  hideVisitReview,
  lockExhibition,
  upsertReview,
} from './reviews.repository.js';
import type { ReviewInput } from './reviews.schemas.js';

async function getListedExhibition(database: Database, exhibitionId: string) {
  const [exhibition] = await findListedExhibitionRows(database, { exhibitionId });
  if (!exhibition) throw createNotFoundError('exhibition', exhibitionId);
  return exhibition;
}

export function saveReview(
  database: Database,
  userId: string,
  exhibitionId: string,
  input: ReviewInput,
  now: Date,
) {
  return runWithUserLock(database, userId, async (transaction) => {
    await lockExhibition(transaction, exhibitionId);
    await getListedExhibition(transaction, exhibitionId);
    const visit = await selectVisit(transaction, userId, exhibitionId).executeTakeFirst();
    if (!visit) {
      throw new HttpError(
        403,
        'visit_required',
        `The caller has no visit to exhibition ${exhibitionId}`,
      );
    }
    return upsertReview(transaction, visit, input, now);
  });
}

export function deleteReview(database: Database, userId: string, exhibitionId: string) {
  return database.transaction().execute(async (transaction) => {
    await lockExhibition(transaction, exhibitionId);
    await deleteReviewRow(transaction, userId, exhibitionId);
  });
}

/** Resolves to false when the review does not exist. */
export function hideReview(database: Database, reviewId: string, now: Date): Promise<boolean> {
  return database.transaction().execute(async (transaction) => {
    const review = await findReview(transaction, reviewId);
    if (!review) return false;
    await lockExhibition(transaction, review.exhibitionId);
    await hideVisitReview(transaction, review.visitId, now);
    return true;
  });
}

export async function listReviews(
  database: Database,
  userId: string | undefined,
  exhibitionId: string,
  cursor?: string,
) {
  const { timeZone } = await getListedExhibition(database, exhibitionId);
  return findReviewPage(database, { exhibitionId, userId: userId ?? null, timeZone }, cursor);
}

export function reportReview(
  database: Database,
  userId: string,
  reviewId: string,
  now: Date,
): Promise<void> {
  return runWithUserLock(database, userId, async (transaction) => {
    const review = await lockReview(transaction, reviewId);
    if (!review) throw createNotFoundError('review', reviewId);
    if (review.userId === userId) {
      throw new HttpError(403, 'own_review', `review ${reviewId} is the caller's own`);
    }
    await insertReport(transaction, { reviewId, userId, createdAt: now });
  });
}
