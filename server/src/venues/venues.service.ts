import type { Database } from '../database/connection.js';
import { createNotFoundError } from '../http/problem.js';
import { getOpeningSchedule } from '../opening-hours/opening-hours.service.js';
import { getLocalTime } from './local-time.js';
import { findVenueRow, type VenueRow } from './venues.repository.js';
import type { Venue } from './venues.schemas.js';

export function toVenue(row: VenueRow, now: Date): Venue {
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
