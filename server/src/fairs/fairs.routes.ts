import { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import { type Api, registerEndpoint } from '../http/register-endpoint.js';
import { findCurrentAndUpcomingFairs } from './fairs.repository.js';
import { fairSchema } from './fairs.schemas.js';

export function registerFairRoutes(api: Api, { database, getNow }: Dependencies): void {
  registerEndpoint(api, {
    method: 'get',
    path: '/fairs',
    operationId: 'listFairs',
    summary: 'List current and upcoming fairs',
    authentication: 'none',
    responses: { 200: z.object({ fairs: z.array(fairSchema) }) },
  }).handle(async () => ({
    status: 200,
    body: { fairs: await findCurrentAndUpcomingFairs(database, getNow()) },
  }));
}
