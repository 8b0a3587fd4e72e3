import type { Dependencies } from '../dependencies.js';
import { createNotFoundError } from '../http/problem.js';
import { type Api, registerEndpoint } from '../http/register-endpoint.js';
import { idParamsSchema } from '../http/schemas.js';
import { exhibitionSchema } from './exhibitions.schemas.js';
import { getExhibition } from './exhibitions.service.js';

export function registerExhibitionRoutes(api: Api, { database, getNow }: Dependencies): void {
  registerEndpoint(api, {
    method: 'get',
    path: '/exhibitions/:id',
    operationId: 'getExhibition',
    summary: 'Get an exhibition with its venue, walls and works',
    authentication: 'optional',
    params: idParamsSchema,
    responses: { 200: exhibitionSchema },
  }).handle(async ({ params, user }) => {
    const exhibition = await getExhibition(database, params.id, getNow(), user?.id);
    if (exhibition.status === 'draft' && !user?.editorVenueIds.includes(exhibition.venueId)) {
      throw createNotFoundError('exhibition', params.id);
    }
    return { status: 200, body: exhibition };
  });
}
