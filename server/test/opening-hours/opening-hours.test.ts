import * as fc from 'fast-check';
import { DateTime } from 'luxon';
import { afterEach, expect, test, vi } from 'vitest';
import {
  getOpenIntervals,
  getOpeningSchedule,
} from '../../src/opening-hours/opening-hours.service.js';
import { readWallClockIntervals } from '../../src/opening-hours/wall-clock-intervals.js';

afterEach(() => vi.unstubAllEnvs());

/** Reads the week from Monday 7 June 2027 as `Tue 11:00-18:00, …`. */
function readWeek(text: string): string {
  const intervals = readWallClockIntervals(text, 'FI', '2027-06-07', '2027-06-14');
  if (typeof intervals === 'string') return intervals;
  const formatDay = (wallTime: string) =>
    DateTime.fromISO(wallTime, { locale: 'en' }).toFormat('ccc');
  return intervals
    .map(
      ([opensAt, closesAt]) => `${formatDay(opensAt)} ${opensAt.slice(11)}-${closesAt.slice(11)}`,
    )
    .join(', ');
}

function createVenueHours(openingHours: string, timeZone = 'Europe/Helsinki', countryCode = 'FI') {
  return { openingHours, timeZone, countryCode };
}

test.for([
  'Tu-Sa 11:00-18:00',
  'Tue-Sat 11am-6pm',
  'Tuesday to Saturday 11-18',
  'Tue–Sat 11:00–18:00',
  'Tue-Sat 11-6',
  'Tue-Sat 11:00-6:00',
  'TUES. - SAT.: 11.00 - 18.00',
  'Open Tuesday through Saturday, 11 a.m. to 6 p.m.',
  '11-6pm Tue-Sat',
  'Tue-Sat 11-6 and by appointment',
  'Daily 11-6. Closed Sundays and Mondays',
  'Mon closed\nTue-Sat 11-18\nSun by appointment',
])('reads %j as Tuesday to Saturday, 11:00 to 18:00', (text) => {
  expect(readWeek(text)).toBe(
    ['Tue', 'Wed', 'Thu', 'Fri', 'Sat'].map((day) => `${day} 11:00-18:00`).join(', '),
  );
});

test.for([
  [
    'Thu 10am–9pm, Fri–Sun 10am–5:30pm',
    'Thu 10:00-21:00, Fri 10:00-17:30, Sat 10:00-17:30, Sun 10:00-17:30',
  ],
  ['Tu 10:00-14:00,16:30-20:00', 'Tue 10:00-14:00, Tue 16:30-20:00'],
  ['Tue 10-1 & 2-6', 'Tue 10:00-13:00, Tue 14:00-18:00'],
  ['Fri 6-9pm', 'Fri 18:00-21:00'],
  ['Fri 20-2', 'Fri 20:00-02:00'],
  ['Fri noon to midnight', 'Fri 12:00-00:00'],
  ['Fr 13:00-18:00 Sa 11:00-19:00', 'Fri 13:00-18:00, Sat 11:00-19:00'],
  ['Tue-Wed 11-6 or by appointment; 2027 Jun 08 off', 'Wed 11:00-18:00'],
  ['Tue 11-6, 2027 Jun 08 19:00-21:00', 'Tue 11:00-18:00, Tue 19:00-21:00'],
] as const)('reads %j as %s', ([text, week]) => {
  expect(readWeek(text)).toBe(week);
});

test.for([
  '',
  'by appointment',
  'Tue-Sat',
  'Tu 11-18, Sa',
  'call 555-12',
  'Mo 10:00+',
  'sunrise-sunset',
  'Mo 10:00-17:00 "call first"',
])('gives no intervals for %j', (text) => {
  expect(readWeek(text)).toBe('free_text');
});

test('does not guess whether 7-9 is in the morning or the evening', () => {
  expect(readWeek('Thu 7-9')).toBe('ambiguous_time');
});

test('a closed date overrides the weekly hours', () => {
  const venue = createVenueHours('Tu-Su 10:00-18:00; Dec 24-26 off');

  expect(
    getOpenIntervals(venue, new Date('2027-12-25T00:00Z'), new Date('2027-12-25T22:00Z')),
  ).toEqual([]);
});

test("public holidays are those of the venue's country", () => {
  const independenceDay = [new Date('2027-12-06T00:00Z'), new Date('2027-12-06T22:00Z')] as const;
  const text = 'Mo-Su 10:00-18:00; PH off';

  expect(getOpenIntervals(createVenueHours(text), ...independenceDay)).toHaveLength(0);
  expect(
    getOpenIntervals(createVenueHours(text, 'Europe/Berlin', 'DE'), ...independenceDay),
  ).toHaveLength(1);
});

test('a New York venue open 10-18 is open at 20:00 UTC', () => {
  const instant = new Date('2027-02-10T20:00Z');

  expect(
    getOpenIntervals(createVenueHours('10-18', 'America/New_York', 'US'), instant, instant),
  ).toEqual([
    {
      opensAt: '2027-02-10T15:00:00.000Z',
      closesAt: '2027-02-10T23:00:00.000Z',
      utcOffsetMinutes: -300,
    },
  ]);
});

test('the same text in two time zones gives each its own instants', () => {
  const now = new Date('2027-02-10T18:00Z');

  const [newYork, chicago] = ['America/New_York', 'America/Chicago'].map(
    (timeZone) =>
      getOpeningSchedule(createVenueHours('10-18', timeZone, 'US'), now)?.intervals[0]?.opensAt,
  );

  expect([newYork, chicago]).toEqual(['2027-02-10T15:00:00.000Z', '2027-02-10T16:00:00.000Z']);
});

test('the same text on two days gives a schedule from each day', () => {
  const opensAt = ['2027-02-10T12:00Z', '2027-02-11T12:00Z'].map(
    (now) => getOpeningSchedule(createVenueHours('10-18'), new Date(now))?.intervals[0]?.opensAt,
  );

  expect(opensAt).toEqual(['2027-02-10T08:00:00.000Z', '2027-02-11T08:00:00.000Z']);
});

test('intervals keep their wall-clock times across a daylight-saving change', () => {
  const schedule = getOpeningSchedule(
    createVenueHours('daily 11-18'),
    new Date('2027-03-27T12:00Z'),
    2,
  );

  expect(schedule).toEqual({
    intervals: [
      {
        opensAt: '2027-03-27T09:00:00.000Z',
        closesAt: '2027-03-27T16:00:00.000Z',
        utcOffsetMinutes: 120,
      },
      {
        opensAt: '2027-03-28T08:00:00.000Z',
        closesAt: '2027-03-28T15:00:00.000Z',
        utcOffsetMinutes: 180,
      },
    ],
    validUntil: '2027-03-28T21:00:00.000Z',
  });
});

test.for(['Asia/Tokyo', 'America/Los_Angeles', 'Pacific/Chatham'])(
  'reads the same hours when the process runs in %s',
  (timeZone) => {
    vi.stubEnv('TZ', timeZone);

    expect(readWeek('Mon 0:30-9, Sun 20-23')).toBe('Mon 00:30-09:00, Sun 20:00-23:00');
  },
);

test('any combination of tokens gives ordered intervals or none', async () => {
  const token = fc.constantFrom(
    ...'Mo Tue - , ; : 10 6pm 11:30 24 99 off Dec 2027 [ ] " / + week easter || closed \n'.split(
      ' ',
    ),
  );
  const text = fc
    .array(token, { maxLength: 12 })
    .chain((tokens) => fc.constantFrom(tokens.join(' '), tokens.join('')));

  await fc.assert(
    fc.property(text, (openingHours) => {
      const schedule = getOpeningSchedule(createVenueHours(openingHours), new Date('2027-02-10'));
      const instants =
        schedule?.intervals.flatMap(({ opensAt, closesAt }) => [opensAt, closesAt]) ?? [];
      expect(instants).toEqual(instants.toSorted());
    }),
    { seed: 7, numRuns: 500 },
  );
});
