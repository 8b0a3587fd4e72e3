import { DateTime } from 'luxon';
import OpeningHours, { type opening_hours_warning_type } from 'opening_hours';
import { normalizeOpeningHours } from './normalize.js';
import { MAX_OPENING_HOURS_LENGTH, type OpeningHoursProblem } from './opening-hours.schemas.js';
import { AmbiguousTimeError } from './time-ranges.js';

/** Opening and closing time on the venue's wall clock, as `YYYY-MM-DDTHH:mm`. */
type WallClockInterval = [opensAt: string, closesAt: string];

/** After these warnings the library's reading is a guess. */
const UNCERTAIN_WARNINGS = new Set<opening_hours_warning_type>([
  'ambiguous_word',
  'interpreted_as_year',
  'use_multi',
  'vague',
  'without_minutes',
]);
const TIME_PATTERN = /\d\d:\d\d|24\/7/;
const SOLAR_TIME_PATTERN = /sunrise|sunset|dawn|dusk/;
const CLOSED_DAYS_PATTERN = /\S (off|closed)\b/;

/** The library takes `Tu-Sa` alone to mean open all day, and `off` alone to mean never open. */
function hasExplicitTimes(prettifiedValue: string): boolean {
  const rules = prettifiedValue.split(/; |, | \|\| /);
  return (
    TIME_PATTERN.test(prettifiedValue) &&
    !SOLAR_TIME_PATTERN.test(prettifiedValue) &&
    rules.every((rule) => TIME_PATTERN.test(rule) || CLOSED_DAYS_PATTERN.test(rule))
  );
}

// The library reads and builds Dates in the process's time zone. Passing and reading only their
// wall-clock fields cancels that zone out.
function toProcessDate(date: string): Date {
  return new Date(`${date}T00:00`);
}

function toWallClockTime(date: Date): string {
  return DateTime.fromJSDate(date).toFormat("yyyy-MM-dd'T'HH:mm");
}

function evaluateOpeningHours(
  text: string,
  countryCode: string,
  fromDate: string,
  untilDate: string,
): WallClockInterval[] | undefined {
  const address = { country_code: countryCode.toLowerCase(), state: '' };
  const hours = new OpeningHours(normalizeOpeningHours(text), { lat: 0, lon: 0, address });
  if (!hasExplicitTimes(hours.prettifyValue())) return undefined;
  if (hours.getStructuredWarnings().some(({ type }) => UNCERTAIN_WARNINGS.has(type)))
    return undefined;

  const intervals = hours.getOpenIntervals(toProcessDate(fromDate), toProcessDate(untilDate));
  if (intervals.some(([, , isUnknown]) => isUnknown)) return undefined;
  return intervals.map(([opensAt, closesAt]) => [
    toWallClockTime(opensAt),
    toWallClockTime(closesAt),
  ]);
}

/** Returns the open intervals from the start of `fromDate` to the start of `untilDate`. */
export function readWallClockIntervals(
  text: string,
  countryCode: string,
  fromDate: string,
  untilDate: string,
): WallClockInterval[] | OpeningHoursProblem {
  if (text.trim() === '' || text.length > MAX_OPENING_HOURS_LENGTH) return 'free_text';
  try {
    return evaluateOpeningHours(text, countryCode, fromDate, untilDate) ?? 'free_text';
  } catch (error) {
    // The library throws for any text outside its grammar.
    return error instanceof AmbiguousTimeError ? 'ambiguous_time' : 'free_text';
  }
}
