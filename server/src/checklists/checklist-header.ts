import { normalizeText } from './normalize-text.js';
import { findAxisOrder, parseAxis, parseUnit } from './units-and-axes.js';

const WORD_BOUNDARY = /(?<=[a-z]{2})(?=[A-Z])|_/g;
const UNIT_SUFFIX = /(?<=height|width|size|dimensions)(?:cm|mm|in)/i;
/** Import templates mark required columns with it, and `normalizeText` would read it as ×. */
const REQUIRED_MARKER = /^\*|\*$/g;
/** A bracketed remark, an alternative after a slash (not `H/W`), or words for the work itself. */
const QUALIFIER =
  /[([].*?[)\]]|(?<=\p{L}{4} ?)\/.*|\b(?:of |the )*(?:artwork|work|object|piece)\b/gu;

const listWords = (text: string) => text.match(/\p{L}+|"/gu) ?? [];

/** Joins the words of normalized text, except units and those of an axis legend such as `H x W`. */
function toName(text: string): string {
  const hasLegend = findAxisOrder(text) !== undefined;
  const isLegendWord = (word: string) =>
    hasLegend && word.split('x').every((part) => !part || parseAxis(part));
  const name = listWords(text)
    .filter((word) => !parseUnit(word) && !isLegendWord(word))
    .join('');
  return name === '' && hasLegend ? 'dimensions' : (parseAxis(name) ?? name);
}

/**
 * Reads a header cell. `name` has no spaces, punctuation, accents or units, and `baseName` no
 * qualifiers either: `Title of Work (English)` gives `titleofworkenglish` and `title`.
 */
export function parseHeader(header: string) {
  const text = normalizeText(
    header.replace(REQUIRED_MARKER, '').replace(WORD_BOUNDARY, ' ').replace(UNIT_SUFFIX, ' $&'),
  );
  return {
    name: toName(text),
    baseName: toName(text.replace(QUALIFIER, ' ')),
    // The last unit word counts, because "in" is a preposition in "Height in cm".
    unit: listWords(text).map(parseUnit).findLast(Boolean),
    axisOrder: findAxisOrder(text),
  };
}
