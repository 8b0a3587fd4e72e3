import { z } from 'zod';
import { nextCursorSchema } from '../database/pagination.js';
import { instantSchema } from '../http/schemas.js';

const MAX_TEXT_LENGTH = 500;

const thumbSchema = z.enum(['up', 'down']).meta({ id: 'Thumb' });

export const reviewInputSchema = z
  .object({
    thumb: thumbSchema,
    text: z
      .string()
      .trim()
      .max(MAX_TEXT_LENGTH)
      .default('')
      .describe('Trimmed, then counted in code points.'),
  })
  .meta({ id: 'ReviewInput' });

export const ownReviewSchema = z
  .object({
    id: z.string(),
    userId: z.string(),
    exhibitionId: z.string(),
    visitId: z.string(),
    thumb: thumbSchema,
    text: z.string(),
    createdAt: instantSchema,
    updatedAt: instantSchema,
    isHidden: z.boolean().describe('A hidden review is neither listed nor counted.'),
  })
  .meta({ id: 'Review' });

const publicReviewSchema = z
  .object({
    id: z.string(),
    thumb: thumbSchema,
    text: z.string(),
    visitMonth: z.string().describe('YYYY-MM at the venue.'),
  })
  .meta({ id: 'PublicReview' });

export const reviewPageSchema = z
  .object({
    reviews: z.array(publicReviewSchema),
    nextCursor: nextCursorSchema,
    reviewCount: z.number().describe('Over all pages.'),
  })
  .meta({ id: 'ReviewPage' });

export type ReviewInput = z.infer<typeof reviewInputSchema>;
