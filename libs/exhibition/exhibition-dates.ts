import type { Schemas } from '@/libs/api/types';
import { DAY_MS, formatDayAndMonth, formatDate } from '@/libs/dates/dates';
import { strings } from '@/libs/i18n/strings';

type ExhibitionDates = Pick<
  Schemas['ExhibitionSummary'],
  'startDate' | 'endDate' | 'startsAt' | 'endsAt'
>;

const LAST_DAYS_THRESHOLD = 7;
const UNAMBIGUOUS_WITHOUT_YEAR_MS = 300 * DAY_MS;

export function hasEnded({ endsAt }: { endsAt: string }, now: number): boolean {
  return Date.parse(endsAt) <= now;
}

export function isOnView(exhibition: ExhibitionDates, now: number): boolean {
  return Date.parse(exhibition.startsAt) <= now && !hasEnded(exhibition, now);
}

/** "Last day" or "Last 4 days", counting today, within a week of the end; otherwise null. */
export function getLastDaysLabel(exhibition: ExhibitionDates, now: number): string | null {
  if (!isOnView(exhibition, now)) return null;
  const dayCount = Math.ceil((Date.parse(exhibition.endsAt) - now) / DAY_MS);
  if (dayCount > LAST_DAYS_THRESHOLD) return null;
  return dayCount === 1 ? strings.openingHours.lastDay : strings.openingHours.lastDays(dayCount);
}

/** "From 3 Feb", "Until 28 Feb" or "Ended". */
export function describeExhibitionDates(exhibition: ExhibitionDates, now: number): string {
  const formatDay = (date: string) =>
    Date.parse(date) - now < UNAMBIGUOUS_WITHOUT_YEAR_MS
      ? formatDayAndMonth(date)
      : formatDate(date);
  if (hasEnded(exhibition, now)) return strings.openingHours.ended;
  return now < Date.parse(exhibition.startsAt)
    ? strings.openingHours.fromDate(formatDay(exhibition.startDate))
    : strings.openingHours.untilDate(formatDay(exhibition.endDate));
}
