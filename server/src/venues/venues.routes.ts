import type { Dependencies } from '../dependencies.js';
import { type Api, registerEndpoint } from '../http/register-endpoint.js';
import { idParamsSchema } from '../http/schemas.js';
import {
  venueDetailsSchema,
  venueQuerySchema,
  viewportQuerySchema,
  viewportSchema,
} from './venues.schemas.js';
import { getVenue, loadVenueDetails } from './venues.service.js';
import { createViewportReader } from './viewport.service.js';

export function registerVenueRoutes(api: Api, { database, getNow }: Dependencies): void {
  const readViewport = createViewportReader(database);

  registerEndpoint(api, {
    method: 'get',
    path: '/venues',
    operationId: 'getViewport',
    summary: 'List the venues with current exhibitions in a viewport',
    authentication: 'none',
    query: viewportQuerySchema,
    responses: { 200: viewportSchema },
  }).handle(async ({ query }) => ({
    status: 200,
    body: await readViewport({ ...query.bbox, filter: query.filter, now: getNow() }),
  }));

  registerEndpoint(api, {
    method: 'get',
    path: '/venues/:id',
    operationId: 'getVenue',
    summary: 'Get a venue with its current exhibitions',
    authentication: 'none',
    params: idParamsSchema,
    query: venueQuerySchema,
    responses: { 200: venueDetailsSchema },
  }).handle(async ({ params, query }) => {
    const now = getNow();
    const venue = await getVenue(database, params.id, now);
    const addDetails = await loadVenueDetails(database, [venue], query.filter, now);
    return { status: 200, body: addDetails(venue) };
  });
}
