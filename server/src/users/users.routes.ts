import type { Dependencies } from '../dependencies.js';
import { type Api, registerEndpoint } from '../http/register-endpoint.js';
import { assertReauthenticated } from '../mfa/mfa.service.js';
import { deleteUser, getUser, updateUser } from './users.repository.js';
import { supportSchema, userSchema, userUpdateSchema } from './users.schemas.js';

export function registerUserRoutes(api: Api, dependencies: Dependencies): void {
  const { config, database } = dependencies;

  registerEndpoint(api, {
    method: 'get',
    path: '/me',
    operationId: 'getCurrentUser',
    summary: 'Get the signed-in user',
    authentication: 'required',
    responses: { 200: userSchema },
  }).handle(async ({ user }) => ({ status: 200, body: await getUser(database, user.id) }));

  registerEndpoint(api, {
    method: 'patch',
    path: '/me',
    operationId: 'updateCurrentUser',
    summary: 'Change the preferences of the signed-in user',
    authentication: 'required',
    body: userUpdateSchema,
    responses: { 200: userSchema },
  }).handle(async ({ user, body }) => {
    await updateUser(database, user.id, body);
    return { status: 200, body: await getUser(database, user.id) };
  });

  registerEndpoint(api, {
    method: 'delete',
    path: '/me',
    operationId: 'deleteCurrentUser',
    summary: 'Delete the account with its visits and reviews; needs a fresh code under two-factor',
    authentication: 'required',
    responses: { 204: null },
  }).handle(async ({ user }) => {
    await assertReauthenticated(dependencies, user);
    await deleteUser(database, user);
    return { status: 204 };
  });

  registerEndpoint(api, {
    method: 'get',
    path: '/support',
    operationId: 'getSupportContact',
    summary: "Get the operator's contact address",
    authentication: 'none',
    responses: { 200: supportSchema },
  }).handle(() => ({ status: 200, body: { supportEmail: config.supportEmail } }));
}
