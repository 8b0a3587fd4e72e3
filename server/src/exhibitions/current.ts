import { type RawBuilder, sql, type SqlBool } from 'kysely';

// These fragments refer to the tables `venues`, `exhibitions` and `fairs` of the enclosing query.

/** The calendar day of `now` at the venue. */
export function buildVenueDate(now: Date): RawBuilder<string> {
  return sql`(${now}::timestamptz at time zone venues.time_zone)::date`;
}

/** Holds for a published exhibition whose dates include the venue's calendar day. */
export function isExhibitionCurrent(now: Date): RawBuilder<SqlBool> {
  return sql`(exhibitions.status = 'published' and exhibitions.deleted_at is null
    and ${buildVenueDate(now)} between exhibitions.start_date and exhibitions.end_date)`;
}

/** Holds for a fair whose dates include the venue's calendar day. */
export function isFairCurrent(now: Date): RawBuilder<SqlBool> {
  return sql`(${buildVenueDate(now)} between fairs.start_date and fairs.end_date)`;
}
