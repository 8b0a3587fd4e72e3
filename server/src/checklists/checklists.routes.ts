import type { Dependencies } from '../dependencies.js';
import { authorizeExhibition } from '../editors/authorization.js';
import { runEdit } from '../editors/editing-context.js';
import { editorExhibitionSchema } from '../editors/editors.schemas.js';
import { type Api, registerEndpoint } from '../http/register-endpoint.js';
import { idParamsSchema } from '../http/schemas.js';
import { fileBodySchema, readUploadedFile } from '../http/uploaded-file.js';
import { parseChecklist } from './checklist-parser.js';
import {
  checklistImportSchema,
  checklistPreviewSchema,
  checklistQuerySchema,
} from './checklists.schemas.js';
import { importChecklist } from './checklists.service.js';

const MAX_CHECKLIST_BYTES = 2 * 1024 * 1024;

export function registerChecklistRoutes(api: Api, dependencies: Dependencies): void {
  registerEndpoint(api, {
    method: 'post',
    path: '/exhibitions/:id/checklist/preview',
    operationId: 'previewChecklist',
    summary: 'Read a CSV checklist of at most 2 MB, without saving anything',
    authentication: 'required',
    params: idParamsSchema,
    query: checklistQuerySchema,
    multipartBody: fileBodySchema,
    limits: { maxChecklistBytes: MAX_CHECKLIST_BYTES },
    responses: { 200: checklistPreviewSchema },
  }).handle(async ({ user, params, query, request, response }) => {
    await authorizeExhibition(dependencies.database, user, params.id);
    const file = await readUploadedFile(request, response, MAX_CHECKLIST_BYTES);
    return { status: 200, body: parseChecklist(file, query.unit) };
  });

  registerEndpoint(api, {
    method: 'post',
    path: '/exhibitions/:id/checklist',
    operationId: 'importChecklist',
    summary: 'Add previewed works, laid out across as many new walls as they need',
    authentication: 'required',
    params: idParamsSchema,
    body: checklistImportSchema,
    responses: { 201: editorExhibitionSchema },
  }).handle(async ({ user, params, body }) => ({
    status: 201,
    body: await runEdit(dependencies, user, (context) => importChecklist(context, params.id, body)),
  }));
}
