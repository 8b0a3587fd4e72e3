import { isInCurrentFair, listCurrentExhibitions, type ListingView } from '../listings/current.js';
import type { IndexedVenue } from '../listings/listing-index.js';
import { getLngScale, METERS_PER_DEGREE } from '../osm/bounds.js';
import { normalizeLongitudes } from '../venues/bounding-box.js';
import type { City } from './cities.repository.js';
import type { WeightedPoint } from './densest-cluster.js';
import { createProjection } from './local-plane.js';

const MIN_RADIUS_METERS = 3000;
const MAX_RADIUS_METERS = 25_000;

/** A city's extent is a circle of sqrt(population) / 100 km. */
function listCityVenues({ index }: ListingView, { lat, lng, population }: City): IndexedVenue[] {
  const radiusMeters = Math.min(
    Math.max(Math.sqrt(population) * 10, MIN_RADIUS_METERS),
    MAX_RADIUS_METERS,
  );
  const latRadius = radiusMeters / METERS_PER_DEGREE;
  const lngRadius = latRadius / getLngScale(lat);
  const bbox = normalizeLongitudes({
    west: lng - lngRadius,
    south: lat - latRadius,
    east: lng + lngRadius,
    north: lat + latRadius,
  });
  const project = createProjection({ lat, lng });
  return index.listVenuesIn(bbox).filter((venue) => {
    const { eastMeters, northMeters } = project(venue);
    return eastMeters ** 2 + northMeters ** 2 <= radiusMeters ** 2;
  });
}

function countVenueExhibitions(view: ListingView, venue: IndexedVenue): number {
  const exhibitions = listCurrentExhibitions(view, venue);
  if (venue.parentFairId === null && venue.kind !== 'fair') return exhibitions.length;
  // A booth or a fair's own venue is on the map only while the fair is current.
  return exhibitions.filter((exhibition) => isInCurrentFair(view, exhibition)).length;
}

export function countCityExhibitions(view: ListingView, city: City): number {
  return listCityVenues(view, city).reduce(
    (sum, venue) => sum + countVenueExhibitions(view, venue),
    0,
  );
}

/** Lists the venues with current exhibitions from south to north, so every process has one order. */
export function listExhibitionPoints(view: ListingView, city: City): WeightedPoint[] {
  return listCityVenues(view, city)
    .map((venue) => ({
      lat: venue.lat,
      lng: venue.lng,
      exhibitionCount: countVenueExhibitions(view, venue),
    }))
    .filter(({ exhibitionCount }) => exhibitionCount > 0)
    .sort((first, second) => first.lat - second.lat || first.lng - second.lng);
}
