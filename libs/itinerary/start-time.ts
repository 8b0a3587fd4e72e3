import { MINUTE_MS } from '@/libs/dates/dates';

/** A wall-clock time at the venues. */
export interface StartTime {
  date: string;
  minuteOfDay: number;
}

export const START_TIME_STEP_MINUTES = 30;
export const LAST_START_MINUTE = 23 * 60 + 30;

const DEFAULT_START_MINUTE = 11 * 60;

export function toTimestamp({ date, minuteOfDay }: StartTime, utcOffsetMinutes: number): number {
  return Date.parse(date) + (minuteOfDay - utcOffsetMinutes) * MINUTE_MS;
}

/** The first step on `date` that is not in the past. */
export function getEarliestStartMinute(
  date: string,
  now: number,
  utcOffsetMinutes: number,
): number {
  const elapsedMinutes =
    (now - toTimestamp({ date, minuteOfDay: 0 }, utcOffsetMinutes)) / MINUTE_MS;
  const nextStep = Math.ceil(elapsedMinutes / START_TIME_STEP_MINUTES) * START_TIME_STEP_MINUTES;
  return Math.min(LAST_START_MINUTE, Math.max(0, nextStep));
}

export function getDefaultStartTime(
  date: string,
  now: number,
  utcOffsetMinutes: number,
): StartTime {
  return {
    date,
    minuteOfDay: Math.max(
      DEFAULT_START_MINUTE,
      getEarliestStartMinute(date, now, utcOffsetMinutes),
    ),
  };
}
