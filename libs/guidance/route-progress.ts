import type { Schemas } from '@/libs/api/types';
import { getDistanceMeters, type Coordinate } from '@/libs/geo/coordinates';

export type Route = Schemas['Route'];

/** Further than this from the line, the user has left the route. */
export const OFF_ROUTE_METERS = 40;

export interface RouteProgress {
  remainingMeters: number;
  remainingSeconds: number;
  /** From the nearest point of the route to its end. */
  remainingPath: Coordinate[];
}

export function getRoutePath(route: Route): Coordinate[] {
  return route.coordinates.map(([lng, lat]) => ({ lat, lng }));
}

function getPathLengthMeters(path: Coordinate[]): number {
  return path.reduce(
    (total, point, index) => total + getDistanceMeters(path[index - 1] ?? point, point),
    0,
  );
}

/** Treats the segment as flat, which holds at street scale. */
function findNearestOnSegment(
  position: Coordinate,
  start: Coordinate,
  end: Coordinate,
): Coordinate {
  const lngScale = Math.cos((position.lat * Math.PI) / 180) ** 2;
  const latDelta = end.lat - start.lat;
  const lngDelta = end.lng - start.lng;
  const dotProduct =
    (position.lat - start.lat) * latDelta + (position.lng - start.lng) * lngDelta * lngScale;
  const squaredLength = latDelta ** 2 + lngDelta ** 2 * lngScale;
  const fraction = squaredLength === 0 ? 0 : Math.min(1, Math.max(0, dotProduct / squaredLength));
  return { lat: start.lat + fraction * latDelta, lng: start.lng + fraction * lngDelta };
}

/** What is left of `route` from `position`, or null when `position` is off the route. */
export function getRouteProgress(route: Route, position: Coordinate): RouteProgress | null {
  const path = getRoutePath(route);
  const nearest = path
    .map((start, index) => {
      const point = findNearestOnSegment(position, start, path[index + 1] ?? start);
      return { point, index, offsetMeters: getDistanceMeters(position, point) };
    })
    .reduce((best, candidate) => (candidate.offsetMeters < best.offsetMeters ? candidate : best));
  if (nearest.offsetMeters > OFF_ROUTE_METERS) return null;

  const remainingPath = [nearest.point, ...path.slice(nearest.index + 1)];
  const remainingMeters = nearest.offsetMeters + getPathLengthMeters(remainingPath);
  // The pace comes from the route, so the walking speed is defined on the server alone.
  const secondsPerMeter = route.durationSeconds / Math.max(1, route.distanceMeters);
  return { remainingMeters, remainingSeconds: remainingMeters * secondsPerMeter, remainingPath };
}
