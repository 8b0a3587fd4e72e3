import type { Database } from '../database/connection.js';
import {
  selectExhibitionSummaries,
  toExhibitionSummary,
} from '../exhibitions/exhibitions.repository.js';
import { selectVenues } from '../venues/venues.repository.js';

/**
 * Returns the public exhibitions among `ids`, each with its own `venue` and the `entranceVenue`
 * that a visitor walks to, which for a booth is the fair's.
 */
export async function findItineraryExhibitions(database: Database, ids: string[], now: Date) {
  const rows = await selectExhibitionSummaries(database)
    .leftJoin('fairs', 'fairs.id', 'venues.parentFairId')
    .select([
      'fairs.venueId as fairVenueId',
      'fairs.startDate as fairStartDate',
      'fairs.endDate as fairEndDate',
    ])
    .where('exhibitions.id', 'in', ids)
    .where('exhibitions.status', '!=', 'draft')
    .where('exhibitions.deletedAt', 'is', null)
    .execute();
  if (rows.length === 0) return [];

  const venueIds = rows.flatMap(({ venueId, fairVenueId }) => [venueId, fairVenueId ?? venueId]);
  const venues = await selectVenues(database).where('venues.id', 'in', venueIds).execute();
  return rows.flatMap((row) => {
    const venue = venues.find(({ id }) => id === row.venueId);
    if (!venue) return [];
    const entranceVenue = venues.find(({ id }) => id === row.fairVenueId) ?? venue;
    return { exhibition: toExhibitionSummary(row, now), venue, entranceVenue };
  });
}

export type ItineraryExhibition = Awaited<ReturnType<typeof findItineraryExhibitions>>[number];
