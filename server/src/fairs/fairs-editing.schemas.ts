import { z } from 'zod';
import { clientIdSchema } from '../editors/editors.schemas.js';
import { dateSchema, idSchema } from '../http/schemas.js';

const fairFieldsSchema = z.object({
  venueId: idSchema.describe('A venue of kind fair. It cannot change.'),
  name: z.string().trim().min(1).max(200),
  startDate: dateSchema,
  endDate: dateSchema,
});

export const fairInputSchema = fairFieldsSchema
  .extend({ id: clientIdSchema })
  .meta({ id: 'FairInput' });

export const fairPatchSchema = fairFieldsSchema.partial().meta({ id: 'FairPatch' });

export type FairInput = z.output<typeof fairInputSchema>;
export type FairPatch = z.output<typeof fairPatchSchema>;
