import type { Database } from '../database/connection.js';
import type { ExhibitionFilter } from '../exhibitions/current.js';
import {
  findFairExhibitions,
  findVenueExhibitions,
} from '../exhibitions/exhibitions.repository.js';
import { findCurrentFairs } from '../fairs/fairs.repository.js';
import { createNotFoundError } from '../http/problem.js';
import { getOpeningSchedule } from '../opening-hours/opening-hours.service.js';
import { getLocalTime } from './local-time.js';
import { findVenueRow, type VenueRow } from './venues.repository.js';
import type { Venue, VenueDetails } from './venues.schemas.js';

type Contents = Omit<VenueDetails, keyof Venue>;

export function toVenue(row: VenueRow, now: Date): Venue {
  // Spreading `row` takes many times as long, and a viewport has up to 2,000 rows.
  return {
    id: row.id,
    name: row.name,
    kind: row.kind,
    lat: row.lat,
    lng: row.lng,
    address: row.address,
    city: row.city,
    countryCode: row.countryCode,
    parentFairId: row.parentFairId,
    openingHours: row.openingHours,
    timeZone: row.timeZone,
    openingSchedule: getOpeningSchedule(row, now),
    utcOffsetMinutes: getLocalTime(now, row.timeZone).utcOffsetMinutes,
  };
}

/** Throws a 404 if the venue is missing or deleted. */
export async function getVenue(database: Database, id: string, now: Date): Promise<Venue> {
  const row = await findVenueRow(database, id);
  if (!row) throw createNotFoundError('venue', id);
  return toVenue(row, now);
}

async function findFairContents(
  database: Database,
  venueIds: string[],
  now: Date,
): Promise<Map<string, Contents>> {
  const contents = new Map<string, Contents>();
  const fairs = venueIds.length > 0 ? await findCurrentFairs(database, { venueIds, now }) : [];
  if (fairs.length === 0) return contents;

  const fairExhibitions = await findFairExhibitions(
    database,
    fairs.map((fair) => fair.id),
    now,
  );
  // One hall can hold several fairs at once.
  for (const [venueId, editions] of Map.groupBy(fairs, (fair) => fair.venueId)) {
    const exhibitions = fairExhibitions.filter(({ fairId }) =>
      editions.some(({ id }) => id === fairId),
    );
    const exhibitors = new Map(
      exhibitions.map((row) => [row.venueId, { ...row, id: row.venueId, name: row.venueName }]),
    );
    contents.set(venueId, {
      fair: editions[0] ?? null,
      exhibitions,
      exhibitors: [...exhibitors.values()],
    });
  }
  return contents;
}

/** Loads what the sheets of `venues` show in at most three queries, and returns a function that adds it to one of them. */
export async function loadVenueDetails(
  database: Database,
  venues: VenueRow[],
  filter: ExhibitionFilter,
  now: Date,
): Promise<(venue: Venue) => VenueDetails> {
  const fairVenueIds = venues
    .filter(({ kind }) => kind === 'fair' && filter !== 'independent')
    .map(({ id }) => id);
  const [exhibitions, fairContents] = await Promise.all([
    findVenueExhibitions(
      database,
      venues.map(({ id }) => id),
      filter,
      now,
    ),
    findFairContents(database, fairVenueIds, now),
  ]);
  const exhibitionsByVenueId = Map.groupBy(exhibitions, ({ venueId }) => venueId);
  return (venue) => {
    const contents = fairContents.get(venue.id) ?? {
      fair: null,
      exhibitors: [],
      exhibitions: exhibitionsByVenueId.get(venue.id) ?? [],
    };
    return { ...venue, ...contents };
  };
}
