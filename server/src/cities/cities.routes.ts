import type { Dependencies } from '../dependencies.js';
import { type Api, registerEndpoint } from '../http/register-endpoint.js';
import type { SessionUser } from '../sessions/sessions.repository.js';
import {
  cityFocusSchema,
  cityListSchema,
  citySearchQuerySchema,
  geoIdParamsSchema,
  MAX_QUERY_LENGTH,
  MIN_QUERY_LENGTH,
  positionQuerySchema,
} from './cities.schemas.js';
import { type Caller, createCityService } from './cities.service.js';
import type { Position } from './radius-filter.js';

function toCaller(user: SessionUser | undefined, { lat, lng }: Partial<Position>): Caller {
  const position = lat === undefined || lng === undefined ? undefined : { lat, lng };
  return { isMember: user !== undefined, position };
}

export function registerCityRoutes(api: Api, dependencies: Dependencies): void {
  const { searchCities, getCityFocus } = createCityService(dependencies);

  registerEndpoint(api, {
    method: 'get',
    path: '/cities',
    operationId: 'searchCities',
    summary: 'Find up to ten cities by name, optionally followed by a region or country',
    authentication: 'optional',
    query: citySearchQuerySchema,
    limits: { minCityQueryLength: MIN_QUERY_LENGTH, maxCityQueryLength: MAX_QUERY_LENGTH },
    responses: { 200: cityListSchema },
  }).handle(async ({ user, query }) => ({
    status: 200,
    body: { cities: await searchCities(query.q, toCaller(user, query)) },
  }));

  registerEndpoint(api, {
    method: 'get',
    path: '/cities/:geoId/focus',
    operationId: 'getCityFocus',
    summary: "Get the city's densest cluster of current exhibitions, or else its centre",
    authentication: 'optional',
    params: geoIdParamsSchema,
    query: positionQuerySchema,
    responses: { 200: cityFocusSchema },
  }).handle(async ({ user, params, query }) => ({
    status: 200,
    body: await getCityFocus(params.geoId, toCaller(user, query)),
  }));
}
