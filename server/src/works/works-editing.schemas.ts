import { z } from 'zod';
import { clientIdSchema, imageUrlInputSchema } from '../editors/editors.schemas.js';
import { idSchema } from '../http/schemas.js';
import { MAX_SIDE_CM, MAX_WALL_COUNT, MAX_YEAR, MIN_SIDE_CM, MIN_YEAR } from './work-limits.js';
import { displayTypeSchema } from './works.schemas.js';

export const sideSchema = z.number().min(MIN_SIDE_CM).max(MAX_SIDE_CM);
const coordinateSchema = z.number().min(-MAX_SIDE_CM).max(MAX_SIDE_CM);

const wallFieldsSchema = z.object({
  widthCm: sideSchema,
  heightCm: sideSchema,
  order: z
    .int()
    .min(0)
    .max(MAX_WALL_COUNT)
    .optional()
    .describe('The index to move the wall to. The other walls shift.'),
});

export const wallInputSchema = wallFieldsSchema
  .extend({ id: clientIdSchema })
  .meta({ id: 'WallInput' });

export const wallPatchSchema = wallFieldsSchema
  .extend({ exhibitionId: idSchema.describe('It cannot change.') })
  .partial()
  .meta({ id: 'WallPatch' });

export const workCaptionSchema = z.object({
  artist: z.string().trim().max(200).optional(),
  title: z.string().trim().min(1).max(300),
  year: z.int().min(MIN_YEAR).max(MAX_YEAR).nullable().optional(),
  medium: z.string().trim().max(300).optional(),
  widthCm: sideSchema.nullable().optional(),
  heightCm: sideSchema.nullable().optional(),
});

const workFieldsSchema = workCaptionSchema.extend({
  displayType: displayTypeSchema.optional(),
  imageUrl: imageUrlInputSchema.optional(),
  xCm: coordinateSchema.optional().describe('Without it, the server positions the work.'),
  yCm: coordinateSchema.optional(),
});

export const workInputSchema = workFieldsSchema
  .extend({ id: clientIdSchema })
  .meta({ id: 'WorkInput' });

export const workPatchSchema = workFieldsSchema
  .extend({ wallId: idSchema.describe('Moves the work to another wall of its exhibition.') })
  .partial()
  .meta({ id: 'WorkPatch' });

export type WallInput = z.output<typeof wallInputSchema>;
export type WallPatch = z.output<typeof wallPatchSchema>;
export type WorkInput = z.output<typeof workInputSchema>;
export type WorkPatch = z.output<typeof workPatchSchema>;
