import {
  listCurrentExhibitions,
  listCurrentExhibitors,
  listCurrentFairs,
  listFairExhibitions,
  type ListingView,
} from '../listings/current.js';
import { decodeExhibition } from '../listings/indexed-exhibition.js';
import type { IndexedFair, IndexedVenue } from '../listings/listing-index.js';
import type { Venue, VenueDetails } from './venues.schemas.js';
import { toVenue } from './venues.service.js';

type Contents = Omit<VenueDetails, keyof Venue>;

const { compare: compareText } = new Intl.Collator('en');

function getFairContents(view: ListingView, fairs: IndexedFair[]): Contents {
  const exhibitors = listCurrentExhibitors(view, fairs).sort(
    (first, second) => compareText(first.name, second.name) || compareText(first.id, second.id),
  );
  const exhibitions = exhibitors.flatMap((exhibitor) =>
    listFairExhibitions(view, exhibitor, fairs)
      .map((exhibition) => decodeExhibition(exhibition, exhibitor))
      .sort((first, second) => compareText(first.title, second.title)),
  );
  return { fair: fairs[0] ?? null, exhibitors, exhibitions };
}

function getOwnContents(view: ListingView, venue: IndexedVenue): Contents {
  const exhibitions = listCurrentExhibitions(view, venue).map((exhibition) =>
    decodeExhibition(exhibition, venue),
  );
  return { fair: null, exhibitors: [], exhibitions };
}

/** Adds what the venue's sheet lists: a current fair's exhibitors, or else its own exhibitions. */
export function toVenueDetails(view: ListingView, venue: IndexedVenue): VenueDetails {
  const fairs = listCurrentFairs(view, venue);
  const contents = fairs.length > 0 ? getFairContents(view, fairs) : getOwnContents(view, venue);
  return Object.assign(toVenue(venue, view.now), contents);
}
