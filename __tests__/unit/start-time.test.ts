import { suggestStartTime } from '@/libs/itinerary/start-time';

const NOW = Date.parse('2027-01-10T09:00Z');

function buildVenueOpening(date: string, time = '10:00') {
  const interval = { opensAt: `${date}T${time}Z`, closesAt: `${date}T18:00Z`, utcOffsetMinutes: 0 };
  return { openingSchedule: { intervals: [interval], validUntil: '2027-01-24T00:00Z' } };
}

it('suggests the first opening day when every venue is closed today', () => {
  const venues = [buildVenueOpening('2027-01-13'), buildVenueOpening('2027-01-12')];
  expect(suggestStartTime(venues, NOW, 0)).toEqual({ date: '2027-01-12', minuteOfDay: 11 * 60 });
});

it.each([
  ['is open', buildVenueOpening('2027-01-10', '08:00')],
  ['opens later today', buildVenueOpening('2027-01-10')],
  ['has unknown hours', { openingSchedule: null }],
])('suggests no later day when one venue %s', (_state, venue) => {
  expect(suggestStartTime([buildVenueOpening('2027-01-12'), venue], NOW, 0)).toBeNull();
});

it('suggests no day beyond those that the form offers', () => {
  expect(suggestStartTime([buildVenueOpening('2027-01-17')], NOW, 0)).toBeNull();
});
