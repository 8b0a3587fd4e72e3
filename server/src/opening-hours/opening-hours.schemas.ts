import { z } from 'zod';
import {
  createNumberParameter,
  formattedInstantSchema,
  latitudeSchema,
  longitudeSchema,
} from '../http/schemas.js';

export const MAX_OPENING_HOURS_LENGTH = 500;

const openingIntervalSchema = z
  .object({
    opensAt: formattedInstantSchema,
    closesAt: formattedInstantSchema,
    utcOffsetMinutes: z.number().describe("The venue's offset from UTC at opensAt."),
  })
  .meta({ id: 'OpeningInterval' });

export const openingScheduleSchema = z
  .object({ intervals: z.array(openingIntervalSchema), validUntil: formattedInstantSchema })
  .meta({
    id: 'OpeningSchedule',
    description:
      "Open intervals in order, from the start of the venue's current day to validUntil.",
  });

const openingHoursProblemSchema = z.enum(['ambiguous_time', 'free_text']);

export const previewQuerySchema = z.object({
  openingHours: z.string().max(MAX_OPENING_HOURS_LENGTH),
  lat: createNumberParameter(latitudeSchema),
  lng: createNumberParameter(longitudeSchema),
  countryCode: z
    .string()
    .regex(/^[A-Za-z]{2}$/)
    .optional()
    .describe('Selects the public holidays.'),
});

export const previewSchema = z
  .object({
    openingSchedule: openingScheduleSchema.nullable(),
    utcOffsetMinutes: z.number(),
    problem: openingHoursProblemSchema.nullable().describe('Why openingSchedule is null.'),
  })
  .meta({ id: 'OpeningHoursPreview' });

export type OpeningInterval = z.infer<typeof openingIntervalSchema>;
export type OpeningSchedule = z.infer<typeof openingScheduleSchema>;
export type OpeningHoursProblem = z.infer<typeof openingHoursProblemSchema>;
