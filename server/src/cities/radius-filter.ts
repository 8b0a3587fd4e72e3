import { type RawBuilder, sql, type SqlBool } from 'kysely';
import type { Operand } from '../database/prepared-query.js';
import { METERS_PER_DEGREE } from '../osm/bounds.js';

export interface Position {
  lat: number;
  lng: number;
}

export interface Circle extends Position {
  radiusMeters: number;
}

/** Each number is a value, or the placeholder that supplies it. */
type Operands<Shape> = { [Key in keyof Shape]: Operand<number> };

/** The distance from `center` to the row of `cities`, on a plane: good to 0.5 % at 50 km. */
export function buildDistanceMeters(center: Operands<Position>) {
  const lngDifference = sql`abs(cities.lng - ${center.lng})`;
  return sql<number>`(${METERS_PER_DEGREE} * sqrt(
    (cities.lat - ${center.lat}) ^ 2 +
    (least(${lngDifference}, 360 - ${lngDifference}) * cosd(${center.lat})) ^ 2
  ))`;
}

/** Holds for the rows of `cities` in `circle`. The box test lets the (lng, lat) index apply. */
export function isInCircle(circle: Operands<Circle>) {
  const [lat, lng] = [sql`${circle.lat}::float8`, sql`${circle.lng}::float8`];
  const latRadius = sql`(${circle.radiusMeters}::float8 / ${METERS_PER_DEGREE})`;
  // The lower bound avoids a division by zero at the poles.
  const lngRadius = sql`(${latRadius} / greatest(cosd(${lat}), 0.001))`;
  const isInBoxAround = (centerLng: RawBuilder<unknown>) => sql`(
    cities.lng between ${centerLng} - ${lngRadius} and ${centerLng} + ${lngRadius}
    and cities.lat between ${lat} - ${latRadius} and ${lat} + ${latRadius})`;
  // The second box holds the part of a circle that lies across the antimeridian.
  return sql<SqlBool>`(
    (${isInBoxAround(lng)} or ${isInBoxAround(sql`${lng} - sign(${lng}) * 360`)})
    and ${buildDistanceMeters(circle)} <= ${circle.radiusMeters}::float8)`;
}
