import { sql } from 'kysely';
import { z } from 'zod';
import type { Dependencies } from '../dependencies.js';
import { type Api, registerEndpoint } from '../http/register-endpoint.js';

export function registerHealthRoutes(api: Api, { database }: Dependencies): void {
  registerEndpoint(api, {
    method: 'get',
    path: '/health',
    operationId: 'getHealth',
    summary: 'Check that the database answers',
    authentication: 'none',
    responses: { 200: z.object({ status: z.literal('ok') }) },
  }).handle(async () => {
    await sql`select 1`.execute(database);
    return { status: 200, body: { status: 'ok' } };
  });
}
