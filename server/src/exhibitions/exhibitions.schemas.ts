import { z } from 'zod';
import { fairSchema } from '../fairs/fairs.schemas.js';
import { ownReviewSchema } from '../reviews/reviews.schemas.js';
import { venueSchema } from '../venues/venues.schemas.js';
import { visitSchema } from '../visits/visits.schemas.js';
import { wallSchema } from '../works/works.schemas.js';
import { exhibitionSummarySchema } from './exhibition-summary.schemas.js';

export const exhibitionSchema = z
  .object({
    ...exhibitionSummarySchema.shape,
    text: z.string(),
    customArtistNames: z.string().nullable().describe('artistNames as the editor set it.'),
    customCoverImageUrl: z.string().nullable().describe('coverImageUrl as the editor set it.'),
    venue: venueSchema,
    fair: fairSchema.nullable(),
    walls: z.array(wallSchema),
    visit: visitSchema.nullable(),
    review: ownReviewSchema.nullable(),
  })
  .meta({ id: 'Exhibition' });

export type Exhibition = z.infer<typeof exhibitionSchema>;
