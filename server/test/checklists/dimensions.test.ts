import * as fc from 'fast-check';
import { expect, test } from 'vitest';
import { parseDimensions, parseSides } from '../../src/checklists/dimensions.js';

test.each([
  ['104x54,5cm', 104, 54.5],
  ['120X170cm', 120, 170],
  ['100 x 200 x 15 cm', 100, 200],
  ['support: 112 x 186 mm', 11.2, 18.6],
  ['18 × 11 1/2 in.', 45.7, 29.2],
  ['21 1/2 x 15" (54.6 x 38.1 cm)', 54.6, 38.1],
  ['11½ x 8¼″', 29.2, 21],
  ['11 x 7-1/2 in', 27.9, 19.1],
  [`6' 6" x 4' 2"`, 198.1, 127],
  ['1.2 x 1.5 m', 120, 150],
  ['80cmx60cm', 80, 60],
  ['100 x\u00A0\u00A0300 cm', 100, 300],
  ['c.50 by 70 cm', 50, 70],
  ['W 80 x H 100 cm', 100, 80],
  ['80 (w) x 100 (h) cm', 100, 80],
  ['H: 100 cm, W: 80 cm', 100, 80],
  ['80 x 100 cm (W x H)', 100, 80],
  ['H. 50 x L. 70 cm', 50, 70],
  ['L 90 x W 70 x H 50 cm', 50, 70],
  ['1920 x 1080 px, screen 50 x 90 cm', 50, 90],
  ['3 parts, each 50 x 70 cm', 50, 70],
  ['each: 50 x 70 cm; overall: 50 x 220 cm', 50, 220],
  ['Image: 40 × 30 cm; Frame: 60 × 50 cm', 40, 30],
  ['2 x 24 in. (5.1 x 61 cm)', 5.1, 61],
])('reads %j as %d × %d cm', (text, heightCm, widthCm) => {
  expect(parseDimensions(text)).toEqual({ heightCm, widthCm, issue: null });
});

test.each([
  ['', 'missing'],
  ['7min, 30sec', 'unreadable'],
  ['dimensions variable', 'unreadable'],
  ['1920 x 1080 px', 'unreadable'],
  ['H 30 x D 20 cm', 'unreadable'],
  ['50 x 70', 'unit_missing'],
  ['50 x 70 in frame', 'unit_missing'],
  ['1,60 x 90 cm', 'ambiguous'],
  ['3x 60x40 cm', 'ambiguous'],
  ['1,200 x 900 mm', 'ambiguous'],
  ['900 x 1 200 mm', 'ambiguous'],
  ['1 m 20 x 80 cm', 'ambiguous'],
  ['100-120 x 80 cm', 'ambiguous'],
  ['50 x 70 cm (50 x 70 in.)', 'ambiguous'],
  ['200 x 150 m', 'out_of_range'],
])('gives %j no size and the issue %s', (text, issue) => {
  expect(parseDimensions(text)).toEqual({ heightCm: null, widthCm: null, issue });
});

test('applies the default unit only to a value without one', () => {
  expect(parseDimensions('10 x 20', { unit: 'in' })).toMatchObject({ heightCm: 25.4 });
  expect(parseDimensions('10 x 20 cm', { unit: 'in' })).toMatchObject({ heightCm: 10 });
});

test.each([
  ['45,7', 45.7],
  ['18 1/2 in.', 47],
  ['ca. 30', 30],
  ['30-40', null],
  ['4 July', null],
  ['-30', null],
  ['variable', null],
])('reads the height cell %j as %s', (text, heightCm) => {
  expect(parseSides({ text, unit: 'cm' }, { text: '20', unit: 'cm' }).heightCm).toBe(heightCm);
});

test('reads any size in cm with either decimal separator and any spacing', async () => {
  const side = fc.integer({ min: 100, max: 9999 }).map((lengthMm) => lengthMm / 10);
  const property = fc.property(
    side,
    side,
    fc.constantFrom('.', ','),
    fc.constantFrom('x', ' X ', '× ', ' * '),
    (heightCm, widthCm, decimalSeparator, separator) => {
      const text = `${heightCm}${separator}${widthCm} cm`.replaceAll('.', decimalSeparator);

      expect(parseDimensions(text)).toEqual({ heightCm, widthCm, issue: null });
    },
  );
  await fc.assert(property, { seed: 1 });
});
