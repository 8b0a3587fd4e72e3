import { sql, type SqlBool } from 'kysely';
import type { Database } from '../database/connection.js';
import {
  type ExhibitionFilter,
  isExhibitionCurrent,
  isExhibitionListed,
  isFairCurrent,
} from '../exhibitions/current.js';
import type { BoundingBox } from './bounding-box.js';
import { selectVenues } from './venues.repository.js';
import type { VenueCluster } from './venues.schemas.js';

export interface ViewportQuery {
  bbox: BoundingBox;
  filter: ExhibitionFilter;
  now: Date;
}

interface Listing {
  exhibitionCount: number;
  exhibitorCount: number;
  endDate: string;
}

function isInBoundingBox({ west, south, east, north }: BoundingBox) {
  const longitudeCondition =
    east <= 180
      ? sql`venues.lng between ${west}::float8 and ${east}::float8`
      : sql`(venues.lng >= ${west}::float8 or venues.lng <= ${east - 360}::float8)`;
  return sql<SqlBool>`${longitudeCondition} and venues.lat between ${south}::float8 and ${north}::float8`;
}

/** Yields one row for a venue that has a pin, and none otherwise. */
function buildListing({ filter, now }: ViewportQuery) {
  return sql<Listing>`(
    select count(*) as exhibition_count, 0 as exhibitor_count, max(end_date) as end_date
    from exhibitions
    where venues.kind <> 'fair' and exhibitions.venue_id = venues.id and ${isExhibitionListed(now, filter)}
    having count(*) > 0
    union all
    select count(shown.id), count(distinct shown.venue_id), max(fairs.end_date)
    from fairs left join lateral (
      select exhibitions.id, exhibitions.venue_id
      from exhibitions join venues on venues.id = exhibitions.venue_id
      where exhibitions.fair_id = fairs.id and ${isExhibitionCurrent(now)}
    ) shown on true
    where ${sql.lit(filter !== 'independent')} and venues.kind = 'fair'
      and fairs.venue_id = venues.id and ${isFairCurrent(now)}
    having count(*) > 0
  )`.as('listing');
}

function selectPins(database: Database, query: ViewportQuery) {
  return selectVenues(database)
    .crossJoinLateral(buildListing(query))
    .where('venues.parentFairId', 'is', null)
    .where(isInBoundingBox(query.bbox));
}

export function findPins(database: Database, query: ViewportQuery, limit: number) {
  return selectPins(database, query).selectAll('listing').limit(limit).execute();
}

/** Counts pins in square grid cells of `cellDegrees`, each placed at the mean of its pins. */
export function findClusters(
  database: Database,
  query: ViewportQuery,
  cellDegrees: number,
): Promise<VenueCluster[]> {
  return selectPins(database, query)
    .clearSelect()
    .select(({ fn }) => [
      fn.avg<number>('venues.lat').as('lat'),
      fn.avg<number>('venues.lng').as('lng'),
      fn.countAll<number>().as('venueCount'),
    ])
    .groupBy([sql`floor(venues.lat / ${cellDegrees})`, sql`floor(venues.lng / ${cellDegrees})`])
    .execute();
}
