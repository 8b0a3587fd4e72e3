/** The Arabic-Indic and Persian digits. Each block starts at a code point that is a multiple of 16. */
const ARABIC_DIGIT_PATTERN = /[\u0660-\u0669\u06f0-\u06f9]/g;
const ARABIC_DECIMAL_SEPARATOR = '\u066b';

/** Converts the digits of Arabic, Persian and full-width keypads to ASCII. */
export function normalizeDigits(text: string): string {
  return text
    .normalize('NFKC')
    .replace(ARABIC_DIGIT_PATTERN, (digit) => String(digit.charCodeAt(0) % 16))
    .replaceAll(ARABIC_DECIMAL_SEPARATOR, '.');
}
