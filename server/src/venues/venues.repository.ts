import type { InferResult } from 'kysely';
import type { Database } from '../database/connection.js';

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

export function findVenueRow(database: Database, id: string): Promise<VenueRow | undefined> {
  return selectVenues(database).where('venues.id', '=', id).executeTakeFirst();
}
