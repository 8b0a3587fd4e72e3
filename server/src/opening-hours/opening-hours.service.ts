import { LRUCache } from 'lru-cache';
import { DAY_MS } from '../durations.js';
import { addDays, getEndOfDay, getLocalDate, resolveWallClockTime } from '../venues/local-time.js';
import type {
  OpeningHoursProblem,
  OpeningInterval,
  OpeningSchedule,
} from './opening-hours.schemas.js';
import { readWallClockIntervals } from './wall-clock-intervals.js';

/** Today and seven more days, so a venue that opens once a week always has a next opening. */
const WEEK_DAY_COUNT = 8;

export interface VenueHours {
  openingHours: string;
  timeZone: string;
  countryCode: string;
}

type Reading = OpeningSchedule | OpeningHoursProblem;

const readings = new LRUCache<string, Reading>({ max: 20_000 });

function computeSchedule(venue: VenueHours, fromDate: string, dayCount: number): Reading {
  const { openingHours, countryCode, timeZone } = venue;
  const untilDate = addDays(fromDate, dayCount);
  const wallClockIntervals = readWallClockIntervals(openingHours, countryCode, fromDate, untilDate);
  if (typeof wallClockIntervals === 'string') return wallClockIntervals;

  const intervals = wallClockIntervals.map(([opensAt, closesAt]) => {
    const { instant, utcOffsetMinutes } = resolveWallClockTime(opensAt, timeZone);
    return {
      opensAt: instant,
      closesAt: resolveWallClockTime(closesAt, timeZone).instant,
      utcOffsetMinutes,
    };
  });
  return { intervals, validUntil: resolveWallClockTime(untilDate, timeZone).instant };
}

/** Returns the schedule of `dayCount` local days from the one that holds `from`, or why there is none. */
export function readOpeningSchedule(
  venue: VenueHours,
  from: Date,
  dayCount = WEEK_DAY_COUNT,
): Reading {
  const fromDate = getLocalDate(from, venue.timeZone);
  const key = `${venue.timeZone} ${venue.countryCode} ${fromDate} ${dayCount} ${venue.openingHours}`;
  let reading = readings.get(key);
  if (!reading) {
    reading = computeSchedule(venue, fromDate, dayCount);
    readings.set(key, reading);
  }
  return reading;
}

/** Returns null when the hours cannot be read with certainty. */
export function getOpeningSchedule(
  venue: VenueHours,
  from: Date,
  dayCount?: number,
): OpeningSchedule | null {
  const reading = readOpeningSchedule(venue, from, dayCount);
  return typeof reading === 'string' ? null : reading;
}

/** Returns the open intervals that overlap `from` to `until`, or null when the hours are unknown. */
export function getOpenIntervals(
  venue: VenueHours,
  from: Date,
  until: Date,
): OpeningInterval[] | null {
  // Two more days cover the partial days at both ends.
  const dayCount = Math.ceil((until.getTime() - from.getTime()) / DAY_MS) + 2;
  const schedule = getOpeningSchedule(venue, from, dayCount);
  return (
    schedule &&
    schedule.intervals.filter(
      ({ opensAt, closesAt }) => new Date(closesAt) > from && new Date(opensAt) < until,
    )
  );
}

const twoDaySchedules = new WeakMap<OpeningSchedule, OpeningSchedule>();

/** Returns the schedule of today and tomorrow. It is cut from the week's, to evaluate the hours once. */
export function getTwoDaySchedule(venue: VenueHours, now: Date): OpeningSchedule | null {
  const week = getOpeningSchedule(venue, now);
  if (!week) return null;
  let schedule = twoDaySchedules.get(week);
  if (!schedule) {
    const tomorrow = addDays(getLocalDate(now, venue.timeZone), 1);
    const validUntil = getEndOfDay(tomorrow, venue.timeZone);
    schedule = {
      intervals: week.intervals.filter(({ opensAt }) => opensAt < validUntil),
      validUntil,
    };
    twoDaySchedules.set(week, schedule);
  }
  return schedule;
}
