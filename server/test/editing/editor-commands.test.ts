import { execFile } from 'node:child_process';
import path from 'node:path';
import { promisify } from 'node:util';
import { expect, test } from 'vitest';
import { insertCities } from '../../src/cities/load-cities.js';
import { registerEditorCommands } from '../../src/cli/editor-commands.js';
import { createCommandRunner } from '../support/commands.js';
import { createTestApp } from '../support/test-app.js';

const { config, database, factories, request } = await createTestApp();
const city = { geoId: 1, name: 'Lisbon', region: null, regionCode: '01', countryCode: 'PT' };
await insertCities(database, [
  { ...city, lat: 38.7, lng: -9.1, population: 5e5, alternateNames: [] },
]);

const runCommand = createCommandRunner(registerEditorCommands, config.databaseUrl);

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
    'VENUE_ID "abc" is not the id of a venue',
  );
});

test('revoke-editor ends the rights of an open session', async () => {
  const editor = await factories.createEditor((await factories.createVenue()).id);

  await runCommand('revoke-editor', editor.email);

  expect((await request.get('/editor/listings').set(editor.headers)).status).toBe(403);
});

test('revoke-editor fails for an unknown address', async () => {
  await expect(runCommand('revoke-editor', 'nobody@vernimap.test')).rejects.toThrow(
    'EMAIL "nobody@vernimap.test" is not the address of a user',
  );
});

test('the command line prints a failure as one line and exits with code 1', async () => {
  const command = promisify(execFile)(
    process.execPath,
    ['--import', 'tsx', 'src/cli/main.ts', 'revoke-editor', 'ana'],
    {
      cwd: path.resolve(import.meta.dirname, '../..'),
      env: { ...process.env, DATABASE_URL: config.databaseUrl },
    },
  );

  await expect(command).rejects.toMatchObject({
    code: 1,
    stderr: expect.stringMatching(/^EMAIL "ana" is not an e-mail address$/m),
  });
});
