import { promisify } from 'node:util';
import express, { type Request, type Response } from 'express';
import { HttpError } from './problem.js';

const MAX_JSON_BYTES = 1024 * 1024;
const parseJson = promisify(express.json({ limit: MAX_JSON_BYTES }));

/** Returns the parsed body, or an empty object when the request has none. */
export async function readJsonBody(request: Request, response: Response): Promise<unknown> {
  const contentLength = request.get('Content-Length');
  if (contentLength !== '0' && request.is('json') === false) {
    const contentType = request.get('Content-Type') ?? '(missing)';
    throw new HttpError(
      415,
      'unsupported_media_type',
      `Content-Type ${contentType} is not application/json`,
    );
  }
  try {
    await parseJson(request, response);
  } catch (error) {
    if (error instanceof Error && 'type' in error && error.type === 'entity.too.large') {
      const size = contentLength ? `of ${contentLength} bytes ` : '';
      throw new HttpError(
        413,
        'body_too_large',
        `body ${size}exceeds the limit of ${MAX_JSON_BYTES} bytes`,
      );
    }
    throw new HttpError(400, 'invalid_request', 'body is not a UTF-8 JSON object');
  }
  return request.body ?? {};
}
