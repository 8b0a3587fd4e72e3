import { expect, test } from 'vitest';
import type { Itinerary } from '../../src/itineraries/itineraries.schemas.js';
import { createTestApp } from '../support/test-app.js';

const { request, factories } = await createTestApp();

async function planItinerary(exhibitionId: string, startAt?: string): Promise<Itinerary> {
  const body = { exhibitionIds: [exhibitionId], minutesPerExhibition: 30, startAt };
  return (await request.post('/itineraries').send(body).expect(200)).body;
}

test('plans an exhibition on its first day', async () => {
  const { id } = await factories.createExhibition({ startDate: '2027-02-10' });

  expect((await planItinerary(id)).skipped).toEqual([]);
});

test("uses the venue's calendar day where it differs from UTC's", async () => {
  const auckland = await factories.createVenue({
    lat: -36.85,
    lng: 174.76,
    openingHours: 'Th 10:00-18:00',
  });
  const { id } = await factories.createExhibition({ venueId: auckland.id });

  expect((await planItinerary(id)).endsAt).toBe('2027-02-10T21:30:00.000Z');
});

test("prefers a booth's own hours to its fair's", async () => {
  const hall = await factories.createVenue({ kind: 'fair', openingHours: '10:00-20:00' });
  const { id: fairId } = await factories.createFair({ venueId: hall.id });
  const booth = await factories.createVenue({ parentFairId: fairId, openingHours: '16:00-20:00' });
  const { id } = await factories.createExhibition({ venueId: booth.id, fairId });

  expect((await planItinerary(id)).waypoints).toMatchObject([{ waitingSeconds: 2 * 3600 }]);
});

test('plans for a startAt that is 30 days ahead', async () => {
  const { id } = await factories.createExhibition({ endDate: '2027-03-31' });

  expect((await planItinerary(id, '2027-03-12T12:00:00Z')).endsAt).toBe('2027-03-12T12:30:00.000Z');
});
