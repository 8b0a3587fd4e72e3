import { expect, test } from 'vitest';
import { insertCities } from '../../src/cities/load-cities.js';
import { registerVenueCommands } from '../../src/cli/venue-commands.js';
import { findVenueRow } from '../../src/venues/venues.repository.js';
import { createCommandRunner } from '../support/commands.js';
import { createTestApp } from '../support/test-app.js';

const { config, database, factories } = await createTestApp();
const city = { geoId: 1, name: 'Lisbon', region: null, regionCode: '01', countryCode: 'PT' };
await insertCities(database, [
  { ...city, lat: 38.7, lng: -9.1, population: 5e5, alternateNames: [] },
]);

const runCommand = createCommandRunner(registerVenueCommands, config.databaseUrl);

const createVenue = (lat: string, lng: string) =>
  runCommand('create-venue', '--name', 'Sala', '--lat', lat, '--lng', lng);

test('create-venue takes the city and country of the nearest city', async () => {
  const id = await createVenue('38.71', '-9.14');

  expect(await findVenueRow(database, id)).toMatchObject({ city: 'Lisbon', countryCode: 'PT' });
});

test('create-venue reads degrees with a decimal comma', async () => {
  const id = await createVenue('38,71', '-9,14');

  expect(await findVenueRow(database, id)).toMatchObject({ lat: 38.71, lng: -9.14 });
});

test('create-venue asks for the country of a position far from every city', async () => {
  await expect(createVenue('0', '0')).rejects.toThrow('pass --country-code');
});

test('find-venues ignores case, spaces and accents', async () => {
  const { id } = await factories.createVenue({
    name: 'Café Azul',
    address: 'Rua 1',
    city: 'Porto',
  });

  expect(await runCommand('find-venues', ' CAFE  azul')).toBe(`${id}\tCafé Azul\tRua 1\tPorto`);
});
