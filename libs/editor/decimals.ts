import { normalizeDigits } from '@/libs/text/digits';

const DECIMAL_PATTERN = /^(\d+[.,]?\d*|[.,]\d+)$/;
/** "1,200" is 1200 in some countries and 1.2 in others. */
const AMBIGUOUS_PATTERN = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** Reads a length as people type it: "54,5", "54.5", " 120 cm". */
export function parseCentimeters(text: string): number | 'ambiguous' | 'invalid' {
  const digits = normalizeDigits(text)
    .trim()
    .replace(/\s*cm$/i, '');
  if (AMBIGUOUS_PATTERN.test(digits)) return 'ambiguous';
  return DECIMAL_PATTERN.test(digits) ? Number(digits.replace(',', '.')) : 'invalid';
}

/** At most two decimals, so that `parseCentimeters` reads the result without ambiguity. */
export function formatDecimal(value: number | null): string {
  return value === null ? '' : String(Math.round(value * 100) / 100);
}
