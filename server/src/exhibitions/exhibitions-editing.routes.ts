import type { Dependencies } from '../dependencies.js';
import { authorizeExhibition } from '../editors/authorization.js';
import { runEdit } from '../editors/editing-context.js';
import { editorExhibitionSchema } from '../editors/editors.schemas.js';
import { getEditorExhibition } from '../editors/editors.service.js';
import { type Api, registerEndpoint } from '../http/register-endpoint.js';
import { idParamsSchema } from '../http/schemas.js';
import { exhibitionInputSchema, exhibitionPatchSchema } from './exhibitions-editing.schemas.js';
import {
  createExhibition,
  deleteExhibition,
  updateExhibition,
} from './exhibitions-editing.service.js';

export function registerExhibitionEditingRoutes(api: Api, dependencies: Dependencies): void {
  const { database, getNow } = dependencies;

  registerEndpoint(api, {
    method: 'get',
    path: '/editor/exhibitions/:id',
    operationId: 'getEditorExhibition',
    summary: 'Get an exhibition for editing',
    authentication: 'required',
    params: idParamsSchema,
    responses: { 200: editorExhibitionSchema },
  }).handle(async ({ user, params }) => {
    await authorizeExhibition(database, user, params.id);
    return { status: 200, body: await getEditorExhibition(database, params.id, getNow()) };
  });

  registerEndpoint(api, {
    method: 'post',
    path: '/exhibitions',
    operationId: 'createExhibition',
    summary: 'Create an exhibition, by default as a draft',
    authentication: 'required',
    body: exhibitionInputSchema,
    responses: { 201: editorExhibitionSchema },
  }).handle(async ({ user, body }) => ({
    status: 201,
    body: await runEdit(dependencies, user, (context) => createExhibition(context, body)),
  }));

  registerEndpoint(api, {
    method: 'patch',
    path: '/exhibitions/:id',
    operationId: 'updateExhibition',
    summary: 'Update, publish or unpublish an exhibition',
    authentication: 'required',
    params: idParamsSchema,
    body: exhibitionPatchSchema,
    responses: { 200: editorExhibitionSchema },
  }).handle(async ({ user, params, body }) => ({
    status: 200,
    body: await runEdit(dependencies, user, (context) =>
      updateExhibition(context, params.id, body),
    ),
  }));

  registerEndpoint(api, {
    method: 'delete',
    path: '/exhibitions/:id',
    operationId: 'deleteExhibition',
    summary: 'Delete an exhibition with its walls and works, and hide its reviews',
    authentication: 'required',
    params: idParamsSchema,
    responses: { 204: null },
  }).handle(async ({ user, params }) => {
    await runEdit(dependencies, user, (context) => deleteExhibition(context, params.id));
    return { status: 204 };
  });
}
