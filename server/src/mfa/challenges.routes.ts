import { challengeSchema, sessionSchema } from '../auth/auth.schemas.js';
import { startSession } from '../auth/auth.service.js';
import type { Dependencies } from '../dependencies.js';
import { HttpError } from '../http/problem.js';
import { getClientAddress } from '../http/rate-limits.js';
import { type Api, registerEndpoint } from '../http/register-endpoint.js';
import { createChallengeService } from './challenges.service.js';
import { findPhoneNumber, saveReauthentication } from './mfa.repository.js';
import { codeSubmissionSchema, resendRequestSchema } from './mfa.schemas.js';

/** The code step, at sign-in and before a sensitive change. */
export function registerChallengeRoutes(api: Api, dependencies: Dependencies): void {
  const { database, getNow } = dependencies;
  const challenges = createChallengeService(dependencies);

  registerEndpoint(api, {
    method: 'post',
    path: '/auth/mfa/verify',
    operationId: 'verifySignInCode',
    summary: 'Exchange a sign-in challenge and its code for a session',
    authentication: 'none',
    body: codeSubmissionSchema,
    responses: { 200: sessionSchema },
  }).handle(async ({ body }) => {
    const { userId } = await challenges.complete(body, { purpose: 'sign_in' });
    return { status: 200, body: await startSession(dependencies, userId) };
  });

  registerEndpoint(api, {
    method: 'post',
    path: '/auth/mfa/resend',
    operationId: 'resendCode',
    summary: 'Text a new code for any challenge, replacing its earlier code',
    authentication: 'none',
    body: resendRequestSchema,
    responses: { 202: null },
  }).handle(async ({ body, request }) => {
    await challenges.resendCode(body.challengeToken, getClientAddress(request));
    return { status: 202 };
  });

  registerEndpoint(api, {
    method: 'post',
    path: '/auth/mfa/challenge',
    operationId: 'startReauthentication',
    summary: 'Text a code to the enrolled number, ahead of a change that needs a fresh code',
    authentication: 'required',
    responses: { 200: challengeSchema },
  }).handle(async ({ user, request }) => {
    const phoneNumber = await findPhoneNumber(database, user.id);
    if (!phoneNumber) throw new HttpError(409, 'mfa_not_enabled', 'mfaEnabled is false');
    const challenge = { userId: user.id, phoneNumber, purpose: 'reauthentication' } as const;
    return { status: 200, body: await challenges.start(challenge, getClientAddress(request)) };
  });

  registerEndpoint(api, {
    method: 'post',
    path: '/auth/mfa/reauthenticate',
    operationId: 'reauthenticate',
    summary: 'Allow this session to change two-factor or delete the account for five minutes',
    authentication: 'required',
    body: codeSubmissionSchema,
    responses: { 204: null },
  }).handle(async ({ user, body }) => {
    await challenges.complete(body, { purpose: 'reauthentication', userId: user.id });
    await saveReauthentication(database, user.sessionId, getNow());
    return { status: 204 };
  });
}
