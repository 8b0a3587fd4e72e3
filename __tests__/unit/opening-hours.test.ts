import { getLastDaysLabel } from '@/libs/exhibition/exhibition-dates';
import { describeOpeningStatus, isOpenAt } from '@/libs/opening-hours/opening-status';
import { getOpeningWeek } from '@/libs/opening-hours/opening-week';

const NEW_YORK_OFFSET = -300;

/** 2027-01-12 is a Tuesday. */
function toNewYorkInstant(dayAndTime: string) {
  return `2027-01-${dayAndTime}:00-05:00`;
}

function buildSchedule(...ranges: [string, string][]) {
  return {
    validUntil: toNewYorkInstant('20T00:00'),
    intervals: ranges.map(([from, to]) => ({
      opensAt: toNewYorkInstant(from),
      closesAt: toNewYorkInstant(to),
      utcOffsetMinutes: NEW_YORK_OFFSET,
    })),
  };
}

function getStatusText(schedule, dayAndTime: string, uses24HourClock = true) {
  const status = describeOpeningStatus(
    schedule,
    Date.parse(toNewYorkInstant(dayAndTime)),
    uses24HourClock,
  );
  return status && status.lead + status.rest;
}

function getWeekHours(openingSchedule, dayAndTime = '12T09:00') {
  const now = Date.parse(toNewYorkInstant(dayAndTime));
  return getOpeningWeek({ openingSchedule, utcOffsetMinutes: NEW_YORK_OFFSET }, now, true).map(
    ({ hours }) => hours,
  );
}

const splitDay = buildSchedule(
  ['12T10:00', '12T14:00'],
  ['12T16:30', '12T20:00'],
  ['13T11:00', '13T18:00'],
);

describe('opening status', () => {
  it.each([
    ['12T10:00', 'Open until 14:00'],
    ['12T13:40', 'Closes in 20 min'],
    ['12T15:00', 'Closed · opens 16:30'],
    ['12T20:00', 'Closed · opens Wed 11:00'],
    ['13T19:00', 'Closed'],
  ])("at %s in the venue's time is %s", (dayAndTime, expected) => {
    expect(getStatusText(splitDay, dayAndTime)).toBe(expected);
  });

  it('follows a 12-hour clock', () => {
    expect(getStatusText(splitDay, '13T12:00', false)).toBe('Open until 6:00\u00a0pm');
  });

  it('is open at 20:00 UTC for a New York venue, wherever the device is', () => {
    expect(isOpenAt(splitDay, Date.parse('2027-01-13T20:00Z'))).toBe(true);
  });

  it('names no closing time for a venue that never closes', () => {
    expect(getStatusText(buildSchedule(['12T00:00', '20T00:00']), '19T23:30')).toBe('Open');
  });

  it('is unknown once a cached schedule has run out', () => {
    expect(getStatusText(splitDay, '20T12:00')).toBeNull();
  });
});

describe('opening week', () => {
  it('lists seven days from today', () => {
    expect(getWeekHours(splitDay)).toEqual([
      '10:00 – 14:00, 16:30 – 20:00',
      '11:00 – 18:00',
      ...Array(5).fill('Closed'),
    ]);
  });

  it('keeps a late evening on the day it began', () => {
    expect(getWeekHours(buildSchedule(['12T18:00', '13T02:00'])).slice(0, 2)).toEqual([
      '18:00 – 02:00',
      'Closed',
    ]);
  });

  it('shows each day of a continuous opening as open all day', () => {
    expect(getWeekHours(buildSchedule(['12T00:00', '20T00:00']))).toEqual(
      Array(7).fill('Open all day'),
    );
  });

  it('leaves out the days that a cached schedule does not cover', () => {
    expect(getWeekHours(splitDay, '18T09:00')).toHaveLength(2);
  });
});

describe('last days label', () => {
  const exhibition = {
    startDate: '2027-01-02',
    endDate: '2027-01-19',
    startsAt: toNewYorkInstant('02T00:00'),
    endsAt: toNewYorkInstant('20T00:00'),
  };

  it.each([
    ['12T23:59', null],
    ['13T00:00', 'Last 7 days'],
    ['19T09:00', 'Last day'],
    ['20T00:00', null],
  ])('at %s is %s', (dayAndTime, expected) => {
    expect(getLastDaysLabel(exhibition, Date.parse(toNewYorkInstant(dayAndTime)))).toBe(expected);
  });
});
