import { expect, test } from 'vitest';
import { registerEditorCommands } from '../../src/cli/editor-commands.js';
import { findUserId } from '../../src/users/users.repository.js';
import { createCommandRunner } from '../support/commands.js';
import { createTestApp } from '../support/test-app.js';

const { config, database, factories, request } = await createTestApp();
const runCommand = createCommandRunner(registerEditorCommands, config.databaseUrl);

test('grant-editor gives rights to an address typed in any case', async () => {
  const [user, venue] = [await factories.createUser(), await factories.createVenue()];

  await runCommand('grant-editor', user.email.toUpperCase(), venue.id);

  expect((await request.get('/me').set(user.headers)).body.editorVenueIds).toEqual([venue.id]);
});

test('grant-editor creates the account of a new address', async () => {
  const venue = await factories.createVenue();

  await runCommand('grant-editor', 'new@vernimap.test', venue.id);

  expect(await findUserId(database, 'new@vernimap.test')).toBeDefined();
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

test("revoke-editor keeps the rights of the venue's other editors", async () => {
  const { id } = await factories.createVenue();
  const [editor, colleague] = [await factories.createEditor(id), await factories.createEditor(id)];

  await runCommand('revoke-editor', editor.email);

  expect((await request.get('/me').set(colleague.headers)).body.editorVenueIds).toEqual([id]);
});

test('revoke-editor fails for an unknown address', async () => {
  await expect(runCommand('revoke-editor', 'nobody@vernimap.test')).rejects.toThrow(
    'EMAIL "nobody@vernimap.test" is not the address of a user',
  );
});
