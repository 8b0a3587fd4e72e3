import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import { isExhibitionCurrent, isFairCurrent } from '../exhibitions/current.js';
import type { City } from './cities.repository.js';
import { type Circle, isInCircle } from './radius-filter.js';

const MIN_CITY_RADIUS_METERS = 3000;
const MAX_CITY_RADIUS_METERS = 25_000;

/** A city's extent has a radius of sqrt(population) / 100 km, within the limits above. */
function getCityExtent({ lat, lng, population }: City): Circle {
  const radiusMeters = Math.sqrt(population) * 10;
  return {
    lat,
    lng,
    radiusMeters: Math.min(Math.max(radiusMeters, MIN_CITY_RADIUS_METERS), MAX_CITY_RADIUS_METERS),
  };
}

function selectCurrentExhibitions(database: Database, city: City, now: Date) {
  return (
    database
      .selectFrom('venues')
      .innerJoin('exhibitions', 'exhibitions.venueId', 'venues.id')
      .leftJoin('fairs', 'fairs.id', 'venues.parentFairId')
      .where('venues.deletedAt', 'is', null)
      .where(isInCircle('venues', getCityExtent(city)))
      .where(isExhibitionCurrent(now))
      // The map shows a booth only while its fair is current.
      .where(sql<boolean>`(fairs.id is null or ${isFairCurrent(now)})`)
      .select(sql<number>`count(*)`.as('exhibitionCount'))
  );
}

/** Lists the positions in the city that have current exhibitions, with their counts. */
export function listExhibitionPoints(database: Database, city: City, now: Date) {
  return selectCurrentExhibitions(database, city, now)
    .select(['venues.lat', 'venues.lng'])
    .groupBy(['venues.lat', 'venues.lng'])
    .orderBy('venues.lat')
    .orderBy('venues.lng')
    .execute();
}

/** Counts each city's current exhibitions in one query. */
export async function countCurrentExhibitions(database: Database, cities: City[], now: Date) {
  if (cities.length === 0) return [];
  return cities
    .map((city) =>
      selectCurrentExhibitions(database, city, now).select(sql.lit(city.geoId).as('geoId')),
    )
    .reduce((union, query) => union.unionAll(query))
    .execute();
}
