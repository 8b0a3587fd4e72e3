import { randomUUID } from 'node:crypto';
import { beforeAll, describe, expect, it } from 'vitest';
import type { Itinerary } from '../../src/itineraries/itineraries.schemas.js';
import { createGridWays, importTestWays, toCoordinates, type Offset } from '../support/streets.js';
import { createTestApp, type TestApp } from '../support/test-app.js';

// The clock reads Wednesday 12:00 UTC, the venues are in UTC, and 800 m take 10 minutes.
let app: TestApp;

beforeAll(async () => {
  app = await createTestApp({ rateLimits: { itineraries: { points: 1000, duration: 60 } } });
  await importTestWays(app.database, createGridWays(3000, 100));
});

function createVenue(offset: Offset, openingHours = 'Mo-Su 10:00-18:00') {
  return app.factories.createVenue({ ...toCoordinates(offset), timeZone: 'UTC', openingHours });
}

async function createExhibition(offset: Offset, openingHours?: string): Promise<string> {
  const venue = await createVenue(offset, openingHours);
  return (await app.factories.createExhibition({ venueId: venue.id })).id;
}

function postItinerary(exhibitionIds: string[], values: object = {}) {
  const body = { exhibitionIds, start: toCoordinates([0, 0]), minutesPerExhibition: 30, ...values };
  return app.request.post('/itineraries').send(body);
}

async function planItinerary(exhibitionIds: string[], values?: object): Promise<Itinerary> {
  return (await postItinerary(exhibitionIds, values).expect(200)).body;
}

function listOrder({ waypoints }: Itinerary): string[][] {
  return waypoints.map(({ exhibitions }) => exhibitions.map(({ id }) => id));
}

const toInstant = (time: string) => `2027-02-10T${time}:00.000Z`;

describe('order and times', () => {
  it('visits the nearest first and reports street legs, arrivals and totals', async () => {
    const [far, near] = [await createExhibition([800, 800]), await createExhibition([400, 400])];
    const itinerary = await planItinerary([far, near]);
    expect(listOrder(itinerary)).toEqual([[near], [far]]);
    expect(itinerary).toMatchObject({
      endsAt: toInstant('13:20'),
      distanceMeters: 1600,
      walkingSeconds: 1200,
      waypoints: [
        {
          arrivesAt: toInstant('12:10'),
          departsAt: toInstant('12:40'),
          leg: { isEstimate: false },
        },
        { arrivesAt: toInstant('12:50'), leg: { distanceMeters: 800 } },
      ],
    });
  });

  it('draws each leg from the previous waypoint to its own', async () => {
    const { waypoints } = await planItinerary([
      await createExhibition([800, 800]),
      await createExhibition([400, 400]),
    ]);
    const positions = [[0, 0], ...waypoints.map(({ venue }) => [venue.lng, venue.lat])];
    expect(waypoints.map(({ leg }) => leg?.coordinates.at(0))).toEqual(positions.slice(0, -1));
    expect(waypoints.map(({ leg }) => leg?.coordinates.at(-1))).toEqual(positions.slice(1));
  });

  it('visits a farther venue first when it closes sooner', async () => {
    const near = await createExhibition([400, 400]);
    const closingSoon = await createExhibition([800, 800], 'Mo-Su 10:00-13:00');
    expect(listOrder(await planItinerary([near, closingSoon]))).toEqual([[closingSoon], [near]]);
  });

  it('waits for a venue to open', async () => {
    const { waypoints } = await planItinerary([
      await createExhibition([400, 400], 'Mo-Su 13:00-18:00'),
    ]);
    expect(waypoints).toMatchObject([
      { waitingSeconds: 3000, exhibitions: [{ viewingStartsAt: toInstant('13:00') }] },
    ]);
  });

  it('starts at the first waypoint when start is null', async () => {
    const { waypoints } = await planItinerary([await createExhibition([400, 400])], {
      start: null,
    });
    expect(waypoints).toMatchObject([{ leg: null, arrivesAt: toInstant('12:00') }]);
  });

  it('uses the opening hours of the day of startAt', async () => {
    const id = await createExhibition([400, 400], 'Sa 10:00-18:00');
    const itinerary = await planItinerary([id], { startAt: '2027-02-13T13:00:00+02:00' });
    expect(itinerary.endsAt).toBe('2027-02-13T11:40:00.000Z');
  });

  it("sends the venue's schedule from today when startAt is on a later day", async () => {
    const id = await createExhibition([400, 400]);
    const { waypoints } = await planItinerary([id], { startAt: '2027-02-11T12:00:00Z' });
    expect(waypoints[0]?.venue.openingSchedule?.intervals[0]?.opensAt).toBe(toInstant('10:00'));
  });

  it('starts now when startAt is past', async () => {
    const itinerary = await planItinerary([await createExhibition([0, 0])], {
      startAt: toInstant('09:00'),
    });
    expect(itinerary.startsAt).toBe(toInstant('12:00'));
  });
});

describe('waypoints', () => {
  it('makes the exhibitions of one venue one waypoint and ignores a repeated id', async () => {
    const venueId = (await createVenue([400, 400])).id;
    const first = await app.factories.createExhibition({ venueId });
    const second = await app.factories.createExhibition({ venueId });
    const { waypoints } = await planItinerary([first.id, second.id, first.id]);
    expect(waypoints).toMatchObject([{ departsAt: toInstant('13:10'), exhibitions: [{}, {}] }]);
  });

  it("makes the booths of a fair one waypoint with the fair's entrance and hours", async () => {
    const hall = await app.factories.createVenue({
      ...toCoordinates([400, 400]),
      kind: 'fair',
      timeZone: 'UTC',
      openingHours: 'Mo-Su 14:00-18:00',
    });
    const fairId = (await app.factories.createFair({ venueId: hall.id })).id;
    async function createBoothExhibition(): Promise<string> {
      const booth = await app.factories.createVenue({ parentFairId: fairId, timeZone: 'UTC' });
      return (await app.factories.createExhibition({ venueId: booth.id, fairId })).id;
    }
    const { waypoints } = await planItinerary([
      await createBoothExhibition(),
      await createBoothExhibition(),
    ]);
    expect(waypoints).toMatchObject([{ venue: { id: hall.id }, departsAt: toInstant('15:00') }]);
  });

  it('counts unknown hours as open and marks them', async () => {
    const { waypoints } = await planItinerary([
      await createExhibition([400, 400], 'by appointment'),
    ]);
    expect(waypoints).toMatchObject([
      { waitingSeconds: 0, exhibitions: [{ hasUnknownHours: true }] },
    ]);
  });

  it('marks a straight leg as an estimate where there are no streets', async () => {
    const { waypoints } = await planItinerary([await createExhibition([-1200, -1600])]);
    expect(waypoints).toMatchObject([{ leg: { isEstimate: true, distanceMeters: 2000 } }]);
  });
});

describe('skipped exhibitions', () => {
  it.each<[string, Offset, string]>([
    ['closed', [400, 400], 'Th-Su 10:00-18:00'],
    ['closed', [400, 400], 'Mo-Su 08:00-11:00'],
    ['not_enough_time', [400, 400], 'Mo-Su 10:00-12:30'],
    ['too_far', [16_000, 0], 'Mo-Su 10:00-22:00'],
  ])('gives %s for a venue at %j that is open %s', async (reason, offset, openingHours) => {
    const id = await createExhibition(offset, openingHours);
    expect(await planItinerary([id])).toMatchObject({
      waypoints: [],
      skipped: [{ reason, exhibition: { id } }],
    });
  });

  it.each([
    ['ended', { endDate: '2027-02-09' }],
    ['not_started', { startDate: '2027-02-11' }],
  ])('gives %s for an exhibition with %j', async (reason, dates) => {
    const { id } = await app.factories.createExhibition(dates);
    expect((await planItinerary([id])).skipped).toMatchObject([{ exhibitionId: id, reason }]);
  });

  it.each([
    ['ended', { endDate: '2027-02-09' }],
    ['not_started', { startDate: '2027-02-11' }],
  ])('gives %s for a booth of a fair with %j', async (reason, dates) => {
    const fairId = (await app.factories.createFair(dates)).id;
    const booth = await app.factories.createVenue({ parentFairId: fairId });
    const { id } = await app.factories.createExhibition({ venueId: booth.id, fairId });
    expect((await planItinerary([id])).skipped).toMatchObject([{ reason }]);
  });

  it('gives too_far without a start for a venue far from every waypoint', async () => {
    const ids = [await createExhibition([0, 0]), await createExhibition([400, 0])];
    const exhibitionId = await createExhibition([17_000, 0]);
    const { skipped } = await planItinerary([...ids, exhibitionId], { start: null });
    expect(skipped).toMatchObject([{ exhibitionId, reason: 'too_far' }]);
  });

  it('gives not_enough_time without a start when nothing fits', async () => {
    const id = await createExhibition([0, 0], 'Mo-Su 10:00-12:15');
    const { skipped } = await planItinerary([id], { start: null });
    expect(skipped).toMatchObject([{ reason: 'not_enough_time' }]);
  });

  it('gives not_enough_time for a viewing that would outlast the last day', async () => {
    const venue = await createVenue([0, 0], 'Mo-Su 18:00-02:00');
    const { id } = await app.factories.createExhibition({
      venueId: venue.id,
      endDate: '2027-02-10',
    });
    const { skipped } = await planItinerary([id], { startAt: toInstant('23:45') });
    expect(skipped).toMatchObject([{ reason: 'not_enough_time' }]);
  });

  it('reveals nothing about draft, deleted and unknown exhibitions', async () => {
    const draft = await app.factories.createExhibition({ status: 'draft' });
    const deleted = await app.factories.createExhibition({ deletedAt: app.getNow() });
    const ids = [draft.id, deleted.id, randomUUID()];
    expect((await planItinerary(ids)).skipped).toEqual(
      ids.map((exhibitionId) => ({ exhibitionId, exhibition: null, reason: 'not_listed' })),
    );
  });
});

it.each([
  ['exhibitionIds', []],
  ['exhibitionIds', Array.from({ length: 11 }, () => '00000000-0000-4000-8000-000000000000')],
  ['minutesPerExhibition', 0],
  ['startAt', '2027-02-10 14:00'],
  ['startAt', '2027-03-12T12:00:01Z'],
])('rejects an invalid %s and names it (%#)', async (parameter, value) => {
  const { body } = await postItinerary([randomUUID()], { [parameter]: value }).expect(400);
  expect(body.errors).toMatchObject([{ parameter }]);
});
