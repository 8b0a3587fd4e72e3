import { findNearestCity } from '../cities/cities.repository.js';
import type { Dependencies } from '../dependencies.js';
import { assertIsEditor } from '../editors/authorization.js';
import { runEdit } from '../editors/editing-context.js';
import { editorListingsSchema } from '../editors/editors.schemas.js';
import { getEditorListings } from '../editors/editors.service.js';
import { type Api, registerEndpoint } from '../http/register-endpoint.js';
import { idParamsSchema } from '../http/schemas.js';
import {
  citySuggestionQuerySchema,
  citySuggestionSchema,
  venueInputSchema,
  venuePatchSchema,
} from './venues-editing.schemas.js';
import { createVenue, deleteVenue, updateVenue } from './venues-editing.service.js';
import { venueSchema } from './venues.schemas.js';

export function registerVenueEditingRoutes(api: Api, dependencies: Dependencies): void {
  const { database, getNow } = dependencies;

  registerEndpoint(api, {
    method: 'get',
    path: '/editor/listings',
    operationId: 'getEditorListings',
    summary: "List the editor's venues and their exhibitions of every status",
    authentication: 'required',
    responses: { 200: editorListingsSchema },
  }).handle(async ({ user }) => {
    assertIsEditor(user);
    return { status: 200, body: await getEditorListings(database, user.editorVenueIds, getNow()) };
  });

  registerEndpoint(api, {
    method: 'get',
    path: '/editor/city-suggestion',
    operationId: 'suggestCity',
    summary: "Suggest the city and country of a venue's entrance",
    authentication: 'required',
    query: citySuggestionQuerySchema,
    responses: { 200: citySuggestionSchema },
  }).handle(async ({ user, query }) => {
    assertIsEditor(user);
    const city = await findNearestCity(database, query);
    const suggestion = city ? { city: city.name, countryCode: city.countryCode } : null;
    return { status: 200, body: { suggestion } };
  });

  registerEndpoint(api, {
    method: 'post',
    path: '/venues',
    operationId: 'createVenue',
    summary: 'Create a venue or booth, to which the editor gets rights',
    authentication: 'required',
    body: venueInputSchema,
    responses: { 201: venueSchema },
  }).handle(async ({ user, body }) => ({
    status: 201,
    body: await runEdit(dependencies, user, (context) => createVenue(context, body)),
  }));

  registerEndpoint(api, {
    method: 'patch',
    path: '/venues/:id',
    operationId: 'updateVenue',
    summary: 'Update a venue',
    authentication: 'required',
    params: idParamsSchema,
    body: venuePatchSchema,
    responses: { 200: venueSchema },
  }).handle(async ({ user, params, body }) => ({
    status: 200,
    body: await runEdit(dependencies, user, (context) => updateVenue(context, params.id, body)),
  }));

  registerEndpoint(api, {
    method: 'delete',
    path: '/venues/:id',
    operationId: 'deleteVenue',
    summary: 'Delete a venue with its exhibitions and fair editions',
    authentication: 'required',
    params: idParamsSchema,
    responses: { 204: null },
  }).handle(async ({ user, params }) => {
    await runEdit(dependencies, user, (context) => deleteVenue(context, params.id));
    return { status: 204 };
  });
}
