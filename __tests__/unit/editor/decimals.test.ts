import { formatDecimal, parseCentimeters } from '@/libs/editor/decimals';

it.each([
  ['54.5', 54.5],
  ['54,5', 54.5],
  [' 120 cm ', 120],
  ['120CM', 120],
  [',5', 0.5],
  ['80.', 80],
  ['0,125', 0.125],
  ['１２０', 120],
  ['٥٤٫٥', 54.5],
  ['۱۲۰', 120],
])('reads "%s" as %d', (text, expected) => {
  expect(parseCentimeters(text)).toBe(expected);
});

it.each(['1,200', '1.200'])('reports "%s" as ambiguous', (text) => {
  expect(parseCentimeters(text)).toBe('ambiguous');
});

it.each(['-5', '1e3', '12 in', '100 x 200', '1.2.3', 'cm'])('rejects "%s"', (text) => {
  expect(parseCentimeters(text)).toBe('invalid');
});

it('formats a length with three decimals so that it can be read back', () => {
  expect(parseCentimeters(formatDecimal(29.211))).toBe(29.21);
});
