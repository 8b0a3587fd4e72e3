import type { Dependencies } from '../dependencies.js';
import { type Api, registerEndpoint } from '../http/register-endpoint.js';
import { getLocalTime } from '../venues/local-time.js';
import { findTimeZone } from '../venues/time-zone.js';
import { previewQuerySchema, previewSchema } from './opening-hours.schemas.js';
import { readOpeningSchedule } from './opening-hours.service.js';

export function registerOpeningHoursRoutes(api: Api, { getNow }: Dependencies): void {
  registerEndpoint(api, {
    method: 'get',
    path: '/opening-hours/preview',
    operationId: 'previewOpeningHours',
    summary: 'Read typed opening hours for the coming week',
    authentication: 'required',
    query: previewQuerySchema,
    responses: { 200: previewSchema },
  }).handle(({ query }) => {
    const now = getNow();
    const timeZone = findTimeZone(query);
    const { openingHours, countryCode = '' } = query;
    const reading = readOpeningSchedule({ openingHours, countryCode, timeZone }, now);
    const result =
      typeof reading === 'string'
        ? { openingSchedule: null, problem: reading }
        : { openingSchedule: reading, problem: null };
    const { utcOffsetMinutes } = getLocalTime(now, timeZone);
    return { status: 200, body: { ...result, utcOffsetMinutes } };
  });
}
