import { strings } from '@/libs/i18n/strings';
import type { UnitSystem } from '@/libs/units/units';

const CM_PER_INCH = 2.54;
const CM_PER_FOOT = 12 * CM_PER_INCH;
const MAX_SCALE_BAR_WIDTH = 170;

const { lengths } = strings.wall;

const SCALE_BARS: Record<UnitSystem, { lengthCm: number; label: string }[]> = {
  metric: [
    ...[2, 1].map((meters) => ({ lengthCm: meters * 100, label: lengths.meters(meters) })),
    ...[50, 20, 10, 5].map((lengthCm) => ({ lengthCm, label: lengths.centimeters(lengthCm) })),
  ],
  imperial: [
    ...[6, 3, 2, 1].map((feet) => ({ lengthCm: feet * CM_PER_FOOT, label: lengths.feet(feet) })),
    ...[6, 2].map((inches) => ({ lengthCm: inches * CM_PER_INCH, label: lengths.inches(inches) })),
  ],
};

interface SizeCm {
  widthCm: number;
  heightCm: number;
}

function formatPair(firstCm: number, secondCm: number, cmPerUnit: number): string {
  return [firstCm, secondCm].map((cm) => Math.round((cm / cmPerUnit) * 10) / 10).join(' × ');
}

/** Height before width, as catalogues give it: "100 × 200 cm (39.4 × 78.7 in)". */
export function formatWorkSize({ widthCm, heightCm }: SizeCm, unitSystem: UnitSystem): string {
  const metricSize = lengths.centimeters(formatPair(heightCm, widthCm, 1));
  if (unitSystem === 'metric') return metricSize;
  return `${metricSize} (${lengths.inches(formatPair(heightCm, widthCm, CM_PER_INCH))})`;
}

/** Width before height, as rooms are measured: "4.8 × 3.4 m". */
export function formatWallSize({ widthCm, heightCm }: SizeCm, unitSystem: UnitSystem): string {
  return unitSystem === 'metric'
    ? lengths.meters(formatPair(widthCm, heightCm, 100))
    : lengths.feet(formatPair(widthCm, heightCm, CM_PER_FOOT));
}

export function formatBodyHeight(heightCm: number, unitSystem: UnitSystem): string {
  if (unitSystem === 'metric') return lengths.centimeters(heightCm);
  const inches = Math.round(heightCm / CM_PER_INCH);
  return `${lengths.feet(Math.floor(inches / 12))} ${lengths.inches(inches % 12)}`;
}

/** The longest round length that fits the scale bar at `pixelsPerCm`. */
export function selectScaleBar(pixelsPerCm: number, unitSystem: UnitSystem) {
  return SCALE_BARS[unitSystem].reduce((selected, shorter) =>
    selected.lengthCm * pixelsPerCm <= MAX_SCALE_BAR_WIDTH ? selected : shorter,
  );
}
