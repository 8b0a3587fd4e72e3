import type { Coordinate } from '@/libs/geo/coordinates';

/** The link that hands a destination to the device's maps app. */
export function getMapsLink(
  platform: string,
  { lat, lng, name }: Coordinate & { name: string },
): string {
  const coordinate = `${lat},${lng}`;
  if (platform === 'ios') return `maps:?daddr=${coordinate}&q=${encodeURIComponent(name)}`;
  // Parentheses delimit the label of a geo: link, and encodeURIComponent leaves them as they are.
  return `geo:${coordinate}?q=${coordinate}(${encodeURIComponent(name.replace(/[()]/g, ''))})`;
}
