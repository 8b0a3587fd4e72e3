import getDistanceMeters from 'haversine-distance';
import pLimit from 'p-limit';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../http/problem.js';
import type { LngLat } from '../osm/bounds.js';
import { PathSearch } from './path-search.js';
import { searchRouteMatrix, type RouteMatrix } from './route-matrix.js';
import { findRouteBetween, MAX_ROUTE_METERS, type Route } from './route.js';
import { MAX_SNAP_METERS, snapToStreet } from './snap-to-street.js';
import { createStreetGraphSource, type StreetGraph } from './street-graph.js';

/** Bounds the memory of search states and the time slices that other requests wait behind. */
const MAX_CONCURRENT_SEARCHES = 4;
/** Routes up to this straight-line distance have their own queue, so long ones cannot delay them. */
const SHORT_ROUTE_METERS = 3000;

async function snapOrThrow(graph: StreetGraph, position: LngLat, parameter: string) {
  const point = await snapToStreet(graph, position);
  if (point) return point;
  throw new HttpError(404, 'no_streets', `${parameter} has no street within ${MAX_SNAP_METERS} m`);
}

async function searchRoute(graph: StreetGraph, from: LngLat, to: LngLat): Promise<Route> {
  const origin = await snapOrThrow(graph, from, 'from');
  const destination = await snapOrThrow(graph, to, 'to');
  const route = await findRouteBetween(new PathSearch(graph, origin), origin, destination);
  if (route) return route;
  throw new HttpError(404, 'no_route', 'from and to are not connected by walkable streets');
}

function createRoutingService(dependencies: Dependencies) {
  const openStreetGraph = createStreetGraphSource(dependencies);
  const limitShortSearch = pLimit(MAX_CONCURRENT_SEARCHES);
  const limitLongSearch = pLimit(MAX_CONCURRENT_SEARCHES);

  /** Throws `route_too_long`, `no_streets` or `no_route`. */
  async function findRoute(from: LngLat, to: LngLat): Promise<Route> {
    const straightMeters = getDistanceMeters(from, to);
    if (straightMeters > MAX_ROUTE_METERS) {
      const detail = `from and to are ${Math.ceil(straightMeters)} m apart; the limit is ${MAX_ROUTE_METERS} m`;
      throw new HttpError(422, 'route_too_long', detail);
    }
    const limitSearch = straightMeters <= SHORT_ROUTE_METERS ? limitShortSearch : limitLongSearch;
    const graph = await openStreetGraph();
    return limitSearch(searchRoute, graph, from, to);
  }

  async function findRouteMatrix(positions: LngLat[]): Promise<RouteMatrix> {
    return limitLongSearch(searchRouteMatrix, await openStreetGraph(), positions);
  }

  return { findRoute, findRouteMatrix };
}

type RoutingService = ReturnType<typeof createRoutingService>;

const services = new WeakMap<Dependencies, RoutingService>();

/** Returns the app's one routing service, so that routes and itineraries share its cell cache. */
export function getRoutingService(dependencies: Dependencies): RoutingService {
  const service = services.get(dependencies) ?? createRoutingService(dependencies);
  services.set(dependencies, service);
  return service;
}
