import { beforeEach, expect, test } from 'vitest';
import { TEST_NOW } from '../support/factories.js';
import { createTestApp } from '../support/test-app.js';

const { request, factories, database, setNow } = await createTestApp();
const exhibition = await factories.createExhibition();

beforeEach(() => setNow(TEST_NOW));

async function getStatusOnDay(dayOffset: number, headers: Record<string, string>): Promise<number> {
  setNow(new Date(TEST_NOW.getTime() + dayOffset * 86_400_000));
  const response = await request.get(`/exhibitions/${exhibition.id}`).set(headers);
  return response.status;
}

test('an unknown token is a 401 even where a token is optional', async () => {
  expect(await getStatusOnDay(0, { Authorization: 'Bearer unknown' })).toBe(401);
});

test('a 401 names the Bearer scheme', async () => {
  expect((await request.get('/me')).get('WWW-Authenticate')).toBe('Bearer');
});

test('the database stores no session token', async () => {
  const { sessionToken } = await factories.createUser();

  const sessions = await database.selectFrom('sessions').selectAll().execute();

  expect(JSON.stringify(sessions)).not.toContain(sessionToken);
});

test('a session ends after 90 days unused', async () => {
  const { headers } = await factories.createUser();

  expect(await getStatusOnDay(90, headers)).toBe(401);
});

test('using a session extends it', async () => {
  const { headers } = await factories.createUser();
  await getStatusOnDay(89, headers);

  expect(await getStatusOnDay(178, headers)).toBe(200);
});

test('using a session extends no other', async () => {
  const [used, unused] = [await factories.createUser(), await factories.createUser()];

  await getStatusOnDay(89, used.headers);

  expect(await getStatusOnDay(90, unused.headers)).toBe(401);
});
