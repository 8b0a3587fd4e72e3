import { type Selectable, sql } from 'kysely';
import type { Database } from '../database/connection.js';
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
  /** Search keys that start with this one match. It must hold no LIKE wildcard. */
  prefixKey: string;
  /** These search keys match in full, whatever their weight. */
  exactKeys: string[];
  /** In this area, prefix matches count whatever their weight. */
  area?: Circle;
}

export function findNameMatches(
  database: Database,
  { prefixKey, exactKeys, area }: NameCriteria,
): Promise<NameMatch[]> {
  const names = database.selectFrom('cityNames').select(['cityNames.geoId', 'searchKey']);
  const prefixMatches = names.where('searchKey', 'like', `${prefixKey}%`);
  const topWeightedMatches = prefixMatches.orderBy('weight', 'desc').limit(MAX_PREFIX_MATCH_COUNT);
  const nearbyMatches = prefixMatches
    .innerJoin('cities', 'cities.geoId', 'cityNames.geoId')
    .where(area ? isInCircle('cities', area) : sql.lit(false));
  const matches = names
    .where('searchKey', 'in', exactKeys)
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
    .selectAll('cities')
    .select(['matches.searchKey', 'alternateSpellings', 'weight'])
    .execute();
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
    .where(isInCircle('cities', { ...position, radiusMeters: NEAREST_CITY_RADIUS_METERS }))
    .orderBy(sql`${buildDistanceMeters('cities', position)} / sqrt(population)`)
    .limit(1)
    .executeTakeFirst();
}
