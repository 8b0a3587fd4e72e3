import * as fc from 'fast-check';

import { countReviewCharacters, limitReviewEdit } from '@/libs/reviews/review-text';

const FULL_TEXT = `${'a'.repeat(499)}z`;

it('counts 499 letters and an emoji as 500', () => {
  expect(countReviewCharacters(`${'a'.repeat(499)}🎨`)).toBe(500);
});

it('does not count surrounding whitespace', () => {
  expect(countReviewCharacters('  a b\n')).toBe(3);
});

it('blocks a 501st character at the end', () => {
  expect(limitReviewEdit(FULL_TEXT, `${FULL_TEXT}b`)).toBe(FULL_TEXT);
});

it('keeps the end of a full text when a character is typed at its start', () => {
  expect(limitReviewEdit(FULL_TEXT, `b${FULL_TEXT}`)).toBe(FULL_TEXT);
});

it('cuts a long paste between code points', () => {
  expect(limitReviewEdit('[]', `[${'🎨'.repeat(600)}]`)).toBe(`[${'🎨'.repeat(498)}]`);
});

it('never returns a text over the limit', async () => {
  const createText = (maxLength: number) =>
    fc.string({ unit: fc.constantFrom('a', ' ', '\n', '🎨'), maxLength, size: 'max' });
  const property = fc.property(
    createText(250),
    createText(900),
    createText(250),
    (start, insertion, end) => {
      expect(
        countReviewCharacters(limitReviewEdit(start + end, start + insertion + end)),
      ).toBeLessThanOrEqual(500);
    },
  );

  await fc.assert(property, { seed: 5, numRuns: 50 });
});
