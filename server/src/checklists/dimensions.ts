import { roundToMillimeter } from '../layout/wall-layout.js';
import { MAX_SIDE_CM, MIN_SIDE_CM } from '../works/work-limits.js';
import {
  findMeasurements,
  parseSingleLength,
  type Length,
  type Measurement,
} from './measurements.js';
import { normalizeText } from './normalize-text.js';
import {
  CENTIMETERS_PER_UNIT,
  findAxisOrder,
  type Axis,
  type LengthUnit,
} from './units-and-axes.js';

export const DIMENSION_ISSUES = [
  'missing',
  'unreadable',
  'unit_missing',
  'ambiguous',
  'out_of_range',
] as const;

export type Dimensions =
  | { heightCm: number; widthCm: number; issue: null }
  | { heightCm: null; widthCm: null; issue: (typeof DIMENSION_ISSUES)[number] };

/** What the column header or the editor says about values that do not say it themselves. */
export interface DimensionDefaults {
  unit?: LengthUnit | undefined;
  axisOrder?: Axis[] | undefined;
}

const CATALOGUE_AXIS_ORDER: Axis[] = ['height', 'width', 'depth'];
const MAX_TEXT_LENGTH = 1000;
/** The resolution of a video or a digital image, such as `1920 x 1080 px`, is not a size. */
const PIXEL_SIZE_PATTERN = /\d+ ?(?:px ?)?x ?\d+ ?(?:px|pixels?|p)\b/g;

function createIssue(issue: NonNullable<Dimensions['issue']>): Dimensions {
  return { heightCm: null, widthCm: null, issue };
}

const isImperial = (unit: LengthUnit | undefined) => unit === 'in' || unit === 'ft';
const getLastUnit = ({ lengths }: Measurement) => lengths.findLast(({ unit }) => unit)?.unit;

/** `1.200 mm` may hold a thousands separator, and `1,80 cm` is a common typing error for 1.80 m. */
function hasAmbiguousMagnitude({ digits, value }: Length, unit: LengthUnit): boolean {
  if (unit !== 'mm' && unit !== 'cm') return false;
  return /^\d{1,2}[.,]\d{3}$/.test(digits) || (value < 5 && /[.,]\d{2}$/.test(digits));
}

/** In `2x 80x75 cm` the first number counts parts. */
function startsWithCount([first, second]: Length[], unit: LengthUnit | undefined): boolean {
  if (!first || !second || first.unit || first.axis || !/^\d$/.test(first.digits)) return false;
  return second.value >= first.value * (isImperial(unit) ? 10 : 6);
}

function toDimensions(
  measurement: Measurement,
  defaults: DimensionDefaults,
  hasConversion: boolean,
): Dimensions {
  const { lengths, hasSplitNumber } = measurement;
  if (hasSplitNumber || lengths.length > 3) return createIssue('ambiguous');
  const sharedUnit = getLastUnit(measurement) ?? defaults.unit;
  if (!sharedUnit) return createIssue('unit_missing');

  const axisOrder = defaults.axisOrder ?? CATALOGUE_AXIS_ORDER;
  const getSides = (axis: Axis) =>
    lengths.filter((length, index) => (length.axis ?? axisOrder[index]) === axis);
  const [height, extraHeight] = getSides('height');
  // Beside a height alone, L is the horizontal side: an English length or a French largeur.
  const [width = getSides('length')[0], extraWidth] = getSides('width');
  if (!height || !width || extraHeight || extraWidth) return createIssue('unreadable');
  if (Number.isNaN(height.value + width.value)) return createIssue('unreadable');

  const isAmbiguous =
    startsWithCount(lengths, sharedUnit) ||
    [height, width].some((side) => hasAmbiguousMagnitude(side, side.unit ?? sharedUnit));
  if (isAmbiguous && !hasConversion) return createIssue('ambiguous');

  const toCm = (side: Length) =>
    roundToMillimeter(side.value * CENTIMETERS_PER_UNIT[side.unit ?? sharedUnit]);
  const size = { heightCm: toCm(height), widthCm: toCm(width) };
  const isInRange = Object.values(size).every((cm) => cm >= MIN_SIDE_CM && cm <= MAX_SIDE_CM);
  return isInRange ? { ...size, issue: null } : createIssue('out_of_range');
}

/** Catalogues repeat a size in the other unit system: `21 1/2 x 15" (54.6 x 38.1 cm)`. */
function isConversion(first: Measurement, second: Measurement): boolean {
  const units = [getLastUnit(first), getLastUnit(second)];
  return (
    /^[([/|=,;]?$/.test(second.precedingText) &&
    !units.includes(undefined) &&
    isImperial(units[0]) !== isImperial(units[1])
  );
}

function checkConversion(metric: Dimensions, imperial: Dimensions): Dimensions {
  if (metric.issue !== null || imperial.issue !== null) return metric;
  const isWithinTolerance = (side: 'heightCm' | 'widthCm') =>
    Math.abs(metric[side] - imperial[side]) <= Math.max(1.5, metric[side] * 0.05);
  return isWithinTolerance('heightCm') && isWithinTolerance('widthCm')
    ? metric
    : createIssue('ambiguous');
}

/**
 * Reads a catalogue dimension string, height first. Of several sizes (image, sheet, frame) the
 * first counts, except that the overall size of a work in parts wins over the size of each part.
 * A string that could mean two sizes yields an issue, never a guess.
 */
export function parseDimensions(rawText: string, defaults: DimensionDefaults = {}): Dimensions {
  const text = normalizeText(rawText.slice(0, MAX_TEXT_LENGTH));
  if (text === '') return createIssue('missing');

  const measurements = findMeasurements(text.replace(PIXEL_SIZE_PATTERN, ';')).filter(
    ({ lengths }) => lengths.length > 1,
  );
  const overallIndex = text.includes('each')
    ? measurements.findIndex(({ precedingText }) => /overall[^;]*$/.test(precedingText))
    : -1;
  const [first, second] = measurements.slice(Math.max(0, overallIndex));
  if (!first) return createIssue('unreadable');

  const options = { ...defaults, axisOrder: findAxisOrder(text) ?? defaults.axisOrder };
  if (!second || !isConversion(first, second)) return toDimensions(first, options, false);
  const [metric, imperial] = isImperial(getLastUnit(first)) ? [second, first] : [first, second];
  return checkConversion(
    toDimensions(metric, options, true),
    toDimensions(imperial, options, true),
  );
}

interface SideCell {
  text: string;
  unit: LengthUnit | undefined;
}

/** Reads separate height and width cells, each with the unit that its header names. */
export function parseSides(height: SideCell, width: SideCell): Dimensions {
  const texts = [height, width].map(({ text }) => normalizeText(text.slice(0, MAX_TEXT_LENGTH)));
  if (texts.includes('')) return createIssue('missing');

  const lengths: Length[] = [];
  for (const [index, cell] of [height, width].entries()) {
    const length = parseSingleLength(texts[index] ?? '');
    if (!length) return createIssue('unreadable');
    const unit = length.unit ?? cell.unit;
    if (!unit) return createIssue('unit_missing');
    lengths.push({ ...length, unit, axis: CATALOGUE_AXIS_ORDER[index] });
  }
  return toDimensions({ lengths, precedingText: '', hasSplitNumber: false }, {}, false);
}
