import { joinOpeningHours, splitOpeningHours } from '@/libs/editor/hours-exceptions';

const values = {
  weeklyHours: 'Tue-Sat 11am-6pm',
  closures: [
    { startDate: '2027-02-11', endDate: '2027-02-11' },
    { startDate: '2027-12-24', endDate: '2028-01-02' },
  ],
  extraHours: [{ date: '2027-02-12', opens: '18:00', closes: '21:00' }],
};
const openingHours =
  'Tue-Sat 11am-6pm; 2027 Feb 11 off; 2027 Dec 24-2028 Jan 02 off, 2027 Feb 12 18:00-21:00';

it('appends closed dates as replacing rules and extra hours as adding rules', () => {
  expect(joinOpeningHours(values)).toBe(openingHours);
});

it('leaves out exceptions without dates', () => {
  const closures = [{ startDate: '', endDate: '' }];
  const extraHours = [{ date: '', opens: '18:00', closes: '21:00' }];

  expect(joinOpeningHours({ ...values, closures, extraHours })).toBe(values.weeklyHours);
});

it('splits joined hours into the same values', () => {
  expect(splitOpeningHours(openingHours, '2027-02-11')).toEqual(values);
});

it('drops exceptions that have ended', () => {
  expect(splitOpeningHours(openingHours, '2027-12-25')).toEqual({
    ...values,
    closures: [values.closures[1]],
    extraHours: [],
  });
});

it('leaves rules that the editor typed in the usual hours', () => {
  const weeklyHours = 'Tu-Su 10:00-18:00; Dec 24-26 off';

  expect(splitOpeningHours(weeklyHours, '2027-02-11')).toEqual({
    weeklyHours,
    closures: [],
    extraHours: [],
  });
});
