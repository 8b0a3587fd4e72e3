import type { Dependencies } from '../dependencies.js';
import { createNotFoundError } from '../http/problem.js';
import { type Api, registerEndpoint } from '../http/register-endpoint.js';
import { idParamsSchema } from '../http/schemas.js';
import { readListingView } from '../listings/current.js';
import { toVenueDetails } from './venue-details.js';
import {
  venueDetailsSchema,
  venueQuerySchema,
  viewportQuerySchema,
  viewportSchema,
} from './venues.schemas.js';
import { createViewportService } from './viewport.service.js';

export function registerVenueRoutes(api: Api, dependencies: Dependencies): void {
  const { getViewport } = createViewportService(dependencies);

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
    body: await getViewport(query.bbox, query.filter),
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
    const view = await readListingView(dependencies, query.filter);
    const venue = view.index.findVenue(params.id);
    if (!venue) throw createNotFoundError('venue', params.id);
    return { status: 200, body: toVenueDetails(view, venue) };
  });
}
