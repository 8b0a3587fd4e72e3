import type { Schemas } from '@/libs/api/types';
import { addDays, MINUTE_MS, toIsoDate } from '@/libs/dates/dates';
import { findUpcomingInterval, isOpenAt } from '@/libs/opening-hours/opening-status';

/** A wall-clock time at the venues. */
export interface StartTime {
  date: string;
  minuteOfDay: number;
}

export const START_TIME_STEP_MINUTES = 30;
export const START_DAY_COUNT = 7;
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

/** Null, for "now", unless all `venues` are closed for the rest of today: then the day the first opens. */
export function suggestStartTime(
  venues: Pick<Schemas['Venue'], 'openingSchedule'>[],
  now: number,
  utcOffsetMinutes: number,
): StartTime | null {
  if (venues.some(({ openingSchedule }) => isOpenAt(openingSchedule, now) !== false)) return null;
  const today = toIsoDate(now, utcOffsetMinutes);
  const [date] = venues
    .flatMap(
      ({ openingSchedule }) =>
        (openingSchedule && findUpcomingInterval(openingSchedule, now)) ?? [],
    )
    .map(({ opensAt }) => toIsoDate(Date.parse(opensAt), utcOffsetMinutes))
    .sort();
  const isLaterDay = date !== undefined && date > today && date < addDays(today, START_DAY_COUNT);
  return isLaterDay ? getDefaultStartTime(date, now, utcOffsetMinutes) : null;
}
