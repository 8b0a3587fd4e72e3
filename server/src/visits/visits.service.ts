import type { Database } from '../database/connection.js';
import { createNotFoundError } from '../http/problem.js';
import { findOwnReview } from '../reviews/reviews.repository.js';
import { runWithUserLock } from '../users/user-lock.js';
import { checkArrival } from './visit-checks.js';
import { findVisitTarget, insertVisit, selectVisit } from './visits.repository.js';
import type { VisitInput } from './visits.schemas.js';

/** A repeat returns the first visit unchecked, so a retry succeeds whenever the original did. */
export function recordVisit(database: Database, userId: string, input: VisitInput, now: Date) {
  return runWithUserLock(database, userId, async (transaction) => {
    const visitQuery = selectVisit(transaction, userId, input.exhibitionId);
    const existingVisit = await visitQuery.executeTakeFirst();
    if (existingVisit) return { visit: existingVisit, isNew: false };

    const target = await findVisitTarget(transaction, input.exhibitionId);
    if (!target) throw createNotFoundError('exhibition', input.exhibitionId);
    const arrival = { ...input, arrivedAt: new Date(input.arrivedAt ?? now) };
    checkArrival(arrival, target, now);

    const newVisit = await insertVisit(transaction, { ...arrival, userId });
    // Without a new row, a concurrent request has just inserted the visit.
    return { visit: newVisit ?? (await visitQuery.executeTakeFirstOrThrow()), isNew: !!newVisit };
  });
}

/** A guest, whose `userId` is undefined, has neither. */
export async function findOwnVisitAndReview(
  database: Database,
  userId: string | undefined,
  exhibitionId: string,
) {
  if (userId === undefined) return { visit: null, review: null };
  const [visit = null, review = null] = await Promise.all([
    selectVisit(database, userId, exhibitionId).executeTakeFirst(),
    findOwnReview(database, userId, exhibitionId),
  ]);
  return { visit, review };
}
