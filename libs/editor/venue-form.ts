import { z } from 'zod';

import { bounds } from '@/libs/api/generated/limits';
import type { Schemas } from '@/libs/api/types';
import { addDays, toIsoDate } from '@/libs/dates/dates';
import { strings } from '@/libs/i18n/strings';

import { formatEntrance, parseEntrance } from './entrance';
import { createTextSchema, dateOrderCheck, dateSchema } from './field-schemas';
import { joinOpeningHours, splitOpeningHours } from './hours-exceptions';

const texts = strings.editorVenue;
const venueBounds = bounds.VenueInput;

export const VENUE_KINDS = ['gallery', 'art_space', 'museum', 'fair'] as const;
export const COUNTRY_CODE_PATTERN = /^[a-z]{2}$/i;

const entranceSchema = z.string().transform((text, context) => {
  const entrance = parseEntrance(text);
  if (!entrance) context.addIssue(text.trim() ? texts.entrance.invalid : texts.entrance.required);
  return entrance ?? z.NEVER;
});

const extraHoursSchema = z
  .object({ date: dateSchema, opens: z.string(), closes: z.string() })
  .refine(({ opens, closes }) => opens !== closes, {
    path: ['closes'],
    error: texts.hours.sameTime,
  });

export const venueFormSchema = z
  .object({
    name: createTextSchema(venueBounds.name, texts.venue.nameRequired),
    kind: z.enum(VENUE_KINDS),
    entrance: entranceSchema,
    address: createTextSchema(venueBounds.address),
    city: createTextSchema(venueBounds.city),
    countryCode: z.string().trim().regex(COUNTRY_CODE_PATTERN, texts.venue.countryCodeInvalid),
    weeklyHours: z.string().trim(),
    closures: z.array(
      z.object({ startDate: dateSchema, endDate: dateSchema }).check(dateOrderCheck),
    ),
    extraHours: z.array(extraHoursSchema),
  })
  .refine(
    ({ weeklyHours, closures, extraHours }) =>
      weeklyHours || closures.length + extraHours.length === 0,
    {
      path: ['weeklyHours'],
      error: texts.hours.weeklyRequired,
    },
  )
  .refine((values) => [...joinOpeningHours(values)].length <= venueBounds.openingHours.maxLength, {
    path: ['weeklyHours'],
    error: texts.hours.tooLong,
  })
  .transform(({ entrance, weeklyHours, closures, extraHours, ...fields }) => ({
    ...fields,
    ...entrance,
    openingHours: joinOpeningHours({ weeklyHours, closures, extraHours }),
  }));

type VenueFormValues = z.input<typeof venueFormSchema>;

export function toVenueFormValues(
  venue: Schemas['Venue'] | undefined,
  now: number,
): VenueFormValues {
  // Yesterday's extra hours may run past midnight.
  const earliestDate = addDays(toIsoDate(now, venue?.utcOffsetMinutes), -1);
  return {
    name: venue?.name ?? '',
    kind: venue?.kind ?? 'gallery',
    entrance: venue ? formatEntrance(venue) : '',
    address: venue?.address ?? '',
    city: venue?.city ?? '',
    countryCode: venue?.countryCode ?? '',
    ...splitOpeningHours(venue?.openingHours ?? '', earliestDate),
  };
}
