import { z } from 'zod';
import { createNumberParameter, latitudeSchema, longitudeSchema } from '../http/schemas.js';

export const MIN_QUERY_LENGTH = 2;
export const MAX_QUERY_LENGTH = 100;

/** The caller's position, which decides the cities that a guest may pick. */
export const positionQuerySchema = z
  .object({
    lat: createNumberParameter(latitudeSchema).optional(),
    lng: createNumberParameter(longitudeSchema).optional(),
  })
  .refine(({ lat, lng }) => lat === undefined || lng !== undefined, {
    path: ['lng'],
    error: 'is required with lat',
  })
  .refine(({ lat, lng }) => lng === undefined || lat !== undefined, {
    path: ['lat'],
    error: 'is required with lng',
  });

export const citySearchQuerySchema = positionQuerySchema.safeExtend({
  q: z.string().trim().min(MIN_QUERY_LENGTH).max(MAX_QUERY_LENGTH),
});

export const geoIdParamsSchema = z.object({ geoId: createNumberParameter(z.int32().positive()) });

const cityResultSchema = z
  .object({
    geoId: z.int(),
    name: z.string(),
    matchedName: z
      .string()
      .nullable()
      .describe(
        'The alternate name that matched, if any. Where several did, their start and an ellipsis.',
      ),
    region: z.string().nullable(),
    country: z.string(),
    lat: z.number().optional().describe('Absent when locked.'),
    lng: z.number().optional().describe('Absent when locked.'),
    population: z.int(),
    exhibitionCount: z.int().describe('Current exhibitions, counted at most a minute ago.'),
    locked: z.boolean().describe('True for a guest who is not within 50 km of the city.'),
  })
  .meta({ id: 'CityResult' });

export type CityResult = z.infer<typeof cityResultSchema>;

export const cityListSchema = z.object({ cities: z.array(cityResultSchema) });

export const cityFocusSchema = z
  .object({
    lat: z.number(),
    lng: z.number(),
    zoom: z.number(),
    exhibitionCount: z.int().describe('Current exhibitions in the cluster; 0 at the city centre.'),
  })
  .meta({ id: 'CityFocus' });
