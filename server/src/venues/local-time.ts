import { DateTime } from 'luxon';
import { DAY_MS, MINUTE_MS } from '../durations.js';

// A time zone conversion takes tens of microseconds, and a viewport repeats the same few of them
// thousands of times, so each function here is memoised.

interface LocalTime {
  /** `YYYY-MM-DD` */
  date: string;
  utcOffsetMinutes: number;
}

interface ZonedInstant {
  /** ISO 8601 in UTC, so instants compare as strings. */
  instant: string;
  utcOffsetMinutes: number;
}

/** ISO 8601 instants in UTC, which compare as strings. `endsAt` is excluded. */
export interface Period {
  startsAt: string;
  endsAt: string;
}

const MAX_KEY_COUNT_PER_ZONE = 1000;

/** Has a cache for each zone, because joining `zone` and `key` would cost more than the lookup. */
function memoizeByZone<Key, Value>(convert: (key: Key, zone: string) => Value) {
  const caches = new Map<string, Map<Key, Value>>();
  return (key: Key, zone: string): Value => {
    let cache = caches.get(zone);
    if (!cache || cache.size > MAX_KEY_COUNT_PER_ZONE) {
      cache = new Map();
      caches.set(zone, cache);
    }
    let value = cache.get(key);
    if (value === undefined) {
      value = convert(key, zone);
      cache.set(key, value);
    }
    return value;
  };
}

const convertEpochMinute = memoizeByZone((epochMinute: number, zone): LocalTime => {
  const dateTime = DateTime.fromMillis(epochMinute * MINUTE_MS, { zone });
  return { date: dateTime.toFormat('yyyy-MM-dd'), utcOffsetMinutes: dateTime.offset };
});

export function getLocalTime(instant: Date, zone: string): LocalTime {
  return convertEpochMinute(Math.floor(instant.getTime() / MINUTE_MS), zone);
}

/** Returns the calendar day, `YYYY-MM-DD`, of `instant` in the time zone. */
export function getLocalDate(instant: Date, zone: string): string {
  return getLocalTime(instant, zone).date;
}

/** Converts `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm` on the zone's wall clock to an instant. */
export const resolveWallClockTime = memoizeByZone((wallClockTime: string, zone): ZonedInstant => {
  const dateTime = DateTime.fromISO(wallClockTime, { zone });
  return { instant: dateTime.toJSDate().toISOString(), utcOffsetMinutes: dateTime.offset };
});

/** Returns the instant at which the calendar day `date` is over in the time zone. */
export const getEndOfDay = memoizeByZone(
  (date: string, zone) => resolveWallClockTime(addDays(date, 1), zone).instant,
);

/** Returns the instants at which `startDate` begins and `endDate` is over in the time zone. */
export function getPeriod(dates: { startDate: string; endDate: string }, zone: string): Period {
  return {
    startsAt: resolveWallClockTime(dates.startDate, zone).instant,
    endsAt: getEndOfDay(dates.endDate, zone),
  };
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}
