import { z } from 'zod';
import { exhibitionSummarySchema } from '../exhibitions/exhibition-summary.schemas.js';
import { idSchema, instantSchema, latitudeSchema, longitudeSchema } from '../http/schemas.js';
import { routeSchema } from '../routing/routing.schemas.js';
import { venueSchema } from '../venues/venues.schemas.js';

export const MAX_START_DELAY_DAYS = 30;

export const itineraryRequestSchema = z
  .object({
    exhibitionIds: z.array(idSchema).min(1).max(10),
    start: z
      .object({ lat: latitudeSchema, lng: longitudeSchema })
      .nullish()
      .describe('Without it, the itinerary starts at whichever waypoint is best visited first.'),
    startAt: z.iso
      .datetime({ offset: true })
      .optional()
      .describe(`Up to ${MAX_START_DELAY_DAYS} days ahead. A missing or past value means now.`),
    minutesPerExhibition: z.int().min(5).max(240),
  })
  .meta({ id: 'ItineraryRequest' });

const legSchema = z
  .object({
    ...routeSchema.shape,
    isEstimate: z.boolean().describe('True for a straight line, where no street route is known.'),
  })
  .meta({ id: 'ItineraryLeg' });

const plannedExhibitionSchema = z
  .object({
    ...exhibitionSummarySchema.shape,
    viewingStartsAt: instantSchema,
    viewingEndsAt: instantSchema,
    hasUnknownHours: z.boolean().describe('True when the plan assumes that the venue is open.'),
  })
  .meta({ id: 'PlannedExhibition' });

const waypointSchema = z
  .object({
    venue: venueSchema,
    leg: legSchema.nullable().describe('The way here. Null at the first waypoint without a start.'),
    arrivesAt: instantSchema,
    departsAt: instantSchema,
    waitingSeconds: z.int().describe('Time spent here waiting for an opening.'),
    exhibitions: z.array(plannedExhibitionSchema),
  })
  .meta({
    id: 'Waypoint',
    description: 'One venue. The booths of a fair share the venue of that fair.',
  });

const skipReasonSchema = z
  .enum(['not_listed', 'ended', 'not_started', 'closed', 'too_far', 'not_enough_time'])
  .meta({
    id: 'SkipReason',
    description:
      'closed: not open from startAt to the end of that day. too_far: more than 15 km from the ' +
      'start and from every waypoint. not_enough_time: it would close before the viewing ends.',
  });

const skippedExhibitionSchema = z
  .object({
    exhibitionId: z.string(),
    exhibition: exhibitionSummarySchema.nullable().describe('Null when the reason is not_listed.'),
    reason: skipReasonSchema,
  })
  .meta({ id: 'SkippedExhibition' });

export const itinerarySchema = z
  .object({
    startsAt: instantSchema,
    endsAt: instantSchema,
    distanceMeters: z.int(),
    walkingSeconds: z.int(),
    waypoints: z.array(waypointSchema).describe('In visiting order. Empty when nothing fits.'),
    skipped: z.array(skippedExhibitionSchema),
  })
  .meta({ id: 'Itinerary' });

export type ItineraryRequest = z.output<typeof itineraryRequestSchema>;
export type Itinerary = z.input<typeof itinerarySchema>;
export type Leg = z.input<typeof legSchema>;
export type Waypoint = z.input<typeof waypointSchema>;
export type SkipReason = z.input<typeof skipReasonSchema>;
export type SkippedExhibition = z.input<typeof skippedExhibitionSchema>;
