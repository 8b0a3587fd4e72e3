import { getLngScale, METERS_PER_DEGREE } from '../osm/bounds.js';
import type { Position } from './radius-filter.js';

/** Maps a longitude, or a difference of longitudes, into -180 to 180. */
export function wrapDegrees(degrees: number): number {
  return degrees - 360 * Math.round(degrees / 360);
}

/**
 * Returns the function that gives a position's offset from `origin` on a plane. Over a city's 25 km
 * that is accurate to a few metres in 500, and far cheaper than haversine.
 */
export function createProjection(origin: Position) {
  const metersPerDegreeOfLongitude = METERS_PER_DEGREE * getLngScale(origin.lat);
  return ({ lat, lng }: Position) => ({
    eastMeters: wrapDegrees(lng - origin.lng) * metersPerDegreeOfLongitude,
    northMeters: (lat - origin.lat) * METERS_PER_DEGREE,
  });
}
