import { sql, type SqlBool } from 'kysely';
import type { Database } from '../database/connection.js';
import { type Bind, prepareQuery } from '../database/prepared-query.js';
import {
  type ExhibitionFilter,
  isExhibitionCurrent,
  isExhibitionListed,
  isFairCurrent,
} from '../exhibitions/current.js';
import type { BoundingBox } from './bounding-box.js';
import { selectVenues } from './venues.repository.js';

export interface ViewportQuery extends BoundingBox {
  filter: ExhibitionFilter;
  now: Date;
}

interface Listing {
  exhibitionCount: number;
  exhibitorCount: number;
  endDate: string;
}

/** The second range holds the part of a box that lies across the antimeridian. */
function isInBoundingBox(bind: Bind<BoundingBox>) {
  const isInLatitudeRange = sql`venues.lat between ${bind('south')}::float8 and ${bind('north')}::float8`;
  const east = sql`${bind('east')}::float8`;
  return sql<SqlBool>`(
    venues.lng between ${bind('west')}::float8 and ${east} and ${isInLatitudeRange}
    or venues.lng between -180 and ${east} - 360 and ${isInLatitudeRange})`;
}

/** Selects from the exhibitions that give the enclosing query's venue its pin. */
function buildExhibitionSource(bind: Bind<ViewportQuery>) {
  return sql`exhibitions where exhibitions.venue_id = venues.id
    and ${isExhibitionListed(bind('now'), bind('filter'))}`;
}

/** Selects from the fairs that give the enclosing query's venue, of kind fair, its pin. */
function buildFairSource(bind: Bind<ViewportQuery>) {
  return sql`fairs where fairs.venue_id = venues.id and ${isFairCurrent(bind('now'))}
    and ${bind('filter')} <> 'independent'`;
}

/** Yields one row for a venue that has a pin, and none otherwise. */
function buildListing(bind: Bind<ViewportQuery>) {
  // `offset 0` keeps the test of `kind` outside the aggregate, whose set-up is slow.
  return sql<Listing>`(
    select count(*) as exhibition_count, 0 as exhibitor_count, max(end_date) as end_date
    from ${buildExhibitionSource(bind)} and venues.kind <> 'fair'
    having count(*) > 0
    union all
    select * from (
      select count(current_exhibitions.id), count(distinct current_exhibitions.venue_id),
        max(current_fairs.end_date)
      from (select id, end_date from ${buildFairSource(bind)}) current_fairs left join lateral (
        select exhibitions.id, exhibitions.venue_id
        from exhibitions join venues on venues.id = exhibitions.venue_id
        where exhibitions.fair_id = current_fairs.id and ${isExhibitionCurrent(bind('now'))}
      ) current_exhibitions on true
      having count(*) > 0 offset 0
    ) fair_listing where venues.kind = 'fair'
  )`.as('listing');
}

/** Selects the venues that can have a pin, with or without a current exhibition. */
function selectCandidates(database: Database, bind: Bind<BoundingBox>) {
  return selectVenues(database)
    .where('venues.parentFairId', 'is', null)
    .where(isInBoundingBox(bind));
}

/** Yields a row if the box holds more than `limit` venues, with or without a pin. */
export const findVenuePastLimit = prepareQuery(
  (database, bind: Bind<BoundingBox & { limit: number }>) =>
    selectCandidates(database, bind)
      .clearSelect()
      .select('venues.lng')
      .offset(bind('limit'))
      .limit(1),
);

export const findPins = prepareQuery((database, bind: Bind<ViewportQuery & { limit: number }>) =>
  selectCandidates(database, bind)
    .crossJoinLateral(buildListing(bind))
    .selectAll('listing')
    .limit(bind('limit')),
);

/** Counts pins in square grid cells of `cellDegrees`, each placed at the mean of its pins. */
export const findClusters = prepareQuery(
  (database, bind: Bind<ViewportQuery & { cellDegrees: number }>) =>
    selectCandidates(database, bind)
      .where(
        sql<SqlBool>`case venues.kind
      when 'fair' then exists (select from ${buildFairSource(bind)})
      else exists (select from ${buildExhibitionSource(bind)}) end`,
      )
      .clearSelect()
      .select(({ fn }) => [
        fn.avg<number>('venues.lat').as('lat'),
        fn.avg<number>('venues.lng').as('lng'),
        fn.countAll<number>().as('venueCount'),
      ])
      .groupBy([
        sql`floor(venues.lat / ${bind('cellDegrees')})`,
        sql`floor(venues.lng / ${bind('cellDegrees')})`,
      ]),
);
