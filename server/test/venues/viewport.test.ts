import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import type { Viewport } from '../../src/venues/venues.schemas.js';
import { TEST_NOW } from '../support/factories.js';
import { createTestApp } from '../support/test-app.js';

const { request, factories, database, setNow } = await createTestApp();

interface Position {
  lat: number;
  lng: number;
}

async function getViewport(bbox: string, filter = 'all'): Promise<Viewport> {
  const response = await request.get('/venues').query({ bbox, filter }).expect(200);
  return response.body;
}

function getViewportAround({ lat, lng }: Position, filter?: string): Promise<Viewport> {
  return getViewport([lng - 0.1, lat - 0.1, lng + 0.1, lat + 0.1].join(), filter);
}

async function createListedVenue(values: Position & { name?: string; openingHours?: string }) {
  const venue = await factories.createVenue(values);
  await factories.createExhibition({ venueId: venue.id });
  return venue;
}

async function insertListedVenues({ lat, lng }: Position, venueCount: number): Promise<void> {
  await sql`
    with inserted as (
      insert into venues (name, kind, lat, lng, country_code, time_zone)
      select 'Venue ' || i, 'gallery', ${lat}::float8 + i % 50 * 0.0005, ${lng}::float8 + i / 50 * 0.0005, 'DE', 'UTC'
      from generate_series(1, ${venueCount}) i returning id)
    insert into exhibitions (venue_id, title, start_date, end_date, status)
    select id, 'Title', '2027-02-01', '2027-02-28', 'published' from inserted`.execute(database);
}

function getNames({ venues }: Viewport): string[] {
  return venues.map((venue) => venue.name).sort();
}

test('lists only the current exhibition of a venue', async () => {
  const venue = await factories.createVenue({ lat: 50, lng: 7 });
  const venueId = venue.id;
  await factories.createExhibition({ venueId, title: 'Current' });
  await factories.createExhibition({ venueId, endDate: '2027-02-09' });
  await factories.createExhibition({ venueId, startDate: '2027-02-11' });
  await factories.createExhibition({ venueId, status: 'draft' });
  await factories.createExhibition({ venueId, deletedAt: TEST_NOW });

  const { venues } = await getViewportAround(venue);

  expect(venues).toMatchObject([
    { id: venueId, exhibitionCount: 1, details: { exhibitions: [{ title: 'Current' }] } },
  ]);
});

test('omits a venue without a current exhibition', async () => {
  const venue = await factories.createVenue({ lat: 51, lng: 7 });

  expect(await getViewportAround(venue)).toEqual({ venues: [], clusters: [] });
});

test('gives a pin two days of opening intervals and its details the week', async () => {
  const venue = await createListedVenue({ lat: 52, lng: 7, openingHours: 'daily 10-18' });

  const [pin] = (await getViewportAround(venue)).venues;

  expect(pin?.openingSchedule?.intervals).toHaveLength(2);
  expect(pin?.details?.openingSchedule?.intervals).toHaveLength(8);
});

describe.for([
  {
    city: 'Auckland',
    lat: -36.85,
    lng: 174.76,
    startsAt: '2027-05-09T12:00:00.000Z',
    endsAt: '2027-05-20T12:00:00.000Z',
  },
  {
    city: 'Los Angeles',
    lat: 34.05,
    lng: -118.24,
    startsAt: '2027-05-10T07:00:00.000Z',
    endsAt: '2027-05-21T07:00:00.000Z',
  },
])('midnight in $city', async ({ lat, lng, startsAt, endsAt }) => {
  const venue = await factories.createVenue({ lat, lng });
  await factories.createExhibition({
    venueId: venue.id,
    startDate: '2027-05-10',
    endDate: '2027-05-20',
  });

  async function countPinsAt(instant: string, offsetMs: number): Promise<number> {
    setNow(new Date(Date.parse(instant) + offsetMs));
    const { venues } = await getViewportAround(venue).finally(() => setNow(TEST_NOW));
    return venues.length;
  }

  test('an exhibition becomes current when its first local day begins', async () => {
    expect([await countPinsAt(startsAt, -1), await countPinsAt(startsAt, 0)]).toEqual([0, 1]);
  });

  test('an exhibition stays current until its last local day is over', async () => {
    expect([await countPinsAt(endsAt, -1), await countPinsAt(endsAt, 0)]).toEqual([1, 0]);
  });
});

describe('the antimeridian', async () => {
  for (const lng of [178, -175, 0]) await createListedVenue({ lat: -20, lng, name: `At ${lng}` });

  test.for(['170,-21,190,-19', '170,-21,-170,-19', '-190,-21,-170,-19', '530,-21,550,-19'])(
    'bbox %s holds both sides only',
    async (bbox) => {
      expect(getNames(await getViewport(bbox))).toEqual(['At -175', 'At 178']);
    },
  );

  test('the world has a venue on the antimeridian once', async () => {
    await createListedVenue({ lat: -30, lng: -180, name: 'At -180' });

    expect(getNames(await getViewport('-180,-31,180,-29'))).toEqual(['At -180']);
  });

  test('a span of 360 degrees or more covers every longitude', async () => {
    expect(getNames(await getViewport('100,-21,470,-19'))).toHaveLength(3);
  });
});

describe('fairs', async () => {
  const position = { lat: 47.56, lng: 7.6 };
  const hall = await factories.createVenue({ ...position, kind: 'fair', name: 'Hall' });
  const fair = await factories.createFair({ venueId: hall.id });
  const pastHall = await factories.createVenue({ ...position, kind: 'fair', name: 'Past hall' });
  const pastFair = await factories.createFair({ venueId: pastHall.id, endDate: '2027-02-09' });
  const booth = await factories.createVenue({ ...position, name: 'Booth', parentFairId: fair.id });
  const participant = await factories.createVenue({ ...position, name: 'Participant' });
  const formerParticipant = await factories.createVenue({
    ...position,
    name: 'Former participant',
  });
  await factories.createExhibition({ venueId: booth.id, fairId: fair.id });
  await factories.createExhibition({ venueId: booth.id, fairId: fair.id });
  await factories.createExhibition({ venueId: participant.id, fairId: fair.id, title: 'In fair' });
  await factories.createExhibition({ venueId: participant.id, title: 'Outside fair' });
  await factories.createExhibition({ venueId: formerParticipant.id, fairId: pastFair.id });
  await createListedVenue({ ...position, name: 'Independent' });

  test.for([
    { filter: 'all', names: ['Former participant', 'Hall', 'Independent', 'Participant'] },
    { filter: 'fair', names: ['Hall', 'Participant'] },
    { filter: 'independent', names: ['Independent', 'Participant'] },
  ])('filter $filter selects its pins', async ({ filter, names }) => {
    expect(getNames(await getViewportAround(position, filter))).toEqual(names);
  });

  test('a fair pin counts booths and in-town participants once each', async () => {
    const { venues } = await getViewportAround(position);

    expect(venues.find(({ id }) => id === hall.id)).toMatchObject({
      exhibitorCount: 2,
      exhibitionCount: 3,
    });
  });

  test('a fair venue lists its exhibitors and their exhibitions', async () => {
    const { body } = await request.get(`/venues/${hall.id}`);

    expect(body).toMatchObject({
      fair: { id: fair.id },
      exhibitors: [{ name: 'Booth' }, { name: 'Participant' }],
    });
    expect(body.exhibitions).toHaveLength(3);
  });

  test("the filter applies to a venue's exhibitions", async () => {
    const { body } = await request.get(`/venues/${participant.id}?filter=independent`);

    expect(body.exhibitions).toMatchObject([{ title: 'Outside fair' }]);
  });

  test('GET /fairs omits a fair that has ended', async () => {
    const { body } = await request.get('/fairs');

    expect(body.fairs).toMatchObject([{ id: fair.id, venueName: 'Hall', ...position }]);
  });
});

describe('large viewports', async () => {
  await insertListedVenues({ lat: 10, lng: 10 }, 300);
  await insertListedVenues({ lat: 25, lng: 10 }, 301);
  await insertListedVenues({ lat: 10, lng: 20 }, 2000);
  await insertListedVenues({ lat: 10, lng: 30 }, 2001);

  test('300 venues carry details', async () => {
    const { venues } = await getViewportAround({ lat: 10, lng: 10 });

    expect(venues.filter((venue) => venue.details)).toHaveLength(300);
  });

  test('301 venues are pins without details', async () => {
    const { venues } = await getViewportAround({ lat: 25, lng: 10 });

    expect(venues.filter((venue) => !venue.details)).toHaveLength(301);
  });

  test('a wide viewport with 2,000 venues has pins', async () => {
    expect((await getViewport('15,5,25,15')).venues).toHaveLength(2000);
  });

  test('a wide viewport applies the filter', async () => {
    await getViewport('0,0,40,20', 'all');

    expect(await getViewport('0,0,40,20', 'fair')).toEqual({ venues: [], clusters: [] });
  });

  test('2,000 venues are pins without details', async () => {
    const { venues } = await getViewportAround({ lat: 10, lng: 20 });

    expect(venues.filter((venue) => !venue.details)).toHaveLength(2000);
  });

  test('venues without a listed exhibition do not count towards the pin limit', async () => {
    expect(await getViewportAround({ lat: 10, lng: 30 }, 'fair')).toEqual({
      venues: [],
      clusters: [],
    });
  });

  test.for([
    { bbox: '29.995,9.995,30.03,10.03', venueCount: 2001 },
    { bbox: '29.9,9.9,30.1,10.1', venueCount: 2001 },
    { bbox: '0,0,40,20', venueCount: 4301 },
  ])('the clusters of bbox $bbox count all $venueCount venues', async ({ bbox, venueCount }) => {
    const { venues, clusters } = await getViewport(bbox);

    expect(venues).toEqual([]);
    expect(clusters.reduce((sum, cluster) => sum + cluster.venueCount, 0)).toBe(venueCount);
  });
});

test.for([
  ['/venues', 'bbox'],
  ['/venues?bbox=', 'bbox'],
  ['/venues?bbox=1,2,3', 'bbox'],
  ['/venues?bbox=1,2,3,4,5', 'bbox'],
  ['/venues?bbox=1,,3,4', 'bbox'],
  ['/venues?bbox=a,b,c,d', 'bbox'],
  ['/venues?bbox=1,50,3,40', 'bbox'],
  ['/venues?bbox=1,2,3,91', 'bbox'],
  ['/venues?bbox=1,2,1e999,4', 'bbox'],
  ['/venues?bbox=1,2,3,4&filter=open', 'filter'],
  ['/venues/42', 'id'],
] as const)('GET %s is a 400 that names %s', async ([path, parameter]) => {
  const response = await request.get(path);

  expect(response.status).toBe(400);
  expect(response.body.errors).toMatchObject([{ parameter }]);
});

test('a deleted venue is a 404', async () => {
  const venue = await factories.createVenue({ deletedAt: TEST_NOW });

  expect((await request.get(`/venues/${venue.id}`)).status).toBe(404);
});
