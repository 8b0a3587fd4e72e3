import type { Database } from '../src/database/connection.js';
import { getExhibitionId, getOffsetDate } from './insert-listings.js';
import { createRandom } from './random.js';
import { getVenue, type SampleExhibition } from './sample-data/listings.js';
import { REVIEW_TEXTS } from './sample-data/reviews.js';
import { createSampleId } from './sample-data/sample-id.js';

const MEMBER_EMAIL = 'member@vernimap.test';
const EDITOR_EMAIL = 'editor@vernimap.test';
const EDITOR_VENUE_NAME = 'Galleria Kajo';
const VISITOR_EMAILS = Array.from(
  { length: 52 },
  (_, index) => `visitor${index + 1}@vernimap.test`,
);

interface SampleVisit {
  email: string;
  exhibition: SampleExhibition;
  review?: { thumb: 'up' | 'down'; text: string };
}

const MEMBER_REVIEWS_BY_TITLE = new Map<string, SampleVisit['review']>([
  ['Sea State', { thumb: 'up', text: 'I could feel the deck move. Going back with my father.' }],
  ['Simultaneous City', undefined],
  ['Unsteady Ground', { thumb: 'down', text: '' }],
  ['Smoke Signals', { thumb: 'up', text: '' }],
]);

const getUserId = (email: string) => createSampleId('user', email);

function createVisits(exhibition: SampleExhibition): SampleVisit[] {
  const random = createRandom(`visits/${getExhibitionId(exhibition)}`);
  const unusedTexts = {
    up: random.shuffleItems(REVIEW_TEXTS.up),
    down: random.shuffleItems(REVIEW_TEXTS.down),
  };
  const visitCount = random.getInteger(
    3,
    exhibition.venue.parentFairId ? 10 : VISITOR_EMAILS.length,
  );
  const visits = VISITOR_EMAILS.slice(0, visitCount).map((email): SampleVisit => {
    const thumb = random.getBoolean(0.9) ? 'up' : 'down';
    const text = random.getBoolean(0.25) ? unusedTexts[thumb].pop() : undefined;
    return { email, exhibition, review: { thumb, text: text ?? '' } };
  });
  if (MEMBER_REVIEWS_BY_TITLE.has(exhibition.title)) {
    const review = MEMBER_REVIEWS_BY_TITLE.get(exhibition.title);
    visits.push({ email: MEMBER_EMAIL, exhibition, review });
  }
  return visits;
}

function createVisitAndReviewRows({ email, exhibition, review }: SampleVisit, today: string) {
  const owner = { userId: getUserId(email), exhibitionId: getExhibitionId(exhibition) };
  const id = createSampleId('visit', owner.userId, owner.exhibitionId);
  const random = createRandom(id);
  const dayOffset = random.getInteger(
    exhibition.startDayOffset,
    Math.min(exhibition.endDayOffset, -1),
  );
  const arrivedAt = getOffsetDate(today, dayOffset)
    .plus({ hours: 11, minutes: random.getInteger(0, 240) })
    .toJSDate();
  const { lat, lng } = exhibition.venue;
  return {
    visit: { ...owner, id, arrivedAt, lat, lng, accuracyM: random.getInteger(5, 25) },
    review: review && {
      ...owner,
      ...review,
      id,
      visitId: id,
      createdAt: arrivedAt,
      updatedAt: arrivedAt,
    },
  };
}

/** Inserts the test logins, and visits and reviews for the `exhibitions` that have opened. */
export async function insertMembers(
  database: Database,
  exhibitions: SampleExhibition[],
  today: string,
): Promise<void> {
  const emails = [MEMBER_EMAIL, EDITOR_EMAIL, ...VISITOR_EMAILS];
  const rows = exhibitions
    .filter((exhibition) => exhibition.startDayOffset < 0)
    .flatMap(createVisits)
    .map((visit) => createVisitAndReviewRows(visit, today));
  await database
    .insertInto('users')
    .values(emails.map((email) => ({ id: getUserId(email), email })))
    .execute();
  await database
    .insertInto('venueEditors')
    .values({ userId: getUserId(EDITOR_EMAIL), venueId: getVenue(EDITOR_VENUE_NAME).id })
    .execute();
  await database
    .insertInto('visits')
    .values(rows.map(({ visit }) => visit))
    .execute();
  await database
    .insertInto('reviews')
    .values(rows.flatMap(({ review }) => review ?? []))
    .execute();
}
