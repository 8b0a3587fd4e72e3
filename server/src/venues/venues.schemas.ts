import { z } from 'zod';
import { exhibitionFilters } from '../listings/current.js';
import { exhibitionSummarySchema } from '../exhibitions/exhibition-summary.schemas.js';
import { fairSchema } from '../fairs/fairs.schemas.js';
import { formattedInstantSchema } from '../http/schemas.js';
import { openingScheduleSchema } from '../opening-hours/opening-hours.schemas.js';
import { boundingBoxSchema } from './bounding-box.js';

export const venueKindSchema = z
  .enum(['gallery', 'art_space', 'museum', 'fair'])
  .meta({ id: 'VenueKind' });

const filterSchema = z.enum(exhibitionFilters).meta({ id: 'ExhibitionFilter' }).default('all');

export const venueQuerySchema = z.object({ filter: filterSchema });
export const viewportQuerySchema = z.object({ bbox: boundingBoxSchema, filter: filterSchema });

export const venueSchema = z
  .object({
    id: z.string(),
    name: z.string(),
    kind: venueKindSchema,
    lat: z.number(),
    lng: z.number(),
    address: z.string(),
    city: z.string(),
    countryCode: z.string(),
    parentFairId: z.string().nullable().describe('Set for a booth.'),
    openingHours: z.string().describe('As the editor typed it.'),
    openingSchedule: openingScheduleSchema.nullable(),
    timeZone: z.string(),
    utcOffsetMinutes: z.number(),
  })
  .meta({ id: 'Venue' });

const exhibitorSchema = venueSchema
  .pick({ id: true, name: true, address: true, parentFairId: true, lat: true, lng: true })
  .meta({ id: 'Exhibitor' });

export const venueDetailsSchema = z
  .object({
    ...venueSchema.shape,
    exhibitions: z
      .array(exhibitionSummarySchema)
      .describe("The current exhibitions; for a fair, its exhibitors'."),
    fair: fairSchema.nullable().describe('The current edition, at a venue of kind fair.'),
    exhibitors: z.array(exhibitorSchema),
  })
  .meta({ id: 'VenueDetails' });

const venuePinSchema = z
  .object({
    ...venueSchema.pick({
      id: true,
      name: true,
      kind: true,
      lat: true,
      lng: true,
      utcOffsetMinutes: true,
    }).shape,
    exhibitionCount: z.number(),
    exhibitorCount: z.number(),
    endsAt: formattedInstantSchema.describe(
      'When the fair or the last current exhibition is over.',
    ),
    openingSchedule: openingScheduleSchema
      .nullable()
      .describe('Today and tomorrow. details has the week.'),
    details: venueDetailsSchema.optional().describe('Present in a viewport of up to 300 venues.'),
  })
  .meta({ id: 'VenuePin' });

const venueClusterSchema = z
  .object({ lat: z.number(), lng: z.number(), venueCount: z.number() })
  .meta({ id: 'VenueCluster' });

export const viewportSchema = z
  .object({
    venues: z.array(venuePinSchema),
    clusters: z
      .array(venueClusterSchema)
      .describe('Replaces venues in a viewport of more than 2,000.'),
  })
  .meta({ id: 'Viewport' });

export type Venue = z.infer<typeof venueSchema>;
export type VenueDetails = z.infer<typeof venueDetailsSchema>;
export type VenuePin = z.infer<typeof venuePinSchema>;
export type VenueCluster = z.infer<typeof venueClusterSchema>;
export type Viewport = z.infer<typeof viewportSchema>;
