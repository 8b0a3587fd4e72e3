import { DateTime } from 'luxon';

/** Returns the calendar day, `YYYY-MM-DD`, of `instant` in `timeZone`. */
export function getLocalDate(instant: Date, timeZone: string): string {
  return DateTime.fromJSDate(instant, { zone: timeZone }).toFormat('yyyy-MM-dd');
}
