import type { Schemas } from '@/libs/api/types';
import { filterByQuery } from '@/libs/text/text-search';

import type { VenueDetails } from './area';

export interface FairEntry {
  exhibition: Schemas['ExhibitionSummary'];
  exhibitor: Schemas['Exhibitor'];
}

/** A fair's exhibitions with their exhibitors: booths before galleries in town, each by name. */
export function getFairEntries({ exhibitions, exhibitors }: VenueDetails): FairEntry[] {
  const exhibitorsById = new Map(exhibitors.map((exhibitor) => [exhibitor.id, exhibitor]));
  const getSortKey = ({ exhibitor }: FairEntry) =>
    `${exhibitor.parentFairId ? 0 : 1}${exhibitor.name}`;
  return exhibitions
    .flatMap((exhibition) => {
      const exhibitor = exhibitorsById.get(exhibition.venueId);
      return exhibitor ? [{ exhibition, exhibitor }] : [];
    })
    .sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
}

export function filterFairEntries(entries: FairEntry[], query: string): FairEntry[] {
  return filterByQuery(entries, query, ({ exhibition, exhibitor }) => [
    exhibitor.name,
    exhibitor.address,
    exhibition.title,
    exhibition.artistNames,
  ]);
}
