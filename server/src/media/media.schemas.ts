import { z } from 'zod';
import { createNumberParameter } from '../http/schemas.js';
import { IMAGE_WIDTHS } from './image-files.js';

export const imageParamsSchema = z.object({
  name: z.string().regex(/^[\w-]{1,100}\.(jpg|png)$/, 'expected the name of an uploaded image'),
});

export const imageQuerySchema = z.object({
  width: createNumberParameter(z.literal(IMAGE_WIDTHS)).optional(),
});

export const uploadedImageSchema = z
  .object({ imageUrl: z.string(), imageAspectRatio: z.number(), imageColor: z.string() })
  .meta({ id: 'UploadedImage' });
