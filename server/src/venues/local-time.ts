import { LRUCache } from 'lru-cache';
import { DateTime } from 'luxon';

// A time zone conversion takes tens of microseconds, and a viewport repeats the same few of them
// thousands of times, so each function here is memoised.

const MINUTE_MS = 60_000;
const DAY_MS = 86_400_000;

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

const localTimes = new LRUCache<string, LocalTime, DateTimeFactory>({
  max: 1000,
  memoMethod: (_key, _staleValue, { context: createDateTime }) => {
    const dateTime = createDateTime();
    return { date: dateTime.toFormat('yyyy-MM-dd'), utcOffsetMinutes: dateTime.offset };
  },
});

const zonedInstants = new LRUCache<string, ZonedInstant, DateTimeFactory>({
  max: 50_000,
  memoMethod: (_key, _staleValue, { context: createDateTime }) => {
    const dateTime = createDateTime();
    return { instant: dateTime.toJSDate().toISOString(), utcOffsetMinutes: dateTime.offset };
  },
});

type DateTimeFactory = () => DateTime;

export function getLocalTime(instant: Date, zone: string): LocalTime {
  return localTimes.memo(`${zone} ${Math.floor(instant.getTime() / MINUTE_MS)}`, {
    context: () => DateTime.fromJSDate(instant, { zone }),
  });
}

/** Returns the calendar day, `YYYY-MM-DD`, of `instant` in the time zone. */
export function getLocalDate(instant: Date, zone: string): string {
  return getLocalTime(instant, zone).date;
}

/** Converts `YYYY-MM-DD` or `YYYY-MM-DDTHH:mm` on the zone's wall clock to an instant. */
export function resolveWallTime(wallTime: string, zone: string): ZonedInstant {
  return zonedInstants.memo(`${zone} ${wallTime}`, {
    context: () => DateTime.fromISO(wallTime, { zone }),
  });
}

/** Returns the instant at which the calendar day `date` is over in the time zone. */
export function getEndOfDay(date: string, zone: string): string {
  return zonedInstants.memo(`${zone} ${date} end`, {
    context: () => DateTime.fromISO(addDays(date, 1), { zone }),
  }).instant;
}

export function addDays(date: string, dayCount: number): string {
  return new Date(Date.parse(date) + dayCount * DAY_MS).toISOString().slice(0, 10);
}
