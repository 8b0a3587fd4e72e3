import { strings } from '@/libs/i18n/strings';

export const MINUTE_MS = 60_000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

const { formats } = strings;

/** A Date whose UTC fields read as the wall clock `utcOffsetMinutes` east of UTC. */
function toWallClock(timestamp: number, utcOffsetMinutes: number): Date {
  return new Date(timestamp + utcOffsetMinutes * MINUTE_MS);
}

export function getDeviceUtcOffsetMinutes(timestamp: number): number {
  return -new Date(timestamp).getTimezoneOffset();
}

/** The calendar date, as YYYY-MM-DD, at `timestamp`. Defaults to the device's time zone. */
export function toIsoDate(
  timestamp: number,
  utcOffsetMinutes = getDeviceUtcOffsetMinutes(timestamp),
): string {
  return toWallClock(timestamp, utcOffsetMinutes).toISOString().slice(0, 10);
}

export function addDays(isoDate: string, dayCount: number): string {
  return toIsoDate(Date.parse(isoDate) + dayCount * DAY_MS, 0);
}

/** "6 Nov" */
export function formatDayAndMonth(isoDate: string): string {
  const date = new Date(isoDate);
  return `${date.getUTCDate()} ${formats.shortMonths[date.getUTCMonth()]}`;
}

/** "6 Nov 2026" */
export function formatDate(isoDate: string): string {
  return `${formatDayAndMonth(isoDate)} ${isoDate.slice(0, 4)}`;
}

/** "Sat" */
export function formatWeekday(isoDate: string): string {
  return `${formats.shortWeekdays[new Date(isoDate).getUTCDay()]}`;
}

/** "Today", "Tomorrow", or else "Sat". */
export function formatRelativeDay(isoDate: string, today: string): string {
  if (isoDate === today) return formats.today;
  return isoDate === addDays(today, 1) ? formats.tomorrow : formatWeekday(isoDate);
}

/** "January 2027", from YYYY-MM or YYYY-MM-DD. */
export function formatMonthAndYear(isoDate: string): string {
  return `${formats.months[Number(isoDate.slice(5, 7)) - 1]} ${isoDate.slice(0, 4)}`;
}

/** "6 Nov – 13 Jan" or "7 – 12 Jan". A range of about a year or more also names its years. */
export function formatDateRange(startDate: string, endDate: string): string {
  if (startDate === endDate) return formatDayAndMonth(endDate);
  if (addDays(startDate, 330) < endDate) return `${formatDate(startDate)} – ${formatDate(endDate)}`;
  const isSameMonth = startDate.slice(0, 7) === endDate.slice(0, 7);
  const start = isSameMonth ? new Date(startDate).getUTCDate() : formatDayAndMonth(startDate);
  return `${start} – ${formatDayAndMonth(endDate)}`;
}

/** "18:00" or "6:00 pm", with a no-break space. Defaults to the device's time zone. */
export function formatTime(
  timestamp: number,
  uses24HourClock: boolean,
  utcOffsetMinutes = getDeviceUtcOffsetMinutes(timestamp),
): string {
  const wallClock = toWallClock(timestamp, utcOffsetMinutes);
  if (uses24HourClock) return wallClock.toISOString().slice(11, 16);
  const hours = wallClock.getUTCHours();
  const minutes = wallClock.toISOString().slice(14, 16);
  return `${hours % 12 || 12}:${minutes}\u00a0${hours < 12 ? formats.am : formats.pm}`;
}

/** "5 min" or "1 h 20 min"; never less than a minute. */
export function formatDuration(seconds: number): string {
  const totalMinutes = Math.max(1, Math.round(seconds / 60));
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours > 0 && formats.hours(hours), minutes > 0 && formats.minutes(minutes)]
    .filter(Boolean)
    .join(' ');
}
