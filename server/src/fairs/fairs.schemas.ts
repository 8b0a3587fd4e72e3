import { z } from 'zod';
import { formattedDateSchema } from '../http/schemas.js';

export const fairSchema = z
  .object({
    id: z.string(),
    venueId: z.string(),
    name: z.string(),
    startDate: formattedDateSchema,
    endDate: formattedDateSchema,
    venueName: z.string(),
    address: z.string(),
    city: z.string(),
    countryCode: z.string(),
    lat: z.number().describe("With lng, the fair's entrance."),
    lng: z.number(),
  })
  .meta({ id: 'Fair' });

export type Fair = z.infer<typeof fairSchema>;
