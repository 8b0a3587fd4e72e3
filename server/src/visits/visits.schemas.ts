import { z } from 'zod';
import { nextCursorSchema } from '../database/pagination.js';
import { exhibitionSummarySchema } from '../exhibitions/exhibition-summary.schemas.js';
import { idSchema, instantSchema, latitudeSchema, longitudeSchema } from '../http/schemas.js';
import { ownReviewSchema } from '../reviews/reviews.schemas.js';

export const visitInputSchema = z
  .object({
    exhibitionId: idSchema,
    lat: latitudeSchema,
    lng: longitudeSchema,
    accuracyM: z.number().min(0),
    arrivedAt: z.iso
      .datetime({ offset: true })
      .optional()
      .describe('The time of the location fix. The default is now.'),
  })
  .meta({ id: 'VisitInput' });

export const visitSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    exhibitionId: z.string(),
    arrivedAt: instantSchema,
    lat: z.number(),
    lng: z.number(),
    accuracyM: z.number(),
  })
  .meta({ id: 'Visit' });

const visitedExhibitionSchema = z
  .object({
    ...exhibitionSummarySchema.pick({
      id: true,
      title: true,
      venueId: true,
      venueName: true,
      coverImageUrl: true,
      coverImageAspectRatio: true,
      coverImageColor: true,
    }).shape,
    city: z.string(),
    isListed: z.boolean().describe('False once the exhibition is deleted or a draft again.'),
  })
  .meta({ id: 'VisitedExhibition' });

const visitEntrySchema = z
  .object({
    arrivedAt: instantSchema,
    exhibition: visitedExhibitionSchema,
    review: ownReviewSchema.pick({ thumb: true, text: true }).nullable(),
  })
  .meta({ id: 'VisitEntry' });

export const visitPageSchema = z
  .object({
    visits: z.array(visitEntrySchema),
    nextCursor: nextCursorSchema,
    visitCount: z.number().describe('Over all pages, like cityCount.'),
    cityCount: z.number(),
  })
  .meta({ id: 'VisitPage' });

export const visitedIdsSchema = z
  .object({
    exhibitionIds: z.array(z.string()),
    venueIds: z
      .array(z.string())
      .describe(
        "The venues whose visited exhibition is still current. A booth counts as its fair's venue.",
      ),
  })
  .meta({ id: 'VisitedIds' });

export type VisitInput = z.infer<typeof visitInputSchema>;
