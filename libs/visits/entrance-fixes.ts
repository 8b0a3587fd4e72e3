import type { LocationFix } from '@/libs/adapters/location';
import { toIsoDate } from '@/libs/dates/dates';
import type { Coordinate } from '@/libs/geo/coordinates';
import type { ExhibitionOutline } from '@/libs/map/exhibition-outline';

import { isQualifyingFix } from './visit-qualification';

/** A venue's id and coordinate. */
export type Entrance = Coordinate & { id: string };

/** A fix that qualified at a venue's entrance. It stands in for the ones that fail indoors. */
export interface EntranceFix {
  userId: string;
  venueId: string;
  fix: LocationFix;
}

/** The phone is at the venue, so its calendar day is the venue's. */
export function filterTodaysFixes(entranceFixes: EntranceFix[], now: number): EntranceFix[] {
  return entranceFixes.filter(({ fix }) => toIsoDate(fix.timestamp) === toIsoDate(now));
}

export function findEntranceFix(
  entranceFixes: EntranceFix[],
  userId: string,
  entrances: Coordinate[],
  now: number,
): LocationFix | undefined {
  return filterTodaysFixes(entranceFixes, now).find(
    ({ fix, userId: ownerId }) =>
      ownerId === userId &&
      entrances.some((entrance) => isQualifyingFix(fix, entrance, fix.timestamp)),
  )?.fix;
}

/** The entrances at which a visit counts: the venue's and, for a booth, its fair's. */
export function getEntrances({ venue, fair }: ExhibitionOutline): Entrance[] {
  const isBooth = fair !== null && fair.id === venue.parentFairId;
  return isBooth ? [venue, { id: fair.venueId, lat: fair.lat, lng: fair.lng }] : [venue];
}
