import { bounds } from '@/libs/api/generated/limits';

export const MAX_REVIEW_LENGTH = bounds.ReviewInput.text.maxLength;

/** Counts as the server does: trimmed, in code points. `String.length` counts an emoji twice. */
export function countReviewCharacters(text: string): number {
  return Array.from(text.trim()).length;
}

function countCommonPrefix(first: string[], second: string[]): number {
  const index = first.findIndex((character, position) => character !== second[position]);
  return index === -1 ? first.length : index;
}

/**
 * Accepts as much of an edit as fits the limit. The excess comes off the inserted text, so typing
 * in the middle of a full review does not push out its end.
 */
export function limitReviewEdit(previousText: string, nextText: string): string {
  if (countReviewCharacters(nextText) <= MAX_REVIEW_LENGTH) return nextText;

  const previous = Array.from(previousText);
  const next = Array.from(nextText);
  const prefixLength = countCommonPrefix(previous, next);
  const suffixLength = countCommonPrefix(
    previous.slice(prefixLength).reverse(),
    next.slice(prefixLength).reverse(),
  );
  const suffixStart = next.length - suffixLength;
  const prefix = next.slice(0, prefixLength).join('');
  const suffix = next.slice(suffixStart).join('');
  const freeCount = MAX_REVIEW_LENGTH - Array.from(prefix.trimStart() + suffix.trimEnd()).length;
  const insertion = next.slice(prefixLength, suffixStart).slice(0, Math.max(0, freeCount));
  return prefix + insertion.join('') + suffix;
}
