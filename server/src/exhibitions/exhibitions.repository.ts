import { type InferResult, sql } from 'kysely';
import type { Database } from '../database/connection.js';
import { type Bind, prepareQuery } from '../database/prepared-query.js';
import { getLocalDate, getPeriod } from '../venues/local-time.js';
import { buildImageUrl, imageAspectRatio } from '../works/image-columns.js';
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
    ...getPeriod(row, row.timeZone),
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
