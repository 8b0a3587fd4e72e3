import { z } from 'zod';
import { formattedDateSchema, formattedInstantSchema } from '../http/schemas.js';

const exhibitionStatusSchema = z
  .enum(['draft', 'published', 'archived'])
  .meta({ id: 'ExhibitionStatus' });

export const exhibitionSummarySchema = z
  .object({
    id: z.string(),
    venueId: z.string(),
    venueName: z.string(),
    fairId: z.string().nullable(),
    title: z.string(),
    artistNames: z.string().describe("The editor's text, or else the artists of the works."),
    coverImageUrl: z
      .string()
      .nullable()
      .describe("The editor's choice, or else the first image among the works."),
    coverImageAspectRatio: z.number().nullable(),
    coverImageColor: z.string().nullable(),
    startDate: formattedDateSchema,
    endDate: formattedDateSchema,
    startsAt: formattedInstantSchema.describe('When startDate begins at the venue.'),
    endsAt: formattedInstantSchema.describe('When endDate is over at the venue.'),
    status: exhibitionStatusSchema,
    thumbsUp: z.number(),
    thumbsDown: z.number(),
  })
  .meta({ id: 'ExhibitionSummary' });

export type ExhibitionSummary = z.infer<typeof exhibitionSummarySchema>;
