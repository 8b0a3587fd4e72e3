import { setImmediate as yieldToEventLoop } from 'node:timers/promises';
import getDistanceMeters from 'haversine-distance';
import type { LngLat } from '../osm/bounds.js';
import { PathSearch } from './path-search.js';
import { findRouteBetween, MAX_ROUTE_METERS, type Route } from './route.js';
import { snapToStreet } from './snap-to-street.js';
import type { StreetGraph } from './street-graph.js';

/** `matrix[from][to]` is undefined where streets are missing or do not connect. */
export type RouteMatrix = (Route | undefined)[][];

/** Lists the indexes of `positions`, those farthest from all the others first. */
function sortOutermostFirst(positions: LngLat[]): number[] {
  const distanceSums = positions.map((position) =>
    positions.reduce((sum, other) => sum + getDistanceMeters(position, other), 0),
  );
  return [...positions.keys()].sort(
    (first, second) => distanceSums[second]! - distanceSums[first]!,
  );
}

export async function searchRouteMatrix(
  graph: StreetGraph,
  positions: LngLat[],
): Promise<RouteMatrix> {
  // Each search only has to reach the points after its own, so this order shrinks its area fastest.
  const points = [];
  for (const index of sortOutermostFirst(positions)) {
    const point = await snapToStreet(graph, positions[index]!);
    if (point) points.push({ ...point, index });
  }

  const matrix: RouteMatrix = positions.map(() => []);
  for (const [searchIndex, origin] of points.entries()) {
    const search = new PathSearch(graph, origin);
    for (const destination of points.slice(searchIndex + 1)) {
      if (getDistanceMeters(origin.position, destination.position) > MAX_ROUTE_METERS) continue;
      await yieldToEventLoop();
      const route = await findRouteBetween(search, origin, destination);
      matrix[origin.index]![destination.index] = route;
      matrix[destination.index]![origin.index] = route && {
        ...route,
        coordinates: route.coordinates.toReversed(),
      };
    }
  }
  return matrix;
}
