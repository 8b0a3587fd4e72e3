import { z } from 'zod';

import type { Schemas } from '@/libs/api/types';

/** What stays true of a result; its count and its lock do not. */
export type CitySummary = Pick<Schemas['CityResult'], 'geoId' | 'name' | 'region' | 'country'>;

const cityParamsSchema = z.object({
  geoId: z.coerce.number().int(),
  name: z.string(),
  region: z.string().nullable().default(null),
  country: z.string(),
});

/** The route on which City Search picks `city` by itself. */
export function buildCityPath({ geoId, name, region, country }: CitySummary): string {
  const params = Object.entries({ geoId, name, region, country }).flatMap(([key, value]) =>
    value === null ? [] : `${key}=${encodeURIComponent(value)}`,
  );
  return `/search?${params.join('&')}`;
}

export function parseCityParams(params: unknown): CitySummary | undefined {
  return cityParamsSchema.safeParse(params).data;
}
