import type { Dependencies } from '../dependencies.js';
import { authorizeWork } from '../editors/authorization.js';
import { runEdit } from '../editors/editing-context.js';
import { editorWorkSchema } from '../editors/editors.schemas.js';
import { getEditorWork } from '../editors/editors.service.js';
import { type Api, registerEndpoint } from '../http/register-endpoint.js';
import { idParamsSchema } from '../http/schemas.js';
import { workInputSchema, workPatchSchema } from './works-editing.schemas.js';
import { createWork, deleteWork, updateWork } from './works-editing.service.js';

export function registerWorkEditingRoutes(api: Api, dependencies: Dependencies): void {
  const { database } = dependencies;

  registerEndpoint(api, {
    method: 'get',
    path: '/editor/works/:id',
    operationId: 'getEditorWork',
    summary: 'Get a work for editing',
    authentication: 'required',
    params: idParamsSchema,
    responses: { 200: editorWorkSchema },
  }).handle(async ({ user, params }) => {
    await authorizeWork(database, user, params.id);
    return { status: 200, body: await getEditorWork(database, params.id) };
  });

  registerEndpoint(api, {
    method: 'post',
    path: '/walls/:id/works',
    operationId: 'createWork',
    summary: 'Add a work to a wall',
    authentication: 'required',
    params: idParamsSchema,
    body: workInputSchema,
    responses: { 201: editorWorkSchema },
  }).handle(async ({ user, params, body }) => ({
    status: 201,
    body: await runEdit(dependencies, user, (context) => createWork(context, params.id, body)),
  }));

  registerEndpoint(api, {
    method: 'patch',
    path: '/works/:id',
    operationId: 'updateWork',
    summary: 'Update or move a work',
    authentication: 'required',
    params: idParamsSchema,
    body: workPatchSchema,
    responses: { 200: editorWorkSchema },
  }).handle(async ({ user, params, body }) => ({
    status: 200,
    body: await runEdit(dependencies, user, (context) => updateWork(context, params.id, body)),
  }));

  registerEndpoint(api, {
    method: 'delete',
    path: '/works/:id',
    operationId: 'deleteWork',
    summary: 'Delete a work',
    authentication: 'required',
    params: idParamsSchema,
    responses: { 204: null },
  }).handle(async ({ user, params }) => {
    await runEdit(dependencies, user, (context) => deleteWork(context, params.id));
    return { status: 204 };
  });
}
