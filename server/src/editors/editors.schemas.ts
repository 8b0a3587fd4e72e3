import { z } from 'zod';
import { exhibitionSummarySchema } from '../exhibitions/exhibition-summary.schemas.js';
import { exhibitionSchema } from '../exhibitions/exhibitions.schemas.js';
import { fairSchema } from '../fairs/fairs.schemas.js';
import { idSchema } from '../http/schemas.js';
import { venueSchema } from '../venues/venues.schemas.js';
import { wallSchema, workSchema } from '../works/works.schemas.js';

export const clientIdSchema = idSchema
  .optional()
  .describe('Chosen by the client. Repeating a request with the same id leaves one record.');

export const imageUrlInputSchema = z
  .string()
  .max(200)
  .nullable()
  .describe('An imageUrl from POST /media.');

const phaseSchema = z
  .enum(['draft', 'upcoming', 'current', 'archived'])
  .meta({ id: 'ExhibitionPhase' });

export const editorWorkSchema = z
  .object({
    ...workSchema.shape,
    exhibitionId: z.string(),
    missingDimensions: z.boolean(),
    missingImage: z.boolean(),
  })
  .meta({ id: 'EditorWork' });

export const editorWallSchema = z
  .object({ ...wallSchema.shape, works: z.array(editorWorkSchema) })
  .meta({ id: 'EditorWall' });

export const editorExhibitionSchema = z
  .object({ ...exhibitionSchema.shape, phase: phaseSchema, walls: z.array(editorWallSchema) })
  .meta({ id: 'EditorExhibition' });

const editorExhibitionSummarySchema = z
  .object({
    ...exhibitionSummarySchema.shape,
    phase: phaseSchema,
    workCount: z.int(),
    missingDimensionsCount: z.int(),
    missingImageCount: z.int(),
  })
  .meta({ id: 'EditorExhibitionSummary' });

const editorVenueSchema = z
  .object({
    ...venueSchema.shape,
    fairs: z.array(fairSchema).describe('The editions held at a venue of kind fair.'),
    parentFair: fairSchema.nullable().describe('The fair of a booth.'),
  })
  .meta({ id: 'EditorVenue' });

export const editorListingsSchema = z
  .object({
    venues: z.array(editorVenueSchema),
    exhibitions: z.array(editorExhibitionSummarySchema).describe('Latest endDate first.'),
  })
  .meta({ id: 'EditorListings' });

export type ExhibitionPhase = z.infer<typeof phaseSchema>;
