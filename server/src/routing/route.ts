import getDistanceMeters from 'haversine-distance';
import type { LngLat } from '../osm/bounds.js';
import { toUnits, UNITS_PER_DEGREE } from './cell-grid.js';
import type { PathSearch } from './path-search.js';
import { isOnSameSegment, type SnappedPoint } from './snap-to-street.js';

export interface Route {
  distanceMeters: number;
  durationSeconds: number;
  coordinates: LngLat[];
}

/** The longest straight-line distance that is routed. */
export const MAX_ROUTE_METERS = 15_000;

const WALKING_METERS_PER_SECOND = 4800 / 3600;
/** Closer than this the destination is in sight, and a mapped path can only add a detour. */
const DIRECT_ROUTE_METERS = 30;
/** A path may be this many times the straight line, plus an allowance for reaching a bridge. */
const MAX_DETOUR_FACTOR = 2;
const DETOUR_ALLOWANCE_METERS = 6000;

function getWalkingSeconds(distanceMeters: number): number {
  return Math.round(distanceMeters / WALKING_METERS_PER_SECOND);
}

function roundPosition([lng, lat]: LngLat): LngLat {
  return [toUnits(lng) / UNITS_PER_DEGREE, toUnits(lat) / UNITS_PER_DEGREE];
}

export function createRoute(coordinates: LngLat[]): Route {
  let meters = 0;
  for (let index = 1; index < coordinates.length; index++) {
    meters += getDistanceMeters(coordinates[index - 1]!, coordinates[index]!);
  }
  const distanceMeters = Math.round(meters);
  return { distanceMeters, durationSeconds: getWalkingSeconds(distanceMeters), coordinates };
}

/** Returns the route from door to door. `search` must have `origin` as its source. */
export async function findRouteBetween(
  search: PathSearch,
  origin: SnappedPoint,
  destination: SnappedPoint,
): Promise<Route | undefined> {
  const straightMeters = getDistanceMeters(origin.position, destination.position);
  // Far from the streets, walking to them and back can be longer than the whole straight line.
  const accessMeters = origin.offsetMeters + destination.offsetMeters;
  if (straightMeters <= Math.max(DIRECT_ROUTE_METERS, accessMeters)) {
    return createRoute([origin.position, destination.position]);
  }

  const maxMeters = straightMeters * MAX_DETOUR_FACTOR + DETOUR_ALLOWANCE_METERS;
  const path = isOnSameSegment(origin, destination)
    ? []
    : await search.findPath(destination, maxMeters);
  if (!path) return undefined;
  return createRoute([
    origin.position,
    roundPosition(origin.streetPosition),
    ...path,
    roundPosition(destination.streetPosition),
    destination.position,
  ]);
}
