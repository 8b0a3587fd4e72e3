import type { Database } from '../database/connection.js';
import { findFair } from '../fairs/fairs.repository.js';
import { createNotFoundError } from '../http/problem.js';
import { getVenue } from '../venues/venues.service.js';
import { findOwnVisitAndReview } from '../visits/visits.service.js';
import { findWalls } from '../works/works.repository.js';
import { findExhibitionRecord } from './exhibitions.repository.js';
import type { Exhibition } from './exhibitions.schemas.js';

/** Returns an exhibition of any status with `userId`'s visit and review, or throws a 404. */
export async function getExhibition(
  database: Database,
  id: string,
  now: Date,
  userId?: string,
): Promise<Exhibition> {
  const record = await findExhibitionRecord(database, id, now);
  if (!record) throw createNotFoundError('exhibition', id);
  const [venue, fair, walls, visitAndReview] = await Promise.all([
    getVenue(database, record.venueId, now),
    record.fairId === null ? undefined : findFair(database, record.fairId),
    findWalls(database, id),
    findOwnVisitAndReview(database, userId, id),
  ]);
  return { ...record, venue, fair: fair ?? null, walls, ...visitAndReview };
}
