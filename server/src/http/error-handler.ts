import { STATUS_CODES } from 'node:http';
import type { ErrorRequestHandler } from 'express';
import type { Logger } from 'pino';
import { isDatabaseUnavailableError } from '../database/errors.js';
import { HttpError, type Problem, PROBLEM_CONTENT_TYPE } from './problem.js';

function convertToHttpError(error: unknown): HttpError {
  if (error instanceof HttpError) return error;
  // The router throws URIError for a path parameter with invalid percent-encoding.
  if (error instanceof URIError) return new HttpError(400, 'invalid_request', error.message);
  if (isDatabaseUnavailableError(error)) {
    return new HttpError(503, 'database_unavailable', 'The database is unavailable', {
      retryAfterSeconds: 1,
    });
  }
  return new HttpError(500, 'internal_error', 'Internal server error');
}

export function createErrorHandler(logger: Logger): ErrorRequestHandler {
  return (error: unknown, _request, response, next) => {
    if (response.headersSent) return next(error);
    const { status, code, message, options } = convertToHttpError(error);
    const { errors, retryAfterSeconds } = options;
    if (status >= 500) logger.error({ error, code }, 'Request failed');
    if (status === 401) response.set('WWW-Authenticate', 'Bearer');
    if (retryAfterSeconds) response.set('Retry-After', String(retryAfterSeconds));
    const title = STATUS_CODES[status] ?? 'Error';
    const problem: Problem = { title, status, code, detail: message, errors, retryAfterSeconds };
    response
      .status(status)
      .set('Cache-Control', 'no-store')
      .type(PROBLEM_CONTENT_TYPE)
      .json(problem);
  };
}
