import type { Dependencies } from '../dependencies.js';
import type { LngLat } from '../osm/bounds.js';
import { createRoute, MAX_ROUTE_METERS } from '../routing/route.js';
import { getRoutingService } from '../routing/routing.service.js';
import type { Leg } from './itineraries.schemas.js';

interface Coordinates {
  lat: number;
  lng: number;
}

/**
 * Returns the leg between two waypoint indexes, where `from` is undefined for the start. It is
 * null when there is no start to walk from, and undefined when it is too long to walk.
 */
export type LegGetter = (from: number | undefined, to: number) => Leg | null | undefined;

export async function findLegs(
  dependencies: Dependencies,
  waypoints: Coordinates[],
  start: Coordinates | null | undefined,
): Promise<LegGetter> {
  const points = start ? [...waypoints, start] : waypoints;
  const positions = points.map(({ lng, lat }): LngLat => [lng, lat]);
  const routes = await getRoutingService(dependencies).findRouteMatrix(positions);
  const legs = positions.map((origin, from) =>
    positions.map((destination, to) => {
      const route = routes[from]?.[to];
      if (route) return { ...route, isEstimate: false };
      const line = createRoute([origin, destination]);
      return line.distanceMeters <= MAX_ROUTE_METERS ? { ...line, isEstimate: true } : undefined;
    }),
  );
  const startIndex = waypoints.length;
  return (from, to) => (from === undefined && !start ? null : legs[from ?? startIndex]?.[to]);
}
