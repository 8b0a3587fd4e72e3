import type { Dependencies } from '../dependencies.js';
import { getClientAddress } from '../http/rate-limits.js';
import { type Api, registerEndpoint } from '../http/register-endpoint.js';
import { createChallengeService } from '../mfa/challenges.service.js';
import { deleteSession } from '../sessions/sessions.repository.js';
import { linkRequestSchema, linkTokenSchema, verificationSchema } from './auth.schemas.js';
import { verifyLink } from './auth.service.js';
import { createLinkSender } from './link-sender.js';

export function registerAuthRoutes(api: Api, dependencies: Dependencies): void {
  const sendLink = createLinkSender(dependencies);
  const challenges = createChallengeService(dependencies);

  registerEndpoint(api, {
    method: 'post',
    path: '/auth/link',
    operationId: 'requestSignInLink',
    summary: 'Mail a sign-in link, which is valid once and for one hour',
    authentication: 'none',
    body: linkRequestSchema,
    responses: { 202: null },
  }).handle(async ({ body, request }) => {
    await sendLink(body.email, getClientAddress(request));
    return { status: 202 };
  });

  registerEndpoint(api, {
    method: 'post',
    path: '/auth/verify',
    operationId: 'verifySignInLink',
    summary: "Exchange a link's token for a session, or for a challenge when two-factor is on",
    authentication: 'none',
    body: linkTokenSchema,
    responses: { 200: verificationSchema },
  }).handle(async ({ body, request }) => ({
    status: 200,
    body: await verifyLink(dependencies, challenges, {
      token: body.token,
      clientAddress: getClientAddress(request),
    }),
  }));

  registerEndpoint(api, {
    method: 'post',
    path: '/auth/sign-out',
    operationId: 'signOut',
    summary: 'End the calling session',
    authentication: 'required',
    responses: { 204: null },
  }).handle(async ({ user }) => {
    await deleteSession(dependencies.database, user.sessionId);
    return { status: 204 };
  });
}
