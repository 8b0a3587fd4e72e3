import { type InferResult, sql } from 'kysely';
import type { Database } from '../database/connection.js';
import { type Bind, isAnyOf, prepareQuery } from '../database/prepared-query.js';
import { getEndOfDay, getLocalDate, resolveWallClockTime } from '../venues/local-time.js';
import { buildImageUrl, imageAspectRatio } from '../works/image-columns.js';
import { type ExhibitionFilter, isExhibitionCurrent, isExhibitionListed } from './current.js';
import type { ExhibitionSummary } from './exhibition-summary.schemas.js';

const artistNames = sql<string>`coalesce(exhibitions.artist_names, exhibitions.work_artist_names)`;
const coverImageName = sql<string>`coalesce(exhibitions.cover_image_name, exhibitions.first_work_image_name)`;

/** Selects rows for `toExhibitionSummary`, joined to `venues`. Deleted exhibitions are included. */
export function selectExhibitionSummaries(database: Database) {
  return database
    .selectFrom('exhibitions')
    .innerJoin('venues', 'venues.id', 'exhibitions.venueId')
    .leftJoin('images', (join) => join.on('images.name', '=', coverImageName))
    .select([
      'exhibitions.id',
      'exhibitions.venueId',
      'exhibitions.fairId',
      'exhibitions.title',
      'exhibitions.startDate',
      'exhibitions.endDate',
      'exhibitions.status',
      'exhibitions.thumbsUp',
      'exhibitions.thumbsDown',
      'venues.name as venueName',
      'venues.timeZone',
      artistNames.as('artistNames'),
      buildImageUrl('images.name').as('coverImageUrl'),
      imageAspectRatio.as('coverImageAspectRatio'),
      'images.color as coverImageColor',
    ]);
}

type SummaryRow = InferResult<ReturnType<typeof selectExhibitionSummaries>>[number];

/** Reports an ended exhibition as archived whether or not the archiving job has run. */
export function toExhibitionSummary<Row extends SummaryRow>(
  row: Row,
  now: Date,
): Row & ExhibitionSummary {
  const hasEnded = row.endDate < getLocalDate(now, row.timeZone);
  return {
    ...row,
    status: row.status === 'published' && hasEnded ? 'archived' : row.status,
    startsAt: resolveWallClockTime(row.startDate, row.timeZone).instant,
    endsAt: getEndOfDay(row.endDate, row.timeZone),
  };
}

const findExhibitionRows = prepareQuery((database, bind: Bind<{ id: string }>) =>
  selectExhibitionSummaries(database)
    .select([
      'exhibitions.text',
      'exhibitions.artistNames as customArtistNames',
      buildImageUrl('exhibitions.coverImageName').as('customCoverImageUrl'),
    ])
    .where('exhibitions.id', '=', bind('id'))
    .where('exhibitions.deletedAt', 'is', null),
);

export async function findExhibitionRecord(database: Database, id: string, now: Date) {
  const [row] = await findExhibitionRows(database, { id });
  return row && toExhibitionSummary(row, now);
}

const findVenueExhibitionRows = prepareQuery(
  (database, bind: Bind<{ venueIds: string[]; filter: ExhibitionFilter; now: Date }>) =>
    selectExhibitionSummaries(database)
      .where(isAnyOf('exhibitions.venueId', bind('venueIds')))
      .where(isExhibitionListed(bind('now'), bind('filter')))
      .orderBy('exhibitions.endDate')
      .orderBy('exhibitions.title'),
);

/** Returns the current exhibitions of the venues, those that end soonest first. */
export async function findVenueExhibitions(
  database: Database,
  venueIds: string[],
  filter: ExhibitionFilter,
  now: Date,
): Promise<ExhibitionSummary[]> {
  const rows = await findVenueExhibitionRows(database, { venueIds, filter, now });
  return rows.map((row) => toExhibitionSummary(row, now));
}

const findFairExhibitionRows = prepareQuery(
  (database, bind: Bind<{ fairIds: string[]; now: Date }>) =>
    selectExhibitionSummaries(database)
      .select(['venues.address', 'venues.parentFairId', 'venues.lat', 'venues.lng'])
      .where(isAnyOf('exhibitions.fairId', bind('fairIds')))
      .where(isExhibitionCurrent(bind('now')))
      .orderBy(sql`lower(venues.name)`)
      .orderBy('exhibitions.title'),
);

/** Returns the current exhibitions of the fairs with their exhibitors' fields, by exhibitor name. */
export async function findFairExhibitions(database: Database, fairIds: string[], now: Date) {
  const rows = await findFairExhibitionRows(database, { fairIds, now });
  return rows.map((row) => toExhibitionSummary(row, now));
}
