import { challengeSchema } from '../auth/auth.schemas.js';
import type { Dependencies } from '../dependencies.js';
import { getClientAddress } from '../http/rate-limits.js';
import { type Api, registerEndpoint } from '../http/register-endpoint.js';
import { getUser } from '../users/users.repository.js';
import { userSchema } from '../users/users.schemas.js';
import { createChallengeService } from './challenges.service.js';
import { codeSubmissionSchema, enrollmentSchema } from './mfa.schemas.js';
import { disableMfa, enableMfa, assertReauthenticated } from './mfa.service.js';
import { parseMobileNumber } from './phone-number.js';

export function registerMfaRoutes(api: Api, dependencies: Dependencies): void {
  const { database } = dependencies;
  const challenges = createChallengeService(dependencies);

  registerEndpoint(api, {
    method: 'post',
    path: '/auth/mfa/enroll',
    operationId: 'enrollMfa',
    summary: 'Text a code to a new number; needs a fresh code when two-factor is already on',
    authentication: 'required',
    body: enrollmentSchema,
    responses: { 200: challengeSchema },
  }).handle(async ({ user, body, request }) => {
    await assertReauthenticated(dependencies, user);
    const phoneNumber = parseMobileNumber(body.phoneNumber, body.regionCode);
    const challenge = { userId: user.id, phoneNumber, purpose: 'enrollment' } as const;
    return { status: 200, body: await challenges.start(challenge, getClientAddress(request)) };
  });

  registerEndpoint(api, {
    method: 'post',
    path: '/auth/mfa/confirm',
    operationId: 'confirmMfa',
    summary: "Turn two-factor on with the new number's code, and end the other sessions",
    authentication: 'required',
    body: codeSubmissionSchema,
    responses: { 200: userSchema },
  }).handle(async ({ user, body }) => {
    const challenge = await challenges.complete(body, { purpose: 'enrollment', userId: user.id });
    await enableMfa(database, user, challenge.phoneNumber);
    return { status: 200, body: await getUser(database, user.id) };
  });

  registerEndpoint(api, {
    method: 'post',
    path: '/auth/mfa/disable',
    operationId: 'disableMfa',
    summary: 'Turn two-factor off and delete the number; needs a fresh code',
    authentication: 'required',
    responses: { 200: userSchema },
  }).handle(async ({ user }) => {
    await assertReauthenticated(dependencies, user);
    await disableMfa(database, user.id);
    return { status: 200, body: await getUser(database, user.id) };
  });
}
