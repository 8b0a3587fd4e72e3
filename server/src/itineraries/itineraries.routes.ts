import type { Dependencies } from '../dependencies.js';
import { type Api, registerEndpoint } from '../http/register-endpoint.js';
import { itineraryRequestSchema, itinerarySchema } from './itineraries.schemas.js';
import { planItinerary } from './itineraries.service.js';

export function registerItineraryRoutes(api: Api, dependencies: Dependencies): void {
  registerEndpoint(api, {
    method: 'post',
    path: '/itineraries',
    operationId: 'planItinerary',
    summary: 'Plan a walk through exhibitions within their opening hours; nothing is stored',
    authentication: 'none',
    rateLimit: 'itineraries',
    body: itineraryRequestSchema,
    responses: { 200: itinerarySchema },
  }).handle(async ({ body }) => ({ status: 200, body: await planItinerary(dependencies, body) }));
}
