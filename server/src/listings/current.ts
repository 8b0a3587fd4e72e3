import type { Dependencies } from '../dependencies.js';
import type { Period } from '../venues/local-time.js';
import type { IndexedExhibition } from './indexed-exhibition.js';
import type { IndexedFair, IndexedVenue, ListingIndex } from './listing-index.js';

export const exhibitionFilters = ['all', 'fair', 'independent'] as const;
export type ExhibitionFilter = (typeof exhibitionFilters)[number];

/** The listings as the map shows them at one instant, under one filter chip. */
export interface ListingView {
  index: ListingIndex;
  filter: ExhibitionFilter;
  now: Date;
  isCurrent: (period: Period) => boolean;
}

/** `instant` is ISO 8601 in UTC. */
export function isPeriodCurrent({ startsAt, endsAt }: Period, instant: string): boolean {
  return startsAt <= instant && instant < endsAt;
}

export async function readListingView(
  { readListings, getNow }: Pick<Dependencies, 'readListings' | 'getNow'>,
  filter: ExhibitionFilter = 'all',
): Promise<ListingView> {
  const index = await readListings();
  const now = getNow();
  const instant = now.toISOString();
  return { index, filter, now, isCurrent: (period) => isPeriodCurrent(period, instant) };
}

export function isInCurrentFair(view: ListingView, { fairId }: IndexedExhibition): boolean {
  const fair = fairId === null ? undefined : view.index.findFair(fairId);
  return fair !== undefined && view.isCurrent(fair);
}

/** Holds for a current exhibition that the filter selects. */
export function isExhibitionListed(view: ListingView, exhibition: IndexedExhibition): boolean {
  if (!view.isCurrent(exhibition)) return false;
  switch (view.filter) {
    case 'all':
      return true;
    case 'fair':
      return isInCurrentFair(view, exhibition);
    case 'independent':
      return exhibition.fairId === null;
  }
}

/** Lists the venue's own current exhibitions that the filter selects. */
export function listCurrentExhibitions(
  view: ListingView,
  venue: IndexedVenue,
): IndexedExhibition[] {
  return venue.exhibitions.filter((exhibition) => isExhibitionListed(view, exhibition));
}

/** Lists the current fairs that the filter selects. One hall can hold several at once. */
export function listCurrentFairs(view: ListingView, venue: IndexedVenue): IndexedFair[] {
  if (venue.kind !== 'fair' || view.filter === 'independent') return [];
  return venue.fairs.filter(view.isCurrent);
}

/** Lists the exhibitor's current exhibitions in any of `fairs`. */
export function listFairExhibitions(
  view: ListingView,
  exhibitor: IndexedVenue,
  fairs: IndexedFair[],
): IndexedExhibition[] {
  return exhibitor.exhibitions.filter(
    (exhibition) => view.isCurrent(exhibition) && fairs.some(({ id }) => id === exhibition.fairId),
  );
}

/** Lists the booths and the venues in town that have a current exhibition in any of `fairs`. */
export function listCurrentExhibitors(view: ListingView, fairs: IndexedFair[]): IndexedVenue[] {
  const exhibitors = new Set(fairs.flatMap(({ id }) => view.index.listExhibitors(id)));
  return [...exhibitors].filter((venue) => listFairExhibitions(view, venue, fairs).length > 0);
}
