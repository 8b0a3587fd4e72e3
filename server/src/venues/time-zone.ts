import { find, setCache } from 'geo-tz';
import { LRUCache } from 'lru-cache';

// geo-tz's own cache of boundaries is unbounded.
setCache({ store: new LRUCache<string, object>({ max: 200 }) });

/** Returns the IANA time zone at a coordinate. At sea that is an `Etc/GMT` zone. */
export function findTimeZone({ lat, lng }: { lat: number; lng: number }): string {
  const [timeZone] = find(lat, lng);
  if (!timeZone) throw new Error(`No time zone at lat ${lat}, lng ${lng}`);
  return timeZone;
}
