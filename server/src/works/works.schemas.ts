import { z } from 'zod';

export const displayTypeSchema = z.enum(['wall', 'floor', 'unscaled']).meta({ id: 'DisplayType' });

export const workSchema = z
  .object({
    id: z.string(),
    wallId: z.string(),
    artist: z.string(),
    title: z.string(),
    year: z.int().nullable(),
    medium: z.string(),
    displayType: displayTypeSchema,
    widthCm: z.number().nullable(),
    heightCm: z.number().nullable(),
    imageUrl: z.string().nullable(),
    imageAspectRatio: z.number().nullable().describe('Width divided by height.'),
    imageColor: z.string().nullable(),
    xCm: z.number().describe("The work's left edge, from the wall's left end."),
    yCm: z.number().describe("The work's bottom edge, above the floor."),
  })
  .meta({ id: 'Work' });

export const wallSchema = z
  .object({
    id: z.string(),
    exhibitionId: z.string(),
    order: z.int(),
    widthCm: z.number(),
    heightCm: z.number(),
    works: z.array(workSchema).describe('From left to right.'),
  })
  .meta({ id: 'Wall' });

export type Wall = z.infer<typeof wallSchema>;
