import type { Coordinate } from '@/libs/geo/coordinates';

const RADIANS_PER_DEGREE = Math.PI / 180;

/** The initial great-circle bearing, in degrees clockwise from north, from 0 to 360. */
export function getBearing(from: Coordinate, to: Coordinate): number {
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const toLat = to.lat * RADIANS_PER_DEGREE;
  const lngDelta = (to.lng - from.lng) * RADIANS_PER_DEGREE;
  const east = Math.sin(lngDelta) * Math.cos(toLat);
  const north =
    Math.cos(fromLat) * Math.sin(toLat) - Math.sin(fromLat) * Math.cos(toLat) * Math.cos(lngDelta);
  return (Math.atan2(east, north) / RADIANS_PER_DEGREE + 360) % 360;
}

/** The angle equal to `degrees` that is nearest to `previousDegrees`, so that 359 to 1 turns by 2. */
export function unwrapAngle(degrees: number, previousDegrees: number): number {
  return degrees + 360 * Math.round((previousDegrees - degrees) / 360);
}
