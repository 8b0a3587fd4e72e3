import { formatEntrance, parseEntrance } from '@/libs/editor/entrance';

it.each([
  '40.7465, -74.005',
  ' (40.7465,-74.005) ',
  '40.7465 −74.005',
  '40,7465; -74,005',
  '40,7465° N, 74,0050° W',
  `40°44'47.4"N 74°00'18.0"W`,
  '40° 44′ 47,4″ N, 74° 0′ 18″ W',
])('parseEntrance reads %j', (text) => {
  expect(parseEntrance(text)).toEqual({ lat: 40.7465, lng: -74.005 });
});

it.each([
  '',
  '40,7465',
  '40.7465',
  '91.0, 10.0',
  '10.0, 181.0',
  'Annankatu 1',
  `40°74'47"N 74°00'18"W`,
])('parseEntrance rejects %j', (text) => {
  expect(parseEntrance(text)).toBeNull();
});

it('formatEntrance wraps a longitude beyond the antimeridian', () => {
  expect(formatEntrance({ lat: -16.8, lng: 185.5 })).toBe('-16.800000, -174.500000');
});
