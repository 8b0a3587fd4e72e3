import type { Schemas } from '@/libs/api/types';
import { formatDateRange } from '@/libs/dates/dates';
import { strings } from '@/libs/i18n/strings';

const PHASE_ORDER = ['draft', 'current', 'upcoming', 'archived'] as const;
const texts = strings.editorVenue;

type Exhibition = Schemas['EditorExhibitionSummary'];

type ListingItem = Schemas['ExhibitionPhase'] | Exhibition;

/** Each phase that has exhibitions, followed by them. The next to open or close comes first. */
export function groupByPhase(exhibitions: Exhibition[]): ListingItem[] {
  return PHASE_ORDER.flatMap((phase) => {
    const phaseExhibitions = exhibitions.filter((exhibition) => exhibition.phase === phase);
    const dateField = phase === 'current' ? 'endDate' : 'startDate';
    if (phase !== 'archived') {
      phaseExhibitions.sort(
        (first, second) => Date.parse(first[dateField]) - Date.parse(second[dateField]),
      );
    }
    return phaseExhibitions.length > 0 ? [phase, ...phaseExhibitions] : [];
  });
}

export function describeVenue({ kind, address, city, parentFair }: Schemas['EditorVenue']): string {
  const parts = parentFair
    ? [texts.home.boothAt(parentFair.name), address]
    : [texts.kinds[kind], [address, city].filter(Boolean).join(', ')];
  return parts.filter(Boolean).join(' · ');
}

export function toVenueOption(venue: Schemas['EditorVenue']) {
  return { value: venue.id, label: venue.name, description: describeVenue(venue) };
}

export function toFairOption({ id, name, city, startDate, endDate }: Schemas['Fair']) {
  return {
    value: id,
    label: name,
    description: `${city} · ${formatDateRange(startDate, endDate)}`,
  };
}

/** Says what is deleted with the venue. */
export function describeVenueDeletion(
  venue: Schemas['EditorVenue'],
  { venues, exhibitions }: Schemas['EditorListings'],
): string {
  const exhibitionCount = exhibitions.filter(({ venueId }) => venueId === venue.id).length;
  return [
    texts.venue.deleteMessage(exhibitionCount),
    venue.fairs.length > 0 && texts.venue.deleteEditions,
    venues.length === 1 && texts.venue.deleteLast,
  ]
    .filter(Boolean)
    .join(' ');
}
