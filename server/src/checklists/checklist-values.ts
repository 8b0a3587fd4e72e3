import { MAX_YEAR, MIN_YEAR } from '../works/work-limits.js';
import { normalizeText } from './normalize-text.js';

const ARTIST_ROLE = /^(artist|maker|creator|painter|photographer|sculptor|designer)s?\s*:\s*/i;
const ANY_ROLE = /^[\p{L} ]{3,30}:/u;

/** Collapses whitespace and line breaks, and drops control and zero-width characters. */
export function cleanCell(cell: string): string {
  return cell
    .normalize('NFC')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .replace(/[\u200B\uFEFF]/g, '')
    .trim();
}

/** Keeps the artists of `artist: A; publisher: B`. Other roles count only if no artist is named. */
export function parseArtist(text: string): string {
  const credits = text.split(/\s*;\s*/).filter(Boolean);
  const artists = credits.filter((credit) => ARTIST_ROLE.test(credit) || !ANY_ROLE.test(credit));
  if (artists.length === 0) return credits.join('; ');
  return artists.map((credit) => credit.replace(ARTIST_ROLE, '')).join('; ');
}

/** The first year in a date such as `c. 1788`, `1792–93` or `late 1790s`; null if there is none. */
export function parseYear(rawText: string): number | null {
  // A spreadsheet's number format turns 1788 into 1,788 or 1788.00.
  const text = normalizeText(rawText).replace(/^(\d)[.,' ]?(\d{3})(?:[.,]0+)?$/, '$1$2');
  if (/century|jahrhundert|siecle|millennium/.test(text)) return null;
  const isBeforeCommonEra = /\bb\.? ?c\b|\bbce\b|v\. ?chr/.test(text);
  const match = isBeforeCommonEra
    ? /(\d+)/.exec(text.replace(/,(?=\d{3})/, ''))
    : (/(?<!\d)(\d{4})(?!\d)/.exec(text) ?? /^\D*(\d{3})\D*$/.exec(text));
  if (!match) return null;
  const year = Number(match[1]) * (isBeforeCommonEra ? -1 : 1);
  return year >= MIN_YEAR && year <= MAX_YEAR ? year : null;
}
