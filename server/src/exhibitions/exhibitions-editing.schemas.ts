import { z } from 'zod';
import { clientIdSchema, imageUrlInputSchema } from '../editors/editors.schemas.js';
import { dateSchema, idSchema } from '../http/schemas.js';

const exhibitionFieldsSchema = z.object({
  venueId: idSchema.describe('It cannot change.'),
  title: z.string().trim().min(1).max(200),
  text: z.string().trim().max(5000).optional(),
  startDate: dateSchema,
  endDate: dateSchema,
  fairId: idSchema.nullable().optional().describe("A booth's exhibitions take its fair."),
  artistNames: z
    .string()
    .trim()
    .max(500)
    .nullable()
    .optional()
    .describe('Null or empty for the artists of the works.'),
  coverImageUrl: imageUrlInputSchema.optional(),
  status: z
    .enum(['draft', 'published', 'archived'])
    .optional()
    .describe('Archived requires an endDate that has passed, and published then becomes archived.'),
});

export const exhibitionInputSchema = exhibitionFieldsSchema
  .extend({ id: clientIdSchema })
  .meta({ id: 'ExhibitionInput' });

export const exhibitionPatchSchema = exhibitionFieldsSchema
  .partial()
  .meta({ id: 'ExhibitionPatch' });

export type ExhibitionInput = z.output<typeof exhibitionInputSchema>;
export type ExhibitionPatch = z.output<typeof exhibitionPatchSchema>;
