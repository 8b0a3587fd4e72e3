import type { Dependencies } from '../dependencies.js';
import { runEdit } from '../editors/editing-context.js';
import { type Api, registerEndpoint } from '../http/register-endpoint.js';
import { idParamsSchema } from '../http/schemas.js';
import { fairInputSchema, fairPatchSchema } from './fairs-editing.schemas.js';
import { createFair, deleteFair, updateFair } from './fairs-editing.service.js';
import { fairSchema } from './fairs.schemas.js';

export function registerFairEditingRoutes(api: Api, dependencies: Dependencies): void {
  registerEndpoint(api, {
    method: 'post',
    path: '/fairs',
    operationId: 'createFair',
    summary: 'Create an edition of a fair',
    authentication: 'required',
    body: fairInputSchema,
    responses: { 201: fairSchema },
  }).handle(async ({ user, body }) => ({
    status: 201,
    body: await runEdit(dependencies, user, (context) => createFair(context, body)),
  }));

  registerEndpoint(api, {
    method: 'patch',
    path: '/fairs/:id',
    operationId: 'updateFair',
    summary: 'Update an edition of a fair',
    authentication: 'required',
    params: idParamsSchema,
    body: fairPatchSchema,
    responses: { 200: fairSchema },
  }).handle(async ({ user, params, body }) => ({
    status: 200,
    body: await runEdit(dependencies, user, (context) => updateFair(context, params.id, body)),
  }));

  registerEndpoint(api, {
    method: 'delete',
    path: '/fairs/:id',
    operationId: 'deleteFair',
    summary: "Delete an edition that holds no other editor's booths or exhibitions",
    authentication: 'required',
    params: idParamsSchema,
    responses: { 204: null },
  }).handle(async ({ user, params }) => {
    await runEdit(dependencies, user, (context) => deleteFair(context, params.id));
    return { status: 204 };
  });
}
