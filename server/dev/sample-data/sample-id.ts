import { createHash } from 'node:crypto';

/** Tells sample rows from rows that a developer has created through the app. */
export const SAMPLE_ID_PREFIX = '5eed0000-';

/** Returns the same UUID for the same `keys`, so that links survive a database reset. */
export function createSampleId(...keys: (string | number)[]): string {
  const hex = createHash('sha256').update(keys.join('/')).digest('hex');
  const groups = [
    hex.slice(0, 4),
    `4${hex.slice(4, 7)}`,
    `8${hex.slice(7, 10)}`,
    hex.slice(10, 22),
  ];
  return SAMPLE_ID_PREFIX + groups.join('-');
}
