import type { Database } from '../database/connection.js';
import { buildVenueDate } from '../venues/venues.repository.js';
import type { Fair } from './fairs.schemas.js';

/** Selects fairs in the shape of `fairSchema`, earliest first. */
export function selectFairs(database: Database) {
  return database
    .selectFrom('fairs')
    .innerJoin('venues', 'venues.id', 'fairs.venueId')
    .select([
      'fairs.id',
      'fairs.venueId',
      'fairs.name',
      'fairs.startDate',
      'fairs.endDate',
      'venues.name as venueName',
      'venues.address',
      'venues.city',
      'venues.countryCode',
      'venues.lat',
      'venues.lng',
    ])
    .where('venues.deletedAt', 'is', null)
    .orderBy('fairs.startDate')
    .orderBy('fairs.name');
}

export function findCurrentAndUpcomingFairs(database: Database, now: Date): Promise<Fair[]> {
  return selectFairs(database).where('fairs.endDate', '>=', buildVenueDate(now)).execute();
}

export function findFair(database: Database, id: string): Promise<Fair | undefined> {
  return selectFairs(database).where('fairs.id', '=', id).executeTakeFirst();
}
