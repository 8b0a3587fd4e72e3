// Unicode decomposition leaves these letters whole, but people type them as plain Latin.
const LATIN_REPLACEMENTS: Record<string, string> = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
  ə: 'a',
  ς: 'σ',
};

/**
 * Reduces a place name to lower-case letters and digits without accents, so that "Saint-Étienne"
 * and "saint etienne" are equal. The result contains no LIKE wildcard.
 */
export function toSearchKey(text: string): string {
  return (
    text
      .normalize('NFKD')
      .toLowerCase()
      // U+02B0 to U+02FF are modifier letters, such as the apostrophe in "Kapaʻa".
      .replace(/[^\p{L}\p{N}]|[\u02B0-\u02FF]/gu, '')
      .replace(/[^a-z]/gu, (character) => LATIN_REPLACEMENTS[character] ?? character)
  );
}
