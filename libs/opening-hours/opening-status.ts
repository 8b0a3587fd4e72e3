import type { ColorName } from '@/constants/theme';
import type { Schemas } from '@/libs/api/types';
import {
  DAY_MS,
  formatDuration,
  formatTime,
  formatWeekday,
  MINUTE_MS,
  toIsoDate,
} from '@/libs/dates/dates';
import { strings } from '@/libs/i18n/strings';

type Schedule = Schemas['OpeningSchedule'];

const CLOSING_SOON_MS = 60 * MINUTE_MS;

/** `lead` is the coloured part of the sentence, and `rest` follows it. */
export interface OpeningStatusText {
  lead: string;
  rest: string;
  color: ColorName;
}

export function findUpcomingInterval(schedule: Schedule, timestamp: number) {
  return schedule.intervals.find((interval) => Date.parse(interval.closesAt) > timestamp);
}

function isKnownAt(schedule: Schedule | null, timestamp: number): schedule is Schedule {
  return schedule !== null && timestamp < Date.parse(schedule.validUntil);
}

/** Null when the hours could not be read, or when a cached schedule has run out. */
export function isOpenAt(schedule: Schedule | null, timestamp: number): boolean | null {
  if (!isKnownAt(schedule, timestamp)) return null;
  const interval = findUpcomingInterval(schedule, timestamp);
  return interval !== undefined && Date.parse(interval.opensAt) <= timestamp;
}

/** Times are the venue's. Null when the status is unknown. */
export function describeOpeningStatus(
  schedule: Schedule | null,
  now: number,
  uses24HourClock: boolean,
): OpeningStatusText | null {
  if (!isKnownAt(schedule, now)) return null;
  const texts = strings.openingHours;
  const interval = findUpcomingInterval(schedule, now);
  if (!interval) return { lead: texts.closed, rest: '', color: 'error' };

  const offset = interval.utcOffsetMinutes;
  const opensAt = Date.parse(interval.opensAt);
  const closesAt = Date.parse(interval.closesAt);
  if (now < opensAt) {
    const openingDate = toIsoDate(opensAt, offset);
    const time = formatTime(opensAt, uses24HourClock, offset);
    const opening =
      openingDate === toIsoDate(now, offset) ? time : `${formatWeekday(openingDate)} ${time}`;
    return { lead: texts.closed, rest: texts.opensAt(opening), color: 'error' };
  }

  // An interval that is cut at the end of the schedule has no known closing time.
  if (closesAt >= Date.parse(schedule.validUntil) || closesAt - now > DAY_MS) {
    return { lead: texts.open, rest: '', color: 'success' };
  }
  if (closesAt - now < CLOSING_SOON_MS) {
    return {
      lead: texts.closesIn(formatDuration((closesAt - now) / 1000)),
      rest: '',
      color: 'accentText',
    };
  }
  return {
    lead: texts.open,
    rest: texts.until(formatTime(closesAt, uses24HourClock, offset)),
    color: 'success',
  };
}
