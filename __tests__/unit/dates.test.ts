import { formatDateRange, formatDuration, formatTime, toIsoDate } from '@/libs/dates/dates';

it.each([
  ['2026-11-06', '2027-01-13', '6 Nov – 13 Jan'],
  ['2027-01-07', '2027-01-12', '7 – 12 Jan'],
  ['2027-01-07', '2027-01-07', '7 Jan'],
  ['2026-01-07', '2027-01-12', '7 Jan 2026 – 12 Jan 2027'],
])('formats the range %s to %s as %s', (startDate, endDate, expected) => {
  expect(formatDateRange(startDate, endDate)).toBe(expected);
});

it.each([
  ['2027-01-10T16:00Z', true, '18:00'],
  ['2027-01-10T16:00Z', false, '6:00\u00a0pm'],
  ['2027-01-10T22:05Z', false, '12:05\u00a0am'],
])('formats %s at UTC+2 with uses24HourClock %s as %s', (instant, uses24HourClock, expected) => {
  expect(formatTime(Date.parse(instant), uses24HourClock, 120)).toBe(expected);
});

it('takes the date from the given offset', () => {
  expect(toIsoDate(Date.parse('2027-01-10T12:00Z'), 13 * 60)).toBe('2027-01-11');
});

it.each([
  [5, '1 min'],
  [3600, '1 h'],
  [4800, '1 h 20 min'],
])('formats %d s as %s', (seconds, expected) => {
  expect(formatDuration(seconds)).toBe(expected);
});
