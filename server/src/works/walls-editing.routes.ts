import type { Dependencies } from '../dependencies.js';
import { runEdit } from '../editors/editing-context.js';
import { editorWallSchema } from '../editors/editors.schemas.js';
import { type Api, registerEndpoint } from '../http/register-endpoint.js';
import { idParamsSchema } from '../http/schemas.js';
import { createWall, deleteWall, layOutWall, updateWall } from './walls-editing.service.js';
import { MAX_WALL_COUNT, MAX_WORK_COUNT } from './work-limits.js';
import { wallInputSchema, wallPatchSchema } from './works-editing.schemas.js';

export function registerWallEditingRoutes(api: Api, dependencies: Dependencies): void {
  registerEndpoint(api, {
    method: 'post',
    path: '/exhibitions/:id/walls',
    operationId: 'createWall',
    summary: 'Add a wall, by default after the last',
    authentication: 'required',
    params: idParamsSchema,
    body: wallInputSchema,
    limits: { maxWallCount: MAX_WALL_COUNT, maxWorkCount: MAX_WORK_COUNT },
    responses: { 201: editorWallSchema },
  }).handle(async ({ user, params, body }) => ({
    status: 201,
    body: await runEdit(dependencies, user, (context) => createWall(context, params.id, body)),
  }));

  registerEndpoint(api, {
    method: 'patch',
    path: '/walls/:id',
    operationId: 'updateWall',
    summary: 'Resize or reorder a wall',
    authentication: 'required',
    params: idParamsSchema,
    body: wallPatchSchema,
    responses: { 200: editorWallSchema },
  }).handle(async ({ user, params, body }) => ({
    status: 200,
    body: await runEdit(dependencies, user, (context) => updateWall(context, params.id, body)),
  }));

  registerEndpoint(api, {
    method: 'post',
    path: '/walls/:id/layout',
    operationId: 'layOutWall',
    summary: "Space a wall's works evenly, with their centres at 150 cm",
    authentication: 'required',
    params: idParamsSchema,
    responses: { 200: editorWallSchema },
  }).handle(async ({ user, params }) => ({
    status: 200,
    body: await runEdit(dependencies, user, (context) => layOutWall(context, params.id)),
  }));

  registerEndpoint(api, {
    method: 'delete',
    path: '/walls/:id',
    operationId: 'deleteWall',
    summary: 'Delete a wall with its works',
    authentication: 'required',
    params: idParamsSchema,
    responses: { 204: null },
  }).handle(async ({ user, params }) => {
    await runEdit(dependencies, user, (context) => deleteWall(context, params.id));
    return { status: 204 };
  });
}
