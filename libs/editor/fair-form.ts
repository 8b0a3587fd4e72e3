import { z } from 'zod';

import { bounds } from '@/libs/api/generated/limits';
import { strings } from '@/libs/i18n/strings';

import { createTextSchema, dateOrderCheck, dateSchema } from './field-schemas';

const texts = strings.editorVenue;

export const fairFormSchema = z
  .object({
    name: createTextSchema(bounds.FairInput.name, texts.venue.nameRequired),
    startDate: dateSchema,
    endDate: dateSchema,
  })
  .check(dateOrderCheck);

export const boothFormSchema = z.object({
  parentFairId: z.string().min(1, texts.booth.fairRequired),
  galleryId: z.string(),
  name: createTextSchema(bounds.VenueInput.name, texts.venue.nameRequired),
  address: createTextSchema(bounds.VenueInput.address, texts.booth.addressRequired),
});
