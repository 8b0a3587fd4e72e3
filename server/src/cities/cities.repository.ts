import { type Selectable, sql } from 'kysely';
import type { Database } from '../database/connection.js';
import { type Bind, isAnyOf, prepareQuery } from '../database/prepared-query.js';
import type { Tables } from '../database/tables/index.js';
import { buildDistanceMeters, type Circle, isInCircle, type Position } from './radius-filter.js';

export type City = Selectable<Tables['cities']>;

export interface NameMatch extends City {
  searchKey: string;
  alternateSpellings: string;
  weight: number;
}

// A city can match by dozens of its names, so ten cities take many more than ten rows.
const MAX_PREFIX_MATCH_COUNT = 200;
const NEAREST_CITY_RADIUS_METERS = 100_000;

interface NameCriteria {
  /** Search keys that start with this one match. */
  prefixKey: string;
  /** These search keys match in full, whatever their weight. */
  exactKeys: string[];
  /** In this area, prefix matches count whatever their weight. */
  area?: Circle;
}

/** Sorts after every other character under the C collation. */
const MAX_CODE_POINT = '\u{10FFFF}';
const EMPTY_AREA: Circle = { lat: 0, lng: 0, radiusMeters: 0 };

const findNameRows = prepareQuery((database, bind: Bind<Omit<NameCriteria, 'area'> & Circle>) => {
  // The subquery hides the value from the planner, so that every search shares one plan.
  const prefixKey = sql<string>`(select ${bind('prefixKey')}::text)`;
  const names = database.selectFrom('cityNames').select(['cityNames.geoId', 'searchKey']);
  const prefixMatches = names
    .where('searchKey', '>=', prefixKey)
    .where('searchKey', '<', sql<string>`${prefixKey} || ${MAX_CODE_POINT}`);
  const topWeightedMatches = prefixMatches
    .orderBy('weight', 'desc')
    .limit(sql.lit(MAX_PREFIX_MATCH_COUNT));
  const area = { lat: bind('lat'), lng: bind('lng'), radiusMeters: bind('radiusMeters') };
  const nearbyMatches = prefixMatches
    .innerJoin('cities', 'cities.geoId', 'cityNames.geoId')
    .where(isInCircle(area));
  const matches = names
    .where(isAnyOf('searchKey', bind('exactKeys'), 'text'))
    .union(sql<{ geoId: number; searchKey: string }>`${topWeightedMatches}`)
    .union(nearbyMatches);

  return database
    .selectFrom(matches.as('matches'))
    .innerJoin('cityNames', (join) =>
      join
        .onRef('cityNames.geoId', '=', 'matches.geoId')
        .onRef('cityNames.searchKey', '=', 'matches.searchKey'),
    )
    .innerJoin('cities', 'cities.geoId', 'matches.geoId')
    .select([
      'cities.geoId',
      'name',
      'region',
      'regionCode',
      'countryCode',
      'lat',
      'lng',
      'population',
    ])
    .select(['matches.searchKey', 'alternateSpellings', 'weight']);
});

export function findNameMatches(
  database: Database,
  { area = EMPTY_AREA, ...keys }: NameCriteria,
): Promise<NameMatch[]> {
  return findNameRows(database, { ...keys, ...area });
}

export function findCity(database: Database, geoId: number): Promise<City | undefined> {
  return database.selectFrom('cities').selectAll().where('geoId', '=', geoId).executeTakeFirst();
}

/**
 * Returns the city that `position` most likely lies in, or undefined when none is within 100 km.
 * Distance is measured relative to a city's size, so the edge of a metropolis is not assigned to
 * the village beside it.
 */
export function findNearestCity(database: Database, position: Position): Promise<City | undefined> {
  return database
    .selectFrom('cities')
    .selectAll()
    .where(isInCircle({ ...position, radiusMeters: NEAREST_CITY_RADIUS_METERS }))
    .orderBy(sql`${buildDistanceMeters(position)} / sqrt(population)`)
    .limit(1)
    .executeTakeFirst();
}
