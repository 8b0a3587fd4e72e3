import { describe, expect, test } from 'vitest';
import { createApi } from '../../src/api.js';
import { TEST_NOW } from '../support/factories.js';
import { createTestApp } from '../support/test-app.js';

const { request, factories, database, dependencies } = await createTestApp();

const dates = { startDate: '2027-03-01', endDate: '2027-03-31' };
const size = { widthCm: 100, heightCm: 100 };

async function createRecords(status: 'draft' | 'published') {
  const venue = await factories.createVenue();
  const fair = await factories.createFair();
  const exhibition = await factories.createExhibition({ venueId: venue.id, status });
  const wall = await factories.createWall({ exhibitionId: exhibition.id });
  const work = await factories.createWork({ wallId: wall.id });
  await factories.createReview({ exhibitionId: exhibition.id });
  return { venue, fair, exhibition, wall, work };
}

type Records = Awaited<ReturnType<typeof createRecords>>;
type ApiRequest = [method: 'get' | 'post' | 'patch' | 'delete', path: string, body?: object];

function listVenueRequests({ venue, fair }: Records): ApiRequest[] {
  return [
    ['patch', '/venues/:id', { name: 'Renamed' }],
    ['delete', '/venues/:id'],
    ['post', '/fairs', { venueId: fair.venueId, name: 'Spring', ...dates }],
    ['patch', '/fairs/:id', { name: 'Renamed' }],
    ['delete', '/fairs/:id'],
    ['post', '/exhibitions', { venueId: venue.id, title: 'Spring', ...dates }],
  ];
}

const exhibitionRequests: ApiRequest[] = [
  ['get', '/editor/exhibitions/:id'],
  ['patch', '/exhibitions/:id', { title: 'Renamed' }],
  ['delete', '/exhibitions/:id'],
  ['post', '/exhibitions/:id/walls', size],
  ['post', '/exhibitions/:id/checklist/preview'],
  [
    'post',
    '/exhibitions/:id/checklist',
    { wallWidthCm: 800, wallHeightCm: 300, works: [{ title: 'A' }] },
  ],
  ['patch', '/walls/:id', size],
  ['post', '/walls/:id/layout'],
  ['delete', '/walls/:id'],
  ['post', '/walls/:id/works', { title: 'Spring' }],
  ['get', '/editor/works/:id'],
  ['patch', '/works/:id', { title: 'Renamed' }],
  ['delete', '/works/:id'],
];

const anyEditorRequests: ApiRequest[] = [
  ['get', '/editor/listings'],
  ['get', '/editor/city-suggestion?lat=60&lng=25'],
  ['post', '/media'],
  ['post', '/venues', { name: 'Spring', kind: 'gallery', lat: 60, lng: 25, countryCode: 'FI' }],
];

function sendRequest(
  [method, path, body]: ApiRequest,
  records: Records,
  headers: Record<string, string>,
) {
  const url = path.replace(
    /(\w+)s\/:id/,
    (_match, recordType: keyof Records) => `${recordType}s/${records[recordType].id}`,
  );
  return request[method](url).set(headers).send(body);
}

async function readListings() {
  const tables = ['venues', 'fairs', 'exhibitions', 'walls', 'works', 'reviews'] as const;
  const rows = await Promise.all([
    ...tables.map((table) => database.selectFrom(table).selectAll().orderBy('id').execute()),
    database.selectFrom('venueEditors').selectAll().orderBy('userId').orderBy('venueId').execute(),
  ]);
  return rows.flat();
}

async function expectRefusal(
  apiRequest: ApiRequest,
  records: Records,
  headers: Record<string, string>,
  status: number,
) {
  const listingsBefore = await readListings();

  expect((await sendRequest(apiRequest, records, headers)).status).toBe(status);
  expect(await readListings()).toEqual(listingsBefore);
}

const published = await createRecords('published');
const draft = await createRecords('draft');
const member = await factories.createUser();
const otherVenue = await factories.createVenue({ kind: 'fair' });
const otherGallery = await factories.createVenue();
const otherEditor = await factories.createEditor(otherVenue.id, otherGallery.id);
const recordRequests = [...listVenueRequests(published), ...exhibitionRequests];
const allRequests = [...recordRequests, ...anyEditorRequests];

test('covers every write endpoint for listings and media', () => {
  const writeEndpoints = createApi(dependencies)
    .endpoints.filter(({ method }) => method !== 'get')
    .filter(({ path }) => /^\/(venues|fairs|exhibitions|walls|works|media)/.test(path))
    .filter(({ path }) => !path.includes('/review'))
    .map(({ method, path }) => `${method} ${path}`);

  expect(allRequests.map(([method, path]) => `${method} ${path}`)).toEqual(
    expect.arrayContaining(writeEndpoints),
  );
});

test.for(allRequests)('answers a guest with 401: %s %s', (apiRequest) =>
  expectRefusal(apiRequest, published, {}, 401),
);

test.for(allRequests)('answers a member with 403: %s %s', (apiRequest) =>
  expectRefusal(apiRequest, published, member.headers, 403),
);

test.for(recordRequests)("answers another venue's editor with 403: %s %s", (apiRequest) =>
  expectRefusal(apiRequest, published, otherEditor.headers, 403),
);

test.for(exhibitionRequests)("answers 404 for another editor's draft: %s %s", (apiRequest) =>
  expectRefusal(apiRequest, draft, otherEditor.headers, 404),
);

test.for(recordRequests.filter(([, path]) => path.includes(':id') && !path.endsWith('/preview')))(
  'an authorised request leaves other records unchanged: %s %s',
  async (apiRequest) => {
    const otherRows = await readListings();
    const own = await createRecords('published');
    const { headers } = await factories.createEditor(own.venue.id, own.fair.venueId);

    const response = await sendRequest(apiRequest, own, headers);

    expect(response.ok).toBe(true);
    expect(await readListings()).toEqual(expect.arrayContaining(otherRows));
  },
);

test.for<ApiRequest>([
  ['patch', '/venues/:id', { name: 'Renamed' }],
  ['delete', '/venues/:id'],
  ['delete', '/exhibitions/:id'],
  ['post', '/exhibitions/:id/walls', size],
])('answers 404 for a deleted record: %s %s', async (apiRequest) => {
  const venue = await factories.createVenue({ deletedAt: TEST_NOW });
  const exhibition = await factories.createExhibition({ venueId: venue.id, deletedAt: TEST_NOW });
  const { headers } = await factories.createEditor(venue.id);

  await expectRefusal(apiRequest, { ...published, venue, exhibition }, headers, 404);
});

describe("with rights to one venue and the ids of another's records", async () => {
  const own = await createRecords('published');
  const { headers } = await factories.createEditor(own.venue.id, own.fair.venueId);
  const { venue, fair, exhibition, wall, work } = published;

  test.for<ApiRequest>([
    ['patch', '/venues/:id', { parentFairId: fair.id }],
    ['patch', '/fairs/:id', { venueId: fair.venueId }],
    ['patch', '/exhibitions/:id', { venueId: venue.id }],
    ['patch', '/walls/:id', { exhibitionId: exhibition.id }],
    ['patch', '/works/:id', { wallId: wall.id }],
  ])('refuses to change a parent id: %s %s', (apiRequest) =>
    expectRefusal(apiRequest, own, headers, 403),
  );

  test.for<ApiRequest>([
    ['post', '/venues', { ...venue, name: 'Taken' }],
    ['post', '/fairs', { id: fair.id, venueId: own.fair.venueId, name: 'Taken', ...dates }],
    [
      'post',
      '/exhibitions',
      { id: exhibition.id, venueId: own.venue.id, title: 'Taken', ...dates },
    ],
    ['post', '/exhibitions/:id/walls', { id: wall.id, ...size }],
    ['post', '/walls/:id/works', { id: work.id, title: 'Taken' }],
  ])('refuses to create a record with a taken id: %s %s', (apiRequest) =>
    expectRefusal(apiRequest, own, headers, 403),
  );
});
