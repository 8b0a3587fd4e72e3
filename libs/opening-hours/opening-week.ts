import type { Schemas } from '@/libs/api/types';
import { addDays, DAY_MS, formatTime, MINUTE_MS, toIsoDate } from '@/libs/dates/dates';
import { strings } from '@/libs/i18n/strings';

export interface OpeningDay {
  date: string;
  isOpen: boolean;
  /** "11:00 – 14:00, 16:30 – 20:00" or "Closed". */
  hours: string;
}

function getDayStart(date: string, utcOffsetMinutes: number): number {
  return Date.parse(date) - utcOffsetMinutes * MINUTE_MS;
}

/** An evening that runs past midnight stays with the day it began; a longer interval is cut by day. */
function formatIntervalOnDate(
  interval: Schemas['OpeningInterval'],
  date: string,
  uses24HourClock: boolean,
): string[] {
  const offset = interval.utcOffsetMinutes;
  const dayStart = getDayStart(date, offset);
  const dayEnd = dayStart + DAY_MS;
  let start = Date.parse(interval.opensAt);
  let end = Date.parse(interval.closesAt);
  if (end - start >= DAY_MS) {
    start = Math.max(start, dayStart);
    end = Math.min(end, dayEnd);
  }
  if (start < dayStart || start >= dayEnd || end <= start) return [];
  if (end - start === DAY_MS) return [strings.openingHours.allDay];
  return [[start, end].map((time) => formatTime(time, uses24HourClock, offset)).join(' – ')];
}

/** Up to seven days from the venue's today; fewer when a cached schedule ends sooner. */
export function getOpeningWeek(
  {
    openingSchedule,
    utcOffsetMinutes,
  }: Pick<Schemas['Venue'], 'openingSchedule' | 'utcOffsetMinutes'>,
  now: number,
  uses24HourClock: boolean,
): OpeningDay[] {
  if (!openingSchedule) return [];
  const today = toIsoDate(now, utcOffsetMinutes);
  // Noon, so that a daylight-saving change does not move a day across validUntil.
  const isKnown = (date: string) =>
    getDayStart(date, utcOffsetMinutes) + DAY_MS / 2 < Date.parse(openingSchedule.validUntil);

  return Array.from({ length: 7 }, (_, index) => addDays(today, index))
    .filter(isKnown)
    .map((date) => {
      const ranges = openingSchedule.intervals.flatMap((interval) =>
        formatIntervalOnDate(interval, date, uses24HourClock),
      );
      return {
        date,
        isOpen: ranges.length > 0,
        hours: ranges.join(', ') || strings.openingHours.closed,
      };
    });
}
