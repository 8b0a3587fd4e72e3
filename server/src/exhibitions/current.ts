import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Operand } from '../database/prepared-query.js';

// These fragments refer to the tables `venues`, `exhibitions` and `fairs` of the enclosing query.

/** The calendar day of `now` at the venue. */
export function buildVenueDate(now: Operand<Date>): RawBuilder<string> {
  return sql`(${now}::timestamptz at time zone venues.time_zone)::date`;
}

/** Holds for a published exhibition whose dates include the venue's calendar day. */
export function isExhibitionCurrent(now: Operand<Date>): RawBuilder<SqlBool> {
  // A venue's day is within one day of the UTC day. These bounds let the index skip other
  // exhibitions, and leave the time zone conversion to those that start or end about now.
  const [previousDate, nextDate] = [-1, 1].map(
    (dayCount) =>
      sql`(select (${now}::timestamptz at time zone 'UTC')::date + ${sql.lit(dayCount)})`,
  );
  return sql`(exhibitions.status = 'published' and exhibitions.deleted_at is null
    and exhibitions.end_date >= ${previousDate} and exhibitions.start_date <= ${nextDate}
    and (exhibitions.start_date <= ${previousDate} and exhibitions.end_date >= ${nextDate}
      or ${buildVenueDate(now)} between exhibitions.start_date and exhibitions.end_date))`;
}

/** Holds for a fair whose dates include the venue's calendar day. */
export function isFairCurrent(now: Operand<Date>): RawBuilder<SqlBool> {
  return sql`(${buildVenueDate(now)} between fairs.start_date and fairs.end_date)`;
}

export const exhibitionFilters = ['all', 'fair', 'independent'] as const;
export type ExhibitionFilter = (typeof exhibitionFilters)[number];

/** Holds for a current exhibition that the map's filter chip selects. */
export function isExhibitionListed(
  now: Operand<Date>,
  filter: Operand<ExhibitionFilter>,
): RawBuilder<SqlBool> {
  // The subquery hides the value of `filter` from the planner, so all filters share one plan.
  return sql`(${isExhibitionCurrent(now)} and case (select ${filter}::text)
    when 'independent' then exhibitions.fair_id is null
    when 'fair' then exhibitions.fair_id in (select fairs.id from fairs
      join venues on venues.id = fairs.venue_id where ${isFairCurrent(now)})
    else true end)`;
}
