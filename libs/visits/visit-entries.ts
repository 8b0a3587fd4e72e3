import type { Schemas } from '@/libs/api/types';
import type { ExhibitionOutline } from '@/libs/map/exhibition-outline';
import type { QueuedWrite } from '@/libs/write-queue/write-queue';

export type VisitEntry = Schemas['VisitEntry'];

export function toVisitedExhibition(
  exhibition: Schemas['ExhibitionSummary'],
  city: string,
): Schemas['VisitedExhibition'] {
  const { id, title, venueId, venueName } = exhibition;
  const { coverImageUrl, coverImageAspectRatio, coverImageColor } = exhibition;
  const cover = { coverImageUrl, coverImageAspectRatio, coverImageColor };
  return { id, title, venueId, venueName, city, isListed: true, ...cover };
}

/** The caller's visit to `exhibition` as a list of one entry, or an empty list. */
export function toVisitEntries(exhibition: ExhibitionOutline): VisitEntry[] {
  const { visit, review = null, venue } = exhibition;
  if (!visit) return [];
  return [
    { arrivedAt: visit.arrivedAt, exhibition: toVisitedExhibition(exhibition, venue.city), review },
  ];
}

export function findVisitEntry(entries: VisitEntry[], exhibitionId: string) {
  return entries.find(({ exhibition }) => exhibition.id === exhibitionId);
}

/** Returns `entries`, newest first, as they will be once the server has accepted `write`. */
export function applyWrite(entries: VisitEntry[], write: QueuedWrite): VisitEntry[] {
  const target = findVisitEntry(entries, write.exhibition.id);
  if (write.kind !== 'visit') {
    const review = write.kind === 'review-save' ? write.review : null;
    return entries.map((entry) => (entry === target ? { ...entry, review } : entry));
  }
  if (target) return entries;
  const newEntry = {
    arrivedAt: write.arrival.arrivedAt,
    exhibition: write.exhibition,
    review: null,
  };
  return [newEntry, ...entries].sort(
    (first, second) => Date.parse(second.arrivedAt) - Date.parse(first.arrivedAt),
  );
}

/** A new visit joins the first page. */
export function applyWriteToPages(pages: Schemas['VisitPage'][], write: QueuedWrite) {
  const pageIndex = Math.max(
    0,
    pages.findIndex(({ visits }) => findVisitEntry(visits, write.exhibition.id)),
  );
  return pages.map((page, index) => {
    if (index !== pageIndex) return page;
    const visits = applyWrite(page.visits, write);
    return { ...page, visits, visitCount: page.visitCount + visits.length - page.visits.length };
  });
}

export function addVisitedIds(
  ids: Schemas['VisitedIds'],
  write: QueuedWrite,
): Schemas['VisitedIds'] {
  if (write.kind !== 'visit') return ids;
  return {
    exhibitionIds: [...ids.exhibitionIds, write.exhibition.id],
    venueIds: [...ids.venueIds, write.exhibition.venueId],
  };
}
