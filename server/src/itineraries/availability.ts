import { getOpenIntervals } from '../opening-hours/opening-hours.service.js';
import { getEndOfDay, getLocalDate } from '../venues/local-time.js';
import type { ItineraryExhibition } from './itineraries.repository.js';
import type { SkipReason } from './itineraries.schemas.js';
import type { TimeWindow } from './schedule.js';

export interface Availability {
  windows: TimeWindow[];
  hasUnknownHours: boolean;
}

/**
 * Returns when an exhibition can be viewed, or why it cannot. An itinerary is one outing, so only
 * openings on the venue's calendar day of `startAt` count; they may last past midnight.
 */
export function getAvailability(
  { exhibition, venue, entranceVenue }: ItineraryExhibition,
  startAt: Date,
): Availability | SkipReason {
  const date = getLocalDate(startAt, venue.timeZone);
  // A booth is only open while its fair is on, whatever its exhibition's dates.
  const endDates = [exhibition.endDate, exhibition.fairEndDate ?? date];
  const startDates = [exhibition.startDate, exhibition.fairStartDate ?? date];
  if (exhibition.status === 'archived' || endDates.some((endDate) => endDate < date))
    return 'ended';
  if (startDates.some((startDate) => startDate > date)) return 'not_started';

  const endOfDay = new Date(getEndOfDay(date, venue.timeZone));
  // A booth without readable hours of its own keeps those of its fair.
  const intervals =
    getOpenIntervals(venue, startAt, endOfDay) ??
    getOpenIntervals(entranceVenue, startAt, endOfDay);
  if (intervals?.length === 0) return 'closed';

  const toSeconds = (instant: string) => (Date.parse(instant) - startAt.getTime()) / 1000;
  const endsAt = toSeconds(exhibition.endsAt);
  if (!intervals) return { windows: [{ opensAt: 0, closesAt: endsAt }], hasUnknownHours: true };
  const windows = intervals.map(({ opensAt, closesAt }) => ({
    opensAt: toSeconds(opensAt),
    closesAt: Math.min(toSeconds(closesAt), endsAt),
  }));
  return { windows, hasUnknownHours: false };
}
