import { strings } from '@/libs/i18n/strings';

export type UnitSystem = 'metric' | 'imperial';
export type UnitsPreference = 'auto' | UnitSystem;

const IMPERIAL_REGION_CODES = ['US', 'GB', 'LR', 'MM'];
const METERS_PER_FOOT = 0.3048;
const METERS_PER_MILE = 1609.344;

export function resolveUnitSystem(
  preference: UnitsPreference,
  regionCode: string | null,
): UnitSystem {
  if (preference !== 'auto') return preference;
  return IMPERIAL_REGION_CODES.includes(regionCode ?? '') ? 'imperial' : 'metric';
}

export function formatDistance(meters: number, unitSystem: UnitSystem): string {
  const { formats } = strings;
  if (unitSystem === 'imperial') {
    const miles = meters / METERS_PER_MILE;
    return miles < 0.1
      ? formats.feet(Math.round(meters / METERS_PER_FOOT))
      : formats.miles(miles.toFixed(1));
  }
  const roundedMeters = Math.round(meters);
  return roundedMeters < 1000
    ? formats.meters(roundedMeters)
    : formats.kilometers((meters / 1000).toFixed(1));
}
