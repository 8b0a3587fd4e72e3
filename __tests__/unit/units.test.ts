import { formatDistance, resolveUnitSystem } from '@/libs/units/units';

it.each([
  ['US', 'imperial'],
  ['GB', 'imperial'],
  ['LR', 'imperial'],
  ['MM', 'imperial'],
  ['FI', 'metric'],
  [null, 'metric'],
])('resolves automatic units in region %s to %s', (regionCode, expected) => {
  expect(resolveUnitSystem('auto', regionCode)).toBe(expected);
});

it('prefers chosen units to the region', () => {
  expect(resolveUnitSystem('metric', 'US')).toBe('metric');
});

it.each([
  [50, 'imperial', '164 ft'],
  [160, 'imperial', '525 ft'],
  [161, 'imperial', '0.1 mi'],
  [3500, 'imperial', '2.2 mi'],
  [999, 'metric', '999 m'],
  [999.6, 'metric', '1.0 km'],
  [3500, 'metric', '3.5 km'],
])('formats %d m in %s units as %s', (meters, unitSystem, expected) => {
  expect(formatDistance(meters, unitSystem)).toBe(expected);
});
