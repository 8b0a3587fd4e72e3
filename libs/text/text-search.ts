/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ß: 'ss', æ: 'ae', œ: 'oe' };

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[øłđßæœ]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** Keeps the items in whose texts every word of `query` occurs, ignoring case and accents. */
export function filterByQuery<Item>(
  items: readonly Item[],
  query: string,
  getTexts: (item: Item) => (string | undefined)[],
): Item[] {
  const words = normalizeText(query).split(/[\s,]+/);
  return items.filter((item) => {
    const text = normalizeText(getTexts(item).join(' '));
    return words.every((word) => text.includes(word));
  });
}
