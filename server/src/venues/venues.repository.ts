import { type InferResult, type RawBuilder, sql } from 'kysely';
import type { Database } from '../database/connection.js';
import { type Bind, prepareQuery } from '../database/prepared-query.js';

/** Selects rows for `toVenue`, without deleted venues. */
export function selectVenues(database: Database) {
  return database
    .selectFrom('venues')
    .select([
      'venues.id',
      'venues.name',
      'venues.kind',
      'venues.lat',
      'venues.lng',
      'venues.address',
      'venues.city',
      'venues.countryCode',
      'venues.parentFairId',
      'venues.openingHours',
      'venues.timeZone',
    ])
    .where('venues.deletedAt', 'is', null);
}

export type VenueRow = InferResult<ReturnType<typeof selectVenues>>[number];

const findVenueRows = prepareQuery((database, bind: Bind<{ id: string }>) =>
  selectVenues(database).where('venues.id', '=', bind('id')),
);

export async function findVenueRow(database: Database, id: string): Promise<VenueRow | undefined> {
  const [row] = await findVenueRows(database, { id });
  return row;
}

/** The calendar day of `now` at the enclosing query's row of `venues`. */
export function buildVenueDate(now: Date): RawBuilder<string> {
  return sql`(${now}::timestamptz at time zone venues.time_zone)::date`;
}
