import { bounds } from '@/libs/api/generated/limits';
import type { Coordinate } from '@/libs/geo/coordinates';

/** Six decimals are about 10 cm. */
const DECIMAL_COUNT = 6;
const DEGREES = String.raw`([+-]?\d+[.,]\d+)°? ?`;
const ENTRANCE_PATTERN = new RegExp(`^\\(?${DEGREES}([NS]?)[,; ]+${DEGREES}([EW]?)\\)?$`, 'i');

/** 40°44'47.4" */
const SEXAGESIMAL_PATTERN = /(\d+) ?[°º] ?([0-5]?\d) ?['′’] ?([0-5]?\d(?:[.,]\d+)?) ?(?:["″”]|'')/g;

function convertSexagesimalAngles(text: string): string {
  return text.replace(
    SEXAGESIMAL_PATTERN,
    (_angle, degrees: string, minutes: string, seconds: string) =>
      (Number(degrees) + Number(minutes) / 60 + toDegrees(seconds) / 3600).toFixed(DECIMAL_COUNT),
  );
}

function toDegrees(digits = '', hemisphere = ''): number {
  const degrees = Number(digits.replace(',', '.'));
  return /[SW]/i.test(hemisphere) ? -Math.abs(degrees) : degrees;
}

/**
 * Reads coordinates as maps apps copy them: `60.1665, 24.9411`, `40,7465° N, 74,0050° W` or
 * `40°44'47.4"N 74°00'18.0"W`.
 */
export function parseEntrance(text: string): Coordinate | null {
  const normalizedText = text.replace(/−/g, '-').replace(/\s+/g, ' ').trim();
  const match = ENTRANCE_PATTERN.exec(convertSexagesimalAngles(normalizedText));
  if (!match) return null;
  const lat = toDegrees(match[1], match[2]);
  const lng = toDegrees(match[3], match[4]);
  const { lat: latBounds, lng: lngBounds } = bounds.VenueInput;
  return Math.abs(lat) <= latBounds.maximum && Math.abs(lng) <= lngBounds.maximum
    ? { lat, lng }
    : null;
}

/** Wraps a longitude that panning across the antimeridian has taken beyond ±180. */
export function formatEntrance({ lat, lng }: Coordinate): string {
  const wrappedLng = lng - 360 * Math.round(lng / 360);
  return `${lat.toFixed(DECIMAL_COUNT)}, ${wrappedLng.toFixed(DECIMAL_COUNT)}`;
}
