import { AXIS, parseAxis, parseUnit, UNIT, type Axis, type LengthUnit } from './units-and-axes.js';

/** One length as written, such as `H 6' 6 3/4"`. */
export interface Length {
  /** The number as written, which shows how many decimals it had. */
  digits: string;
  value: number;
  unit: LengthUnit | undefined;
  axis: Axis | undefined;
}

/** A run of lengths that belong together, such as `100 x 200 x 15 cm`. */
export interface Measurement {
  lengths: Length[];
  /** The text between the previous measurement and this one, such as `frame:`. */
  precedingText: string;
  /** Whether it starts or ends within a range or a spaced number: `100-120 x 80`, `900 x 1 200`. */
  hasSplitNumber: boolean;
}

const FRACTION = String.raw`\d+/\d+`;
const NUMBER = String.raw`\d+[ -]${FRACTION}|${FRACTION}|\d+(?:[.,]\d+)*|(?<![a-z])\.\d+`;

const LENGTH_PATTERN = new RegExp(
  String.raw`(?:(?<![a-wyz])(?<leadingAxis>${AXIS})[.:= ]*)?` +
    String.raw`(?:(?<feet>\d+) ?(?:ft\.?|')[ -]?(?=(?:${NUMBER}) ?(?:in|")))?` +
    String.raw`(?<digits>${NUMBER})(?: ?(?<unit>${UNIT})\.?)?` +
    String.raw`(?: ?\(?(?<trailingAxis>${AXIS})(?![.:= ]*\d| ?x ?${AXIS})\)?(?: ?(?<lateUnit>${UNIT}))?)?`,
  'g',
);

function parseNumber(digits: string): number {
  return digits.split(/[ -]/).reduce((sum, term) => {
    const [numerator = '', denominator = '1'] = term.split('/');
    const value = Number(numerator.replace(',', '.')) / Number(denominator);
    // An improper fraction such as 50/70 is two sides or an edition number, not one length.
    return term.includes('/') && value >= 1 ? NaN : sum + value;
  }, 0);
}

function toLength(groups: Partial<Record<string, string>>): Length {
  const digits = groups.digits ?? '';
  return {
    digits,
    value: parseNumber(digits) + 12 * Number(groups.feet ?? 0),
    unit: parseUnit(groups.unit ?? groups.lateUnit),
    axis: parseAxis(groups.leadingAxis ?? groups.trailingAxis),
  };
}

/** Finds every run of lengths in normalized text, in order. */
export function findMeasurements(text: string): Measurement[] {
  const measurements: Measurement[] = [];
  let endIndex = 0;
  for (const match of text.matchAll(LENGTH_PATTERN)) {
    const length = toLength(match.groups ?? {});
    const separator = text.slice(endIndex, match.index).trim();
    const current = measurements.at(-1);
    const continuesLabelledRun =
      /^[,;/]?$/.test(separator) &&
      length.axis !== undefined &&
      current?.lengths.every(({ axis }) => axis !== undefined && axis !== length.axis);
    if (current && (separator === 'x' || continuesLabelledRun)) {
      current.lengths.push(length);
    } else {
      const previousUnit = current?.lengths.at(-1)?.unit;
      const continuesNumber =
        current !== undefined &&
        (previousUnit === undefined || current.lengths.length === 1) &&
        /^(-|to|or|\/|')?$/.test(separator);
      if (current && continuesNumber) current.hasSplitNumber = true;
      measurements.push({
        lengths: [length],
        precedingText: separator,
        hasSplitNumber: continuesNumber,
      });
    }
    endIndex = match.index + match[0].length;
  }
  return measurements;
}

const SINGLE_LENGTH_PATTERN = new RegExp(
  String.raw`^(?:ca?\.?|approx\.?|~|')? ?${LENGTH_PATTERN.source} ?(?:\(.*\))?$`,
);

/** Reads normalized text that is one length and nothing else, such as `ca. 30 cm (framed)`. */
export function parseSingleLength(text: string): Length | undefined {
  const groups = SINGLE_LENGTH_PATTERN.exec(text)?.groups;
  return groups && toLength(groups);
}
