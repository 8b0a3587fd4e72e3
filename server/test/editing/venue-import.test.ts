import path from 'node:path';
import { expect, test } from 'vitest';
import { insertCities } from '../../src/cities/load-cities.js';
import { formatAddress } from '../../src/venues/osm-venue-tags.js';
import { importVenues } from '../../src/venues/venue-import.js';
import { TEST_NOW } from '../support/factories.js';
import { createTestApp } from '../support/test-app.js';

const EXTRACT_PATH = path.resolve(import.meta.dirname, '../../data/osm/helsinki.osm.pbf');

async function createImportFixture() {
  const { database, factories } = await createTestApp();
  const city = { geoId: 1, name: 'Helsinki', region: null, regionCode: '01', countryCode: 'FI' };
  await insertCities(database, [
    { ...city, lat: 60.17, lng: 24.94, population: 650_000, alternateNames: [] },
  ]);
  const readVenues = () => database.selectFrom('venues').selectAll().orderBy('id').execute();
  return { database, factories, readVenues };
}

test("adds an extract's museums with address, hours and time zone", async () => {
  const { database, readVenues } = await createImportFixture();

  await importVenues(database, EXTRACT_PATH);

  expect((await readVenues()).find(({ name }) => name.includes('Ateneum'))).toMatchObject({
    kind: 'museum',
    address: 'Kaivokatu 2',
    countryCode: 'FI',
    timeZone: 'Europe/Helsinki',
    openingHours: expect.stringContaining('10:00'),
  });
});

test('neither duplicates, overwrites nor restores venues when repeated', async () => {
  const { database, readVenues } = await createImportFixture();
  await importVenues(database, EXTRACT_PATH);
  await database.updateTable('venues').set({ name: 'Renamed', openingHours: '' }).execute();
  await database
    .updateTable('venues')
    .set({ deletedAt: TEST_NOW })
    .where('kind', '=', 'museum')
    .execute();
  const editedVenues = await readVenues();

  await importVenues(database, EXTRACT_PATH);

  expect(await readVenues()).toEqual(editedVenues);
});

test('skips a venue that an editor has created under the same name nearby', async () => {
  const { database, factories, readVenues } = await createImportFixture();
  await factories.createVenue({ name: 'ATENEUM', lat: 60.1701, lng: 24.9441 });

  await importVenues(database, EXTRACT_PATH);

  expect((await readVenues()).filter(({ name }) => /^ateneum$/i.test(name))).toHaveLength(1);
});

test.for([
  ['300 m away', { lat: 60.1728 }],
  ['deleted', { deletedAt: TEST_NOW }],
] as const)('adds a venue when the one of the same name is %s', async ([, values]) => {
  const { database, factories, readVenues } = await createImportFixture();
  await factories.createVenue({ name: 'ATENEUM', lat: 60.1701, lng: 24.9441, ...values });

  await importVenues(database, EXTRACT_PATH);

  expect((await readVenues()).filter(({ name }) => /^ateneum$/i.test(name))).toHaveLength(2);
});

test.each([
  ['US', '11 Main Street'],
  ['FI', 'Main Street 11'],
])('orders an address as is usual in %s', (countryCode, expected) => {
  const tags = { 'addr:street': 'Main Street', 'addr:housenumber': '11' };

  expect(formatAddress(tags, countryCode)).toBe(expected);
});
