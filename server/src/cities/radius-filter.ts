import { type RawBuilder, sql, type SqlBool } from 'kysely';

export interface Position {
  lat: number;
  lng: number;
}

export interface Circle extends Position {
  radiusMeters: number;
}

export const METERS_PER_DEGREE = 111_320;

/** Maps a longitude, or a difference of longitudes, into -180 to 180. */
export const wrapDegrees = (degrees: number) => ((degrees + 540) % 360) - 180;

export const getLongitudeScale = (lat: number) => Math.cos((lat * Math.PI) / 180);

/** The distance from `center` to the row of `table`, on a plane: good to 0.5 % at 50 km. */
export function buildDistanceMeters(table: 'cities' | 'venues', center: Position) {
  const lngDifference = sql`abs(${sql.ref(`${table}.lng`)} - ${center.lng})`;
  return sql<number>`(${METERS_PER_DEGREE} * sqrt(
    (${sql.ref(`${table}.lat`)} - ${center.lat}) ^ 2 +
    (least(${lngDifference}, 360 - ${lngDifference}) * ${getLongitudeScale(center.lat)}) ^ 2
  ))`;
}

/** Holds for the rows of `table` in `circle`. The box test lets the (lng, lat) index apply. */
export function isInCircle(table: 'cities' | 'venues', circle: Circle): RawBuilder<SqlBool> {
  const [lat, lng] = [sql.ref(`${table}.lat`), sql.ref(`${table}.lng`)];
  const latRadius = circle.radiusMeters / METERS_PER_DEGREE;
  const lngRadius = Math.min(latRadius / getLongitudeScale(circle.lat), 179);
  const [west, east] = [wrapDegrees(circle.lng - lngRadius), wrapDegrees(circle.lng + lngRadius)];
  const isInLngRange =
    west <= east
      ? sql`${lng} between ${west} and ${east}`
      : sql`(${lng} >= ${west} or ${lng} <= ${east})`;
  return sql`(${isInLngRange}
    and ${lat} between ${circle.lat - latRadius} and ${circle.lat + latRadius}
    and ${buildDistanceMeters(table, circle)} <= ${circle.radiusMeters})`;
}
