import { type Insertable, sql } from 'kysely';
import type { Database } from '../database/connection.js';
import {
  buildCursor,
  FIRST_CURSOR,
  isPastCursor,
  PAGE_SIZE,
  splitPage,
} from '../database/pagination.js';
import { type Bind, type Operand, prepareQuery } from '../database/prepared-query.js';
import type { Tables } from '../database/tables/index.js';
import { selectExhibitionSummaries } from '../exhibitions/exhibitions.repository.js';
import { isPeriodCurrent } from '../listings/current.js';
import { getPeriod } from '../venues/local-time.js';

const isListed = sql<boolean>`(exhibitions.deleted_at is null and exhibitions.status <> 'draft')`;

/** The cover of a draft may be a work that has never been public. */
const NO_COVER_IMAGE = { coverImageUrl: null, coverImageAspectRatio: null, coverImageColor: null };

/** Selects the exhibitions that the public can see, joined to `venues`. */
function selectListedExhibition(database: Database, exhibitionId: Operand<string>) {
  return database
    .selectFrom('exhibitions')
    .innerJoin('venues', 'venues.id', 'exhibitions.venueId')
    .where('exhibitions.id', '=', exhibitionId)
    .where(isListed);
}

export const findListedExhibitionRows = prepareQuery(
  (database, bind: Bind<{ exhibitionId: string }>) =>
    selectListedExhibition(database, bind('exhibitionId')).select('venues.timeZone'),
);

/** Returns what a visit is checked against. `fairLat` and `fairLng` are set for a booth. */
export function findVisitTarget(database: Database, exhibitionId: string) {
  return selectListedExhibition(database, exhibitionId)
    .leftJoin('fairs', 'fairs.id', 'venues.parentFairId')
    .leftJoin('venues as fairVenues', 'fairVenues.id', 'fairs.venueId')
    .select([
      'exhibitions.startDate',
      'exhibitions.endDate',
      'venues.timeZone',
      'venues.lat',
      'venues.lng',
      'fairVenues.lat as fairLat',
      'fairVenues.lng as fairLng',
    ])
    .executeTakeFirst();
}

export function selectVisit(database: Database, userId: string, exhibitionId: string) {
  return database
    .selectFrom('visits')
    .selectAll()
    .where('userId', '=', userId)
    .where('exhibitionId', '=', exhibitionId);
}

/** Resolves to undefined when the user already has a visit to the exhibition. */
export function insertVisit(database: Database, visit: Insertable<Tables['visits']>) {
  return database
    .insertInto('visits')
    .values(visit)
    .onConflict((conflict) => conflict.columns(['userId', 'exhibitionId']).doNothing())
    .returningAll()
    .executeTakeFirst();
}

function selectUserVisits(database: Database, userId: string) {
  return database
    .selectFrom('visits')
    .innerJoin('exhibitions', 'exhibitions.id', 'visits.exhibitionId')
    .innerJoin('venues', 'venues.id', 'exhibitions.venueId')
    .where('visits.userId', '=', userId);
}

export function countVisits(database: Database, userId: string) {
  return selectUserVisits(database, userId)
    .select([
      sql<number>`count(*)`.as('visitCount'),
      sql<number>`count(distinct (venues.country_code, lower(venues.city)))`.as('cityCount'),
    ])
    .executeTakeFirstOrThrow();
}

export async function findVisitPage(database: Database, userId: string, cursor = FIRST_CURSOR) {
  const { rows, nextCursor } = splitPage(
    await selectExhibitionSummaries(database)
      .innerJoin('visits', 'visits.exhibitionId', 'exhibitions.id')
      .leftJoin('reviews', 'reviews.visitId', 'visits.id')
      .select([
        'visits.arrivedAt',
        'venues.city',
        'reviews.thumb',
        'reviews.text',
        isListed.as('isListed'),
        buildCursor('visits.arrivedAt', 'visits.id').as('cursor'),
      ])
      .where('visits.userId', '=', userId)
      .where(isPastCursor('visits.arrivedAt', 'visits.id', cursor))
      .orderBy('visits.arrivedAt', 'desc')
      .orderBy('visits.id', 'desc')
      .limit(PAGE_SIZE + 1)
      .execute(),
  );
  const visits = rows.map(({ arrivedAt, thumb, text, ...exhibition }) => ({
    arrivedAt,
    exhibition: exhibition.isListed ? exhibition : { ...exhibition, ...NO_COVER_IMAGE },
    review: thumb === null || text === null ? null : { thumb, text },
  }));
  return { visits, nextCursor };
}

/** `venueIds` are those of the pins that have a visited exhibition that is still current. */
export async function findVisitedIds(database: Database, userId: string, now: Date) {
  const rows = await selectUserVisits(database, userId)
    .leftJoin('fairs', 'fairs.id', 'venues.parentFairId')
    .select(({ fn }) => [
      'visits.exhibitionId',
      'exhibitions.startDate',
      'exhibitions.endDate',
      'venues.timeZone',
      isListed.as('isListed'),
      fn.coalesce('fairs.venueId', 'venues.id').as('pinVenueId'),
    ])
    .execute();
  const currentRows = rows.filter(
    (row) => row.isListed && isPeriodCurrent(getPeriod(row, row.timeZone), now.toISOString()),
  );
  return {
    exhibitionIds: rows.map((row) => row.exhibitionId),
    venueIds: [...new Set(currentRows.map((row) => row.pinVenueId))],
  };
}
