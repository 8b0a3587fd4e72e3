// The words for units and axes, as `normalizeText` leaves them.
export const CENTIMETERS_PER_UNIT = { mm: 0.1, cm: 1, m: 100, in: 2.54, ft: 30.48 } as const;

export type LengthUnit = keyof typeof CENTIMETERS_PER_UNIT;
export type Axis = 'height' | 'width' | 'depth' | 'length';

const UNIT_PATTERNS: Record<LengthUnit, string> = {
  mm: 'mm|millimet(?:er|re)s?',
  cm: 'cms?|[cz]entimet(?:er|re)s?',
  m: 'm|met(?:er|re)s?',
  in: 'in(?! (?:a |the )?(?:frame|total|all|parts)\\b)|ins|inch|inches|zoll|"',
  ft: "ft|feet|foot|'",
};

const AXIS_PATTERNS: Record<Axis, string> = {
  height: 'h|ht|height|high|hohe|hauteur|alto|altura|altezza|hoogte',
  width: 'w|wd|width|wide|b|breite|largeur|ancho|largura|larghezza|breedte',
  depth: 'd|depth|deep|t|tiefe|p|profondeur|diam|diameter',
  length: 'l|length',
};

// "x" may follow a unit or an axis label without a space, as in "80cmx60cm".
const WORD_END = '(?![a-wyz])';
export const UNIT = `(?:${Object.values(UNIT_PATTERNS).join('|')})${WORD_END}`;
export const AXIS = `(?:${Object.values(AXIS_PATTERNS).join('|')})${WORD_END}`;

const LEGEND_PATTERN = new RegExp(`(?<![a-z])${AXIS}(?: ?[x/] ?${AXIS}){1,2}`);

/** Returns the function that finds the key whose pattern matches a whole word. */
function createWordParser<Key extends string>(patterns: Record<Key, string>) {
  const expressions = (Object.keys(patterns) as Key[]).map(
    (key) => [key, new RegExp(`^(?:${patterns[key]})$`)] as const,
  );
  return (word: string | undefined) =>
    expressions.find(([, expression]) => expression.test(word ?? ''))?.[0];
}

export const parseUnit = createWordParser(UNIT_PATTERNS);
export const parseAxis = createWordParser(AXIS_PATTERNS);

/** Reads an axis legend such as `(W x H x D)` from normalized text. */
export function findAxisOrder(text: string): Axis[] | undefined {
  const legend = LEGEND_PATTERN.exec(text);
  return legend?.[0].split(/ ?[x/] ?/).flatMap((word) => parseAxis(word) ?? []);
}
