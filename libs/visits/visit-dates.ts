import {
  addDays,
  formatDate,
  formatDayAndMonth,
  formatMonthAndYear,
  formatTime,
  formatWeekday,
  toIsoDate,
} from '@/libs/dates/dates';
import { strings } from '@/libs/i18n/strings';

import type { VisitEntry } from './visit-entries';

/** "Today", "Yesterday" or "Sat 9 Jan". */
export function formatVisitDay(arrivedAt: string, now: number): string {
  const date = toIsoDate(Date.parse(arrivedAt));
  if (date === toIsoDate(now)) return strings.formats.today;
  if (addDays(date, 1) === toIsoDate(now)) return strings.visits.yesterday;
  return `${formatWeekday(date)} ${formatDayAndMonth(date)}`;
}

/** "You were here today at 11:26." or "You were here on 9 Jan 2027." */
export function describeVisit(arrivedAt: string, now: number, uses24HourClock: boolean): string {
  const timestamp = Date.parse(arrivedAt);
  return toIsoDate(timestamp) === toIsoDate(now)
    ? strings.visits.hereToday(formatTime(timestamp, uses24HourClock))
    : strings.visits.hereOn(formatDate(toIsoDate(timestamp)));
}

/** Puts a heading, such as "January 2027", before the first entry of each month. */
export function insertMonthHeadings(entries: VisitEntry[]): (string | VisitEntry)[] {
  const months = entries.map(({ arrivedAt }) =>
    formatMonthAndYear(toIsoDate(Date.parse(arrivedAt))),
  );
  return entries.flatMap((entry, index) => {
    const month = months[index];
    return month && month !== months[index - 1] ? [month, entry] : [entry];
  });
}
