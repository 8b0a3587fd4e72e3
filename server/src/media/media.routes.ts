import type { Dependencies } from '../dependencies.js';
import { assertIsEditor } from '../editors/authorization.js';
import { createNotFoundError } from '../http/problem.js';
import { consumeRateLimit, createMemoryRateLimiter } from '../http/rate-limits.js';
import { type Api, registerEndpoint } from '../http/register-endpoint.js';
import { fileBodySchema, readUploadedFile } from '../http/uploaded-file.js';
import { imageParamsSchema, imageQuerySchema, uploadedImageSchema } from './media.schemas.js';
import { readImage, storeImage } from './media.service.js';

const MAX_IMAGE_BYTES = 15 * 1024 * 1024;

export function registerMediaRoutes(api: Api, dependencies: Dependencies): void {
  const uploadLimiter = createMemoryRateLimiter('uploads', dependencies.rateLimits.uploads);

  registerEndpoint(api, {
    method: 'post',
    path: '/media',
    operationId: 'uploadImage',
    summary: 'Upload a JPEG or PNG image of at most 15 MB and 100 megapixels',
    authentication: 'required',
    multipartBody: fileBodySchema,
    limits: { maxImageBytes: MAX_IMAGE_BYTES },
    responses: { 201: uploadedImageSchema },
  }).handle(async ({ user, request, response }) => {
    assertIsEditor(user);
    await consumeRateLimit(uploadLimiter, user.id);
    const file = await readUploadedFile(request, response, MAX_IMAGE_BYTES);
    const { name, width, height, color } = await storeImage(dependencies, file);
    return {
      status: 201,
      body: { imageUrl: `/media/${name}`, imageAspectRatio: width / height, imageColor: color },
    };
  });

  registerEndpoint(api, {
    method: 'get',
    path: '/media/:name',
    operationId: 'getImage',
    summary: 'Get an image, optionally scaled down to a width',
    authentication: 'none',
    rateLimit: 'none',
    params: imageParamsSchema,
    query: imageQuerySchema,
    responses: { 200: 'image/*' },
  }).handle(async ({ params: { name }, query }) => {
    const body = await readImage(dependencies.config.mediaDirectory, name, query.width);
    if (!body) throw createNotFoundError('image', name);
    const headers = {
      'Content-Type': name.endsWith('.png') ? 'image/png' : 'image/jpeg',
      'Cache-Control': 'public, max-age=31536000, immutable',
    };
    return { status: 200, headers, body };
  });
}
