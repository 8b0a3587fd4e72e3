/** Lowercases `text` and reduces its typographic variants to ASCII. */
export function normalizeText(text: string): string {
  return (
    text
      // NFKD would otherwise turn 11½ into 111/2.
      .replace(/[¼-¾⅐-⅞]/g, ' $&')
      .normalize('NFKD')
      .replace(/\p{M}|\p{Cf}/gu, '')
      .toLowerCase()
      .replace(/[′’‘]/g, "'")
      .replace(/''|[“”]/g, '"')
      .replace(/[×✕✖*х]|\bby\b/g, 'x')
      .replace(/⁄/g, '/')
      .replace(/[\p{Pd}−]/gu, '-')
      .replace(/\s+/g, ' ')
      .trim()
  );
}
