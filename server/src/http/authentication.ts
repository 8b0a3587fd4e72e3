import type { Request } from 'express';
import type { Dependencies } from '../dependencies.js';
import { resumeSession, type SessionUser } from '../sessions/sessions.repository.js';
import type { Authentication } from './endpoint.js';
import { HttpError } from './problem.js';

/** An invalid token is a 401 even where it is optional, so that the app clears its session. */
export async function authenticateRequest(
  { database, getNow }: Dependencies,
  request: Request,
  authentication: Authentication,
): Promise<SessionUser | undefined> {
  const header = request.get('Authorization');
  if (authentication === 'none' || (authentication === 'optional' && !header)) return undefined;

  const token = header?.match(/^Bearer (\S+)$/i)?.[1];
  const user = token && (await resumeSession(database, token, getNow()));
  if (!user) {
    throw new HttpError(
      401,
      'unauthenticated',
      'The Authorization header has no valid bearer token',
    );
  }
  return user;
}
