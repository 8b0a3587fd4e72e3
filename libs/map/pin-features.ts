import type { Feature, Point } from 'geojson';

import type { MapOverlay } from '@/libs/adapters/map';
import type { Coordinate } from '@/libs/geo/coordinates';

import { createFeatureCollection, createPointFeature } from './geojson';
import type { PinImageName } from './pin-images';
import { pinLayers } from './pin-layers';

export interface PinVenue extends Coordinate {
  id: string;
  name: string;
  kind: string;
  exhibitorCount: number | null;
}

interface PinProperties {
  type: 'venue' | 'fair' | 'cluster';
  /** A venue's id, or a cluster's key in its `PinIndex` result. */
  id: string;
  image: PinImageName;
  name: string;
  countLabel: string;
  isSelected: boolean;
  sortKey: number;
}

export type PinFeature = Feature<Point, PinProperties>;

const MAX_NAME_LENGTH = 36;

function truncateName(name: string): string {
  const codePoints = [...name];
  if (codePoints.length <= MAX_NAME_LENGTH) return name;
  return `${codePoints
    .slice(0, MAX_NAME_LENGTH - 1)
    .join('')
    .trimEnd()}…`;
}

/** At most four characters, so that it fits the disc. */
function formatClusterCount(venueCount: number): string {
  if (venueCount < 1000) return String(venueCount);
  return `${Number((venueCount / 1000).toFixed(venueCount < 10_000 ? 1 : 0))}k`;
}

function getClusterImage(venueCount: number): PinImageName {
  if (venueCount < 10) return 'cluster-small';
  return venueCount < 25 ? 'cluster-medium' : 'cluster-large';
}

export function createVenuePin(
  venue: PinVenue,
  { isSelected = false, isVisited = false } = {},
): PinFeature {
  const isFair = venue.kind === 'fair';
  const venueImage = isVisited ? 'venue-visited' : 'venue';
  const image = isFair ? 'fair' : venueImage;
  return createPointFeature(venue, {
    type: isFair ? 'fair' : 'venue',
    id: venue.id,
    image: isSelected ? (`${image}-selected` as const) : image,
    name: truncateName(venue.name),
    countLabel: isFair ? String(venue.exhibitorCount ?? 0) : '',
    isSelected,
    sortKey: isSelected ? 1 : 0,
  });
}

export function createClusterPin(
  cluster: Coordinate & { id: string; venueCount: number },
): PinFeature {
  return createPointFeature(cluster, {
    type: 'cluster',
    id: cluster.id,
    image: getClusterImage(cluster.venueCount),
    name: '',
    countLabel: formatClusterCount(cluster.venueCount),
    isSelected: false,
    sortKey: cluster.venueCount,
  });
}

export function createPinOverlay(pins: PinFeature[]): MapOverlay {
  return { id: 'pins', data: createFeatureCollection(pins), layers: pinLayers, isPressable: true };
}

/** The selected venue pin alone, whatever the kind of venue. */
export function createDestinationOverlay({ lat, lng }: Coordinate): MapOverlay {
  const venue = { lat, lng, id: 'destination', name: '', kind: 'gallery', exhibitorCount: null };
  return createPinOverlay([createVenuePin(venue, { isSelected: true })]);
}
