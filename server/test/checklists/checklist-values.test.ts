import { expect, test } from 'vitest';
import { parseArtist, parseYear } from '../../src/checklists/checklist-values.js';

test.each([
  ['c. 1788', 1788],
  ['1792–93', 1792],
  ['late 1790s', 1790],
  ['12.03.2019', 2019],
  ['1,788', 1788],
  ['1788.0', 1788],
  ['c. 850', 850],
  ['500 BCE', -500],
  ['19th century', null],
  ['n.d.', null],
  ['43831', null],
])('parseYear reads %j as %s', (text, expected) => {
  expect(parseYear(text)).toBe(expected);
});

test.each([
  ['artist: Aino Laine; publisher: Otava', 'Aino Laine'],
  ['Aino Laine; Publisher: Otava', 'Aino Laine'],
  ['Aino Laine; Eero Salo', 'Aino Laine; Eero Salo'],
  ['Publisher: Otava', 'Publisher: Otava'],
])('parseArtist reads %j as %j', (text, expected) => {
  expect(parseArtist(text)).toBe(expected);
});
