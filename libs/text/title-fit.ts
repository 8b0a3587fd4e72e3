import { typography } from '@/constants/theme';

/** A word that does not fit at this size breaks. */
const MIN_FONT_SIZE = typography.body.fontSize;

/** Upper bounds of DM Serif Display's advance widths, in em. The first match applies. */
const CHARACTER_WIDTHS: [RegExp, number][] = [
  [/[ijlI.,:;!’']/, 0.31],
  [/[ft]/, 0.37],
  [/[rsJ]/, 0.45],
  [/[acegz]/, 0.53],
  [/[mwMW]/, 0.92],
  [/[a-zà-ÿ\d]/, 0.59],
];
const DEFAULT_CHARACTER_WIDTH = 0.7;

/** A line may break at white space, after a hyphen, and between any two CJK characters. */
const LINE_BREAK_PATTERN = /[\s\u2e80-\u9fff\uac00-\ud7af]/;

function estimateWidthEm(word: string): number {
  return [...word].reduce((sum, character) => {
    const match = CHARACTER_WIDTHS.find(([pattern]) => pattern.test(character));
    return sum + (match?.[1] ?? DEFAULT_CHARACTER_WIDTH);
  }, 0);
}

/** The largest serif font size at which each word of `text` fits on a line of `lineWidth` points. */
export function getMaxTitleFontSize(text: string, lineWidth: number): number {
  const words = text.replaceAll('-', '- ').split(LINE_BREAK_PATTERN);
  return Math.max(lineWidth / Math.max(...words.map(estimateWidthEm)), MIN_FONT_SIZE);
}
