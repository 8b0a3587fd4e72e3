import { getAvailability, type Availability } from './availability.js';
import type { ItineraryExhibition } from './itineraries.repository.js';
import type { SkippedExhibition } from './itineraries.schemas.js';

/** An exhibition that is open at some time during the itinerary's day. */
export type Candidate = ItineraryExhibition & Availability;

/** Splits the requested exhibitions, without repeats, into candidates and skipped ones. */
export function selectCandidates(
  exhibitionIds: string[],
  records: ItineraryExhibition[],
  startAt: Date,
) {
  const candidates: Candidate[] = [];
  const skipped: SkippedExhibition[] = [];
  for (const exhibitionId of new Set(exhibitionIds)) {
    const record = records.find(({ exhibition }) => exhibition.id === exhibitionId);
    if (!record) {
      skipped.push({ exhibitionId, exhibition: null, reason: 'not_listed' });
      continue;
    }
    const availability = getAvailability(record, startAt);
    if (typeof availability === 'string') {
      skipped.push({ exhibitionId, exhibition: record.exhibition, reason: availability });
    } else {
      candidates.push({ ...record, ...availability });
    }
  }
  return { candidates, skipped };
}
