import { z } from 'zod';
import { latitudeSchema, longitudeSchema, parseDecimal } from '../http/schemas.js';
import type { LngLat } from '../osm/bounds.js';

const latLngSchema = z.tuple([latitudeSchema, longitudeSchema]);

const positionParameterSchema = z
  .string()
  .transform((text, context): LngLat => {
    const { data } = latLngSchema.safeParse(text.split(',').map(parseDecimal));
    if (data) return [data[1], data[0]];
    context.addIssue('expected lat,lng with lat from -90 to 90 and lng from -180 to 180');
    return z.NEVER;
  })
  .meta({ description: '`lat,lng` in degrees.', example: '60.1699,24.9384' });

export const routeQuerySchema = z.object({
  from: positionParameterSchema,
  to: positionParameterSchema,
});

export const routeSchema = z
  .object({
    distanceMeters: z.int(),
    durationSeconds: z.int(),
    coordinates: z
      .array(z.tuple([z.number(), z.number()]))
      .min(2)
      .describe('`[lng, lat]` positions from the origin to the destination, both included.'),
  })
  .meta({ id: 'Route' });
