import type { Schemas } from '@/libs/api/types';

import type { VenueDetails } from './area';

export interface FairEntry {
  exhibition: Schemas['ExhibitionSummary'];
  exhibitor: Schemas['Exhibitor'];
}

/** Letters that Unicode does not decompose into a base letter and an accent. */
const BASE_LETTERS: Record<string, string> = { ø: 'o', ł: 'l', đ: 'd', ß: 'ss', æ: 'ae', œ: 'oe' };

function normalizeText(text: string): string {
  return text
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .replace(/[øłđßæœ]/g, (letter) => BASE_LETTERS[letter] ?? letter);
}

/** A fair's exhibitions with their exhibitors: booths before galleries in town, each by name. */
export function getFairEntries({ exhibitions, exhibitors }: VenueDetails): FairEntry[] {
  const exhibitorsById = new Map(exhibitors.map((exhibitor) => [exhibitor.id, exhibitor]));
  const getSortKey = ({ exhibitor }: FairEntry) =>
    `${exhibitor.parentFairId ? 0 : 1}${normalizeText(exhibitor.name)}`;
  return exhibitions
    .flatMap((exhibition) => {
      const exhibitor = exhibitorsById.get(exhibition.venueId);
      return exhibitor ? [{ exhibition, exhibitor }] : [];
    })
    .sort((first, second) => getSortKey(first).localeCompare(getSortKey(second)));
}

/** Keeps the entries in which every word of `query` occurs, ignoring case and accents. */
export function filterFairEntries(entries: FairEntry[], query: string): FairEntry[] {
  const words = normalizeText(query).split(/[\s,]+/);
  return entries.filter(({ exhibition, exhibitor }) => {
    const text = normalizeText(
      [exhibitor.name, exhibitor.address, exhibition.title, exhibition.artistNames].join(' '),
    );
    return words.every((word) => text.includes(word));
  });
}
