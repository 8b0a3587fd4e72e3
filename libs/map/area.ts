import type { Schemas } from '@/libs/api/types';
import { hasEnded } from '@/libs/exhibition/exhibition-dates';
import { sortByDistance, type Coordinate } from '@/libs/geo/coordinates';

import { containsCoordinate, type Bounds } from './viewport';

export type VenuePin = Schemas['VenuePin'];
export type VenueDetails = Schemas['VenueDetails'];

/** A response of GET /venues, with the bounds that it answers. */
export interface Area extends Readonly<Schemas['Viewport']> {
  bounds: Bounds;
}

/** A fair goes by its own name, not its hall's. */
export function getDisplayName(venue: VenuePin): string {
  return venue.details?.fair?.name ?? venue.name;
}

export function removeEndedExhibitions(venue: VenueDetails, now: number): VenueDetails {
  const exhibitions = venue.exhibitions.filter((exhibition) => !hasEnded(exhibition, now));
  const venueIds = new Set(exhibitions.map((exhibition) => exhibition.venueId));
  const exhibitors = venue.exhibitors.filter((exhibitor) => venueIds.has(exhibitor.id));
  return { ...venue, exhibitions, exhibitors };
}

/** A stored response can be days old, so what has ended since is taken out of it. */
export function getCurrentVenues(venues: VenuePin[], now: number): VenuePin[] {
  return venues
    .filter((venue) => !hasEnded(venue, now))
    .map((venue) => {
      if (!venue.details) return venue;
      const details = removeEndedExhibitions(venue.details, now);
      return {
        ...venue,
        details,
        exhibitionCount: details.exhibitions.length,
        exhibitorCount: details.exhibitors.length,
        openingSchedule: details.openingSchedule,
      };
    });
}

/** The venues of all `areas`, which run from oldest to newest. A newer area overrides an older one. */
export function mergeAreaVenues(areas: Area[]): VenuePin[] {
  const venuesById = new Map<string, VenuePin>();
  for (const area of areas.filter(({ clusters }) => clusters.length === 0)) {
    const venues = area.venues.map((venue) => ({
      ...venue,
      details: venue.details ?? venuesById.get(venue.id)?.details,
    }));
    for (const olderVenue of venuesById.values()) {
      if (containsCoordinate(area.bounds, olderVenue)) venuesById.delete(olderVenue.id);
    }
    venues.forEach((venue) => venuesById.set(venue.id, venue));
  }
  return [...venuesById.values()];
}

/** Nearest to `position` first, or by name without one. */
export function sortVenues(venues: VenuePin[], position: Coordinate | null): VenuePin[] {
  if (!position) return [...venues].sort((first, second) => first.name.localeCompare(second.name));
  return sortByDistance(venues, position, (venue) => venue);
}
