import { z } from 'zod';
import { getCountryName } from '../cities/countries.js';
import { clientIdSchema } from '../editors/editors.schemas.js';
import {
  createNumberParameter,
  idSchema,
  latitudeSchema,
  longitudeSchema,
} from '../http/schemas.js';
import { MAX_OPENING_HOURS_LENGTH } from '../opening-hours/opening-hours.schemas.js';
import { venueKindSchema } from './venues.schemas.js';

const countryCodeSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^[A-Z]{2}$/, { error: 'expected two letters', abort: true })
  .refine((code) => getCountryName(code) !== code, 'expected an ISO 3166-1 country code')
  // Intl replaces an alias such as UK with its ISO code.
  .transform((region) => new Intl.Locale('und', { region }).region ?? region);

const venueFieldsSchema = z.object({
  name: z.string().trim().min(1).max(200),
  kind: venueKindSchema,
  lat: latitudeSchema.optional(),
  lng: longitudeSchema.optional(),
  address: z.string().trim().max(300).optional(),
  city: z.string().trim().max(100).optional(),
  countryCode: countryCodeSchema.optional(),
  openingHours: z.string().trim().max(MAX_OPENING_HOURS_LENGTH).optional(),
  parentFairId: idSchema.nullable().optional().describe('Makes it a booth. It cannot change.'),
});

export const venueInputSchema = venueFieldsSchema.extend({ id: clientIdSchema }).meta({
  id: 'VenueInput',
  description:
    "lat, lng and countryCode are required, except for a booth: its position, city, country and hours default to its fair's.",
});

export const venuePatchSchema = venueFieldsSchema.partial().meta({ id: 'VenuePatch' });

export const citySuggestionQuerySchema = z.object({
  lat: createNumberParameter(latitudeSchema),
  lng: createNumberParameter(longitudeSchema),
});

export const citySuggestionSchema = z.object({
  suggestion: z
    .object({ city: z.string(), countryCode: z.string() })
    .nullable()
    .describe('Null when no city is within 100 km.'),
});

export type VenueInput = z.output<typeof venueInputSchema>;
export type VenuePatch = z.output<typeof venuePatchSchema>;
