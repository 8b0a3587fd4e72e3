import { promisify } from 'node:util';
import type { Request, Response } from 'express';
import multer, { MulterError } from 'multer';
import { z } from 'zod';
import { createValidationError, HttpError } from './problem.js';

export const fileBodySchema = z.object({ file: z.file() });

/** Reads the multipart field `file` into memory. Call it only after authorising the caller. */
export async function readUploadedFile(
  request: Request,
  response: Response,
  maxByteCount: number,
): Promise<Buffer> {
  if (!request.is('multipart/form-data')) {
    const contentType = request.get('Content-Type') ?? '(missing)';
    const detail = `Content-Type ${contentType} is not multipart/form-data`;
    throw new HttpError(415, 'unsupported_media_type', detail);
  }
  const limits = { fileSize: maxByteCount, files: 1, fields: 10, fieldSize: 1024 };
  try {
    await promisify(multer({ limits }).single('file'))(request, response);
  } catch (error) {
    if (error instanceof MulterError && error.code === 'LIMIT_FILE_SIZE') {
      const contentLength = request.get('Content-Length');
      const size = contentLength ? `in a body of ${contentLength} bytes ` : '';
      const detail = `file ${size}exceeds the limit of ${maxByteCount} bytes`;
      throw new HttpError(413, 'file_too_large', detail);
    }
    const message = 'body is not a complete multipart form whose only file field is file';
    throw createValidationError({ parameter: 'file', message });
  }
  if (request.file) return request.file.buffer;
  throw createValidationError({ parameter: 'file', message: 'file is required' });
}
