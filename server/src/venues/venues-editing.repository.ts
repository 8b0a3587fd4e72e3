import type { Insertable, Selectable, Updateable } from 'kysely';
import { toSearchKey } from '../cities/search-key.js';
import type { Database } from '../database/connection.js';
import type { Tables } from '../database/tables/index.js';
import { deleteExhibitionRows } from '../exhibitions/exhibitions-editing.repository.js';
import { findTimeZone } from './time-zone.js';
import { selectVenues } from './venues.repository.js';

export type NewVenue = Omit<Insertable<Tables['venues']>, 'timeZone'>;

/** Skips a venue whose `id` or `osmId` exists, and returns the ids of those that it inserted. */
export async function insertVenues(database: Database, venues: NewVenue[]): Promise<string[]> {
  const rows = await database
    .insertInto('venues')
    .values(venues.map((venue) => ({ ...venue, timeZone: findTimeZone(venue) })))
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .execute();
  return rows.map(({ id }) => id);
}

/** Booths that still have their fair's entrance or hours follow a change to them. */
export async function updateVenueRow(
  database: Database,
  venue: Selectable<Tables['venues']>,
  changes: Updateable<Tables['venues']>,
): Promise<void> {
  const { lat = venue.lat, lng = venue.lng, openingHours = venue.openingHours } = changes;
  const position = { lat, lng, timeZone: findTimeZone({ lat, lng }) };
  await database
    .updateTable('venues')
    .set({ ...changes, ...position })
    .where('id', '=', venue.id)
    .execute();
  if (venue.kind !== 'fair') return;

  const booths = database
    .updateTable('venues')
    .where('parentFairId', 'in', selectEditionIds(database, venue.id));
  await booths.set(position).where('lat', '=', venue.lat).where('lng', '=', venue.lng).execute();
  await booths.set({ openingHours }).where('openingHours', '=', venue.openingHours).execute();
}

export function selectEditionIds(database: Database, venueId: string) {
  return database.selectFrom('fairs').select('id').where('venueId', '=', venueId);
}

/** Locks in the order of `id`, as the deletion of a user does, so that the two cannot deadlock. */
export async function lockExhibitionIds(database: Database, venueIds: string[]) {
  const rows = await database
    .selectFrom('exhibitions')
    .select('id')
    .where('venueId', 'in', venueIds)
    .where('deletedAt', 'is', null)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return rows.map(({ id }) => id);
}

/** Deletes the venues' exhibitions and editor rights too. The rows stay, for visits. */
export async function deleteVenueRows(database: Database, ids: string[], now: Date) {
  if (ids.length === 0) return;
  await database.updateTable('venues').set({ deletedAt: now }).where('id', 'in', ids).execute();
  await deleteExhibitionRows(database, await lockExhibitionIds(database, ids), now);
  await database.deleteFrom('venueEditors').where('venueId', 'in', ids).execute();
}

/** Matches part of a name, ignoring case, accents, punctuation and spaces. */
export async function findVenuesByName(database: Database, text: string) {
  const searchKey = toSearchKey(text);
  if (searchKey === '') return [];
  const venues = await selectVenues(database).orderBy('name').execute();
  return venues.filter(({ name }) => toSearchKey(name).includes(searchKey));
}
