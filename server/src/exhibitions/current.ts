import { type RawBuilder, sql, type SqlBool } from 'kysely';

// These fragments refer to the tables `venues`, `exhibitions` and `fairs` of the enclosing query.

/** The calendar day of `now` at the venue. */
export function buildVenueDate(now: Date): RawBuilder<string> {
  return sql`(${now}::timestamptz at time zone venues.time_zone)::date`;
}

/** Holds for a published exhibition whose dates include the venue's calendar day. */
export function isExhibitionCurrent(now: Date): RawBuilder<SqlBool> {
  // The bounds on the UTC day hold in every time zone, and let the index skip other exhibitions.
  const utcDate = sql`${now.toISOString().slice(0, 10)}::date`;
  return sql`(exhibitions.status = 'published' and exhibitions.deleted_at is null
    and exhibitions.end_date >= ${utcDate} - 1 and exhibitions.start_date <= ${utcDate} + 1
    and ${buildVenueDate(now)} between exhibitions.start_date and exhibitions.end_date)`;
}

/** Holds for a fair whose dates include the venue's calendar day. */
export function isFairCurrent(now: Date): RawBuilder<SqlBool> {
  return sql`(${buildVenueDate(now)} between fairs.start_date and fairs.end_date)`;
}

export const exhibitionFilters = ['all', 'fair', 'independent'] as const;
export type ExhibitionFilter = (typeof exhibitionFilters)[number];

/** Holds for a current exhibition that the map's filter chip selects. */
export function isExhibitionListed(now: Date, filter: ExhibitionFilter): RawBuilder<SqlBool> {
  const filterConditions = {
    all: sql`true`,
    fair: sql`exhibitions.fair_id in (select fairs.id from fairs
      join venues on venues.id = fairs.venue_id where ${isFairCurrent(now)})`,
    independent: sql`exhibitions.fair_id is null`,
  };
  return sql`(${isExhibitionCurrent(now)} and ${filterConditions[filter]})`;
}
