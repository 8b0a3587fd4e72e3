import type { LocationFix } from '@/libs/adapters/location';
import type { Schemas } from '@/libs/api/types';
import type { Coordinate } from '@/libs/geo/coordinates';
import { toVisitedExhibition } from '@/libs/visits/visit-entries';
import type { QueuedWrite, Write } from '@/libs/write-queue/write-queue';

import { buildExhibition, buildVenue, EXHIBITION_ID } from './fixtures';

const METERS_PER_DEGREE_LATITUDE = 111_319.49;

export const ENTRANCE: Coordinate = { lat: buildVenue().lat, lng: buildVenue().lng };

export function moveNorth({ lat, lng }: Coordinate, meters: number): Coordinate {
  return { lat: lat + meters / METERS_PER_DEGREE_LATITUDE, lng };
}

export function buildFix(overrides: Partial<LocationFix> = {}): LocationFix {
  return { ...ENTRANCE, accuracyM: 10, timestamp: Date.now(), isMocked: false, ...overrides };
}

export function buildVisit(): Schemas['Visit'] {
  const arrivedAt = '2026-01-09T12:00:00.000Z';
  return {
    id: 'visit-1',
    userId: 'user-1',
    exhibitionId: EXHIBITION_ID,
    arrivedAt,
    accuracyM: 10,
    ...ENTRANCE,
  };
}

export function buildReview(overrides: Partial<Schemas['Review']> = {}): Schemas['Review'] {
  const { id: visitId, userId, exhibitionId, arrivedAt } = buildVisit();
  const dates = { createdAt: arrivedAt, updatedAt: arrivedAt };
  return {
    id: 'review-1',
    userId,
    exhibitionId,
    visitId,
    thumb: 'up',
    text: 'Go early.',
    isHidden: false,
    ...dates,
    ...overrides,
  };
}

export function buildVisitedExhibition(overrides: Partial<Schemas['VisitedExhibition']> = {}) {
  return { ...toVisitedExhibition(buildExhibition(), 'Helsinki'), ...overrides };
}

export function buildVisitPage(
  visits: Partial<Schemas['VisitEntry']>[],
  overrides: Partial<Schemas['VisitPage']> = {},
): Schemas['VisitPage'] {
  const entry = {
    arrivedAt: buildVisit().arrivedAt,
    exhibition: buildVisitedExhibition(),
    review: null,
  };
  return {
    visits: visits.map((visit) => ({ ...entry, ...visit })),
    nextCursor: null,
    visitCount: visits.length,
    cityCount: 1,
    ...overrides,
  };
}

interface WriteTarget {
  userId?: string;
  exhibitionId?: string;
}

export function buildWrite(
  write: Write,
  { userId = 'user-1', exhibitionId = EXHIBITION_ID }: WriteTarget = {},
): QueuedWrite {
  return { ...write, userId, exhibition: buildVisitedExhibition({ id: exhibitionId }) };
}

export function buildVisitWrite(target?: WriteTarget): QueuedWrite {
  const arrival = { ...ENTRANCE, accuracyM: 10, arrivedAt: buildVisit().arrivedAt };
  return buildWrite({ kind: 'visit', arrival }, target);
}

export function buildReviewWrite(text: string, target?: WriteTarget): QueuedWrite {
  return buildWrite({ kind: 'review-save', review: { thumb: 'up', text } }, target);
}
