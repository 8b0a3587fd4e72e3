import type { Dependencies } from '../dependencies.js';
import { type Api, registerEndpoint } from '../http/register-endpoint.js';
import { routeQuerySchema, routeSchema } from './routing.schemas.js';
import { getRoutingService } from './routing.service.js';

export function registerRoutingRoutes(api: Api, dependencies: Dependencies): void {
  const routing = getRoutingService(dependencies);

  registerEndpoint(api, {
    method: 'get',
    path: '/route',
    operationId: 'getRoute',
    summary: 'Get the shortest walking route; fails with no_streets, no_route or route_too_long',
    authentication: 'none',
    rateLimit: 'routes',
    query: routeQuerySchema,
    responses: { 200: routeSchema },
  }).handle(async ({ query }) => ({
    status: 200,
    body: await routing.findRoute(query.from, query.to),
  }));
}
