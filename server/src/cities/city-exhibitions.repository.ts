import { expressionBuilder, sql } from 'kysely';
import type { Database } from '../database/connection.js';
import { type Bind, isAnyOf, type Operand, prepareQuery } from '../database/prepared-query.js';
import type { Tables } from '../database/tables/index.js';
import { isExhibitionCurrent, isFairCurrent } from '../exhibitions/current.js';
import { isInCircle } from './radius-filter.js';

/** The extent of a row of `cities`: a radius of sqrt(population) / 100 km, from 3 to 25 km. */
const CITY_EXTENT = {
  lat: sql<number>`cities.lat`,
  lng: sql<number>`cities.lng`,
  radiusMeters: sql<number>`least(greatest(sqrt(cities.population) * 10, 3000), 25000)`,
};

/** A subquery that counts the current exhibitions in the enclosing query's row of `cities`. */
function selectExhibitionCount(now: Operand<Date>) {
  return (
    expressionBuilder<Tables, 'cities'>()
      .selectFrom('venues')
      .innerJoin('exhibitions', 'exhibitions.venueId', 'venues.id')
      .leftJoin('fairs', 'fairs.id', 'exhibitions.fairId')
      .where('venues.deletedAt', 'is', null)
      .where(isInCircle('venues', CITY_EXTENT))
      .where(isExhibitionCurrent(now))
      // A booth or a fair's own venue is on the map only while the fair is current.
      .where(
        sql<boolean>`(venues.parent_fair_id is null and venues.kind <> 'fair' or ${isFairCurrent(now)})`,
      )
      .select(sql<number>`count(*)`.as('exhibitionCount'))
  );
}

/** Lists the positions in the city that have current exhibitions, with their counts. */
export function listExhibitionPoints(database: Database, geoId: number, now: Date) {
  const points = selectExhibitionCount(now)
    .select(['venues.lat', 'venues.lng'])
    .groupBy(['venues.lat', 'venues.lng']);
  return database
    .selectFrom('cities')
    .crossJoinLateral(points.as('points'))
    .selectAll('points')
    .where('geoId', '=', geoId)
    .orderBy('points.lat')
    .orderBy('points.lng')
    .execute();
}

const findCountRows = prepareQuery((database, bind: Bind<{ geoIds: number[]; now: Date }>) =>
  database
    .selectFrom('cities')
    .crossJoinLateral(selectExhibitionCount(bind('now')).as('counts'))
    .select(['geoId', 'exhibitionCount'])
    .where(isAnyOf('cities.geoId', bind('geoIds'), 'integer')),
);

export async function countCurrentExhibitions(database: Database, geoIds: number[], now: Date) {
  return geoIds.length === 0 ? [] : findCountRows(database, { geoIds, now });
}
