import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { insertCities } from '../../src/cities/load-cities.js';
import { createTestApp } from '../support/test-app.js';

const { config, database, factories, request } = await createTestApp();
const city = { geoId: 1, name: 'Lisbon', region: null, regionCode: '01', countryCode: 'PT' };
await insertCities(database, [
  { ...city, lat: 38.7, lng: -9.1, population: 5e5, alternateNames: [] },
]);

async function runCommand(...commandArguments: string[]): Promise<string> {
  const { stdout } = await promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/cli/main.ts', ...commandArguments],
    {
      cwd: path.resolve(import.meta.dirname, '../..'),
      env: { ...process.env, DATABASE_URL: config.databaseUrl },
    },
  );
  return stdout.trim();
}

test('create-venue prints the id of a venue in the nearest city, which find-venues finds', async () => {
  const id = await runCommand('create-venue', '--name', 'Sala', '--lat', '38.71', '--lng', '-9.14');

  expect(await runCommand('find-venues', 'sAL')).toBe(`${id}\tSala\t\tLisbon`);
});

test('grant-editor gives rights to an address typed in any case', async () => {
  const [user, venue] = [await factories.createUser(), await factories.createVenue()];

  await runCommand('grant-editor', user.email.toUpperCase(), venue.id);

  expect((await request.get('/me').set(user.headers)).body.editorVenueIds).toEqual([venue.id]);
});

test('grant-editor fails for an unknown venue', async () => {
  await expect(runCommand('grant-editor', 'a@vernimap.test', 'abc')).rejects.toThrow(
    'No venue has the id "abc"',
  );
});

test('revoke-editor ends the rights of an open session', async () => {
  const editor = await factories.createEditor((await factories.createVenue()).id);

  await runCommand('revoke-editor', editor.email);

  expect((await request.get('/editor/listings').set(editor.headers)).status).toBe(403);
});
