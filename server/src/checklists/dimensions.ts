import { roundToMillimetre } from '../layout/wall-layout.js';
import { MAX_SIDE_CM, MIN_SIDE_CM } from '../works/work-limits.js';
import {
  CENTIMETRES_PER_UNIT,
  findAxisOrder,
  findMeasurements,
  normalizeText,
  parseSingleLength,
  type Axis,
  type Length,
  type LengthUnit,
  type Measurement,
} from './measurements.js';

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

function reject(issue: NonNullable<Dimensions['issue']>): Dimensions {
  return { heightCm: null, widthCm: null, issue };
}

const isImperial = (unit: LengthUnit | undefined) => unit === 'in' || unit === 'ft';
const getLastUnit = ({ lengths }: Measurement) => lengths.findLast(({ unit }) => unit)?.unit;

/** `1.200 mm` may hold a thousands separator, and `1,80 cm` is a common slip for 1.80 m. */
function hasDoubtfulMagnitude({ digits, value }: Length, unit: LengthUnit): boolean {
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
  isCorroborated: boolean,
): Dimensions {
  const { lengths, hasSplitNumber } = measurement;
  if (hasSplitNumber || lengths.length > 3) return reject('ambiguous');
  const sharedUnit = getLastUnit(measurement) ?? defaults.unit;
  if (!sharedUnit) return reject('unit_missing');

  const axisOrder = defaults.axisOrder ?? CATALOGUE_AXIS_ORDER;
  const getSides = (axis: Axis) =>
    lengths.filter((length, index) => (length.axis ?? axisOrder[index]) === axis);
  const [height, width, surplus] = [...getSides('height'), ...getSides('width')];
  if (!height || !width || surplus || getSides('height').length !== 1) return reject('unreadable');
  if (Number.isNaN(height.value + width.value)) return reject('unreadable');

  const isDoubtful =
    startsWithCount(lengths, sharedUnit) ||
    [height, width].some((side) => hasDoubtfulMagnitude(side, side.unit ?? sharedUnit));
  if (isDoubtful && !isCorroborated) return reject('ambiguous');

  const toCm = (side: Length) =>
    roundToMillimetre(side.value * CENTIMETRES_PER_UNIT[side.unit ?? sharedUnit]);
  const size = { heightCm: toCm(height), widthCm: toCm(width) };
  const isInRange = Object.values(size).every((cm) => cm >= MIN_SIDE_CM && cm <= MAX_SIDE_CM);
  return isInRange ? { ...size, issue: null } : reject('out_of_range');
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

function reconcile(metric: Dimensions, imperial: Dimensions): Dimensions {
  if (metric.issue !== null || imperial.issue !== null) return metric;
  const agrees = (side: 'heightCm' | 'widthCm') =>
    Math.abs(metric[side] - imperial[side]) <= Math.max(1.5, metric[side] * 0.05);
  return agrees('heightCm') && agrees('widthCm') ? metric : reject('ambiguous');
}

/**
 * Reads a catalogue dimension string, height first. Of several sizes (image, sheet, frame) the
 * first counts, except that the overall size of a work in parts wins over the size of each part.
 * A string that could mean two sizes yields an issue, never a guess.
 */
export function parseDimensions(rawText: string, defaults: DimensionDefaults = {}): Dimensions {
  const text = normalizeText(rawText.slice(0, MAX_TEXT_LENGTH));
  if (text === '') return reject('missing');

  const measurements = findMeasurements(text).filter(({ lengths }) => lengths.length > 1);
  const overallIndex = text.includes('each')
    ? measurements.findIndex(({ precedingText }) => /overall[^;]*$/.test(precedingText))
    : -1;
  const [first, second] = measurements.slice(Math.max(0, overallIndex));
  if (!first) return reject('unreadable');

  const options = { ...defaults, axisOrder: findAxisOrder(text) ?? defaults.axisOrder };
  if (!second || !isConversion(first, second)) return toDimensions(first, options, false);
  const [metric, imperial] = isImperial(getLastUnit(first)) ? [second, first] : [first, second];
  return reconcile(toDimensions(metric, options, true), toDimensions(imperial, options, true));
}

interface SideCell {
  text: string;
  unit: LengthUnit | undefined;
}

/** Reads separate height and width cells, each with the unit that its header names. */
export function parseSides(height: SideCell, width: SideCell): Dimensions {
  const texts = [height, width].map(({ text }) => normalizeText(text.slice(0, MAX_TEXT_LENGTH)));
  if (texts.includes('')) return reject('missing');

  const lengths: Length[] = [];
  for (const [index, cell] of [height, width].entries()) {
    const length = parseSingleLength(texts[index] ?? '');
    if (!length) return reject('unreadable');
    const unit = length.unit ?? cell.unit;
    if (!unit) return reject('unit_missing');
    lengths.push({ ...length, unit, axis: CATALOGUE_AXIS_ORDER[index] });
  }
  return toDimensions({ lengths, precedingText: '', hasSplitNumber: false }, {}, false);
}
