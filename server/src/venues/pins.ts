import {
  isExhibitionListed,
  listCurrentExhibitions,
  listCurrentExhibitors,
  listCurrentFairs,
  listFairExhibitions,
  type ListingView,
} from '../listings/current.js';
import type { IndexedVenue } from '../listings/listing-index.js';
import { getTwoDaySchedule } from '../opening-hours/opening-hours.service.js';
import type { BoundingBox } from './bounding-box.js';
import { getLocalTime, type Period } from './local-time.js';
import type { VenuePin } from './venues.schemas.js';

type PinSummary = Pick<VenuePin, 'exhibitionCount' | 'exhibitorCount' | 'endsAt'>;

function hasPin(view: ListingView, venue: IndexedVenue): boolean {
  const isBooth = venue.parentFairId !== null;
  if (isBooth) return false;
  if (venue.kind === 'fair') return listCurrentFairs(view, venue).length > 0;
  return venue.exhibitions.some((exhibition) => isExhibitionListed(view, exhibition));
}

export function listVenuesWithPin(view: ListingView, bbox: BoundingBox): IndexedVenue[] {
  return view.index.listVenuesIn(bbox).filter((venue) => hasPin(view, venue));
}

function getLatestEnd(periods: Period[]): string {
  return periods.reduce((latest, { endsAt }) => (endsAt > latest ? endsAt : latest), '');
}

function summarizeFairs(view: ListingView, venue: IndexedVenue): PinSummary {
  const fairs = listCurrentFairs(view, venue);
  const exhibitors = listCurrentExhibitors(view, fairs);
  const exhibitions = exhibitors.flatMap((exhibitor) =>
    listFairExhibitions(view, exhibitor, fairs),
  );
  return {
    exhibitionCount: exhibitions.length,
    exhibitorCount: exhibitors.length,
    endsAt: getLatestEnd(fairs),
  };
}

function summarizeExhibitions(view: ListingView, venue: IndexedVenue): PinSummary {
  const exhibitions = listCurrentExhibitions(view, venue);
  return {
    exhibitionCount: exhibitions.length,
    exhibitorCount: 0,
    endsAt: getLatestEnd(exhibitions),
  };
}

/** `venue` is one from `listVenuesWithPin`. */
export function toPin(view: ListingView, venue: IndexedVenue): VenuePin {
  const { exhibitionCount, exhibitorCount, endsAt } =
    venue.kind === 'fair' ? summarizeFairs(view, venue) : summarizeExhibitions(view, venue);
  return {
    id: venue.id,
    name: venue.name,
    kind: venue.kind,
    lat: venue.lat,
    lng: venue.lng,
    exhibitionCount,
    exhibitorCount,
    endsAt,
    utcOffsetMinutes: getLocalTime(view.now, venue.timeZone).utcOffsetMinutes,
    openingSchedule: getTwoDaySchedule(venue, view.now),
  };
}
