import { beforeEach, describe, expect, it } from 'vitest';
import { createAccountsApp } from './accounts-app.js';

const app = await createAccountsApp();
const { request, factories, database } = app;
beforeEach(app.reset);

const USER_TABLES = ['sessions', 'visits', 'reviews', 'mfaPhones', 'mfaChallenges'] as const;

async function listTablesWithRows(userId: string) {
  const rows = await Promise.all(
    USER_TABLES.map((table) =>
      database.selectFrom(table).select('userId').where('userId', '=', userId).executeTakeFirst(),
    ),
  );
  return USER_TABLES.filter((_, index) => rows[index]);
}

describe('GET /me', () => {
  it("lists an editor's venues, except deleted ones", async () => {
    const venue = await factories.createVenue();
    const deletedVenue = await factories.createVenue({ deletedAt: app.getNow() });
    const { headers } = await factories.createEditor(venue.id, deletedVenue.id);
    expect((await request.get('/me').set(headers)).body.editorVenueIds).toEqual([venue.id]);
  });

  it('answers 401 to a guest', async () => {
    expect((await request.get('/me')).status).toBe(401);
  });
});

describe('PATCH /me', () => {
  it('stores the units and ignores every other field', async () => {
    const { headers, email } = await factories.createUser();
    await request.patch('/me').set(headers).send({ unitsPref: 'imperial', email: 'x@y.test' });
    expect((await request.get('/me').set(headers)).body).toMatchObject({
      unitsPref: 'imperial',
      email,
    });
  });

  it("keeps other users' units", async () => {
    const [user, otherUser] = [await factories.createUser(), await factories.createUser()];
    await request.patch('/me').set(user.headers).send({ unitsPref: 'imperial' }).expect(200);
    expect((await request.get('/me').set(otherUser.headers)).body.unitsPref).toBe('auto');
  });

  it('rejects unknown units', async () => {
    const { headers } = await factories.createUser();
    const { body } = await request.patch('/me').set(headers).send({ unitsPref: 'furlongs' });
    expect(body.detail).toContain('unitsPref "furlongs"');
  });
});

describe('DELETE /me', () => {
  it('removes the sessions, visits, reviews and phone number', async () => {
    const user = await app.createMfaUser();
    await factories.createReview({ userId: user.id });
    await app.startSignInChallenge(user.email);
    await app.reauthenticate(user.headers);
    expect(await listTablesWithRows(user.id)).toEqual(USER_TABLES);
    await request.delete('/me').set(user.headers).expect(204);
    expect(await listTablesWithRows(user.id)).toEqual([]);
  });

  it("subtracts the user's thumb and no other from the tally", async () => {
    const user = await factories.createUser();
    const { exhibitionId } = await factories.createReview({ thumb: 'down' });
    await factories.createReview({ userId: user.id, exhibitionId, thumb: 'up' });
    await request.delete('/me').set(user.headers).expect(204);
    const tally = await database
      .selectFrom('exhibitions')
      .select(['thumbsUp', 'thumbsDown'])
      .where('id', '=', exhibitionId)
      .executeTakeFirst();
    expect(tally).toEqual({ thumbsUp: 0, thumbsDown: 1 });
  });

  it('keeps the links that were sent to other addresses', async () => {
    const user = await factories.createUser();
    const token = await app.requestLinkToken();
    await request.delete('/me').set(user.headers).expect(204);
    expect((await app.post('/auth/verify', { token })).status).toBe(200);
  });

  it('voids the links that were sent to the address', async () => {
    const user = await factories.createUser();
    const token = await app.requestLinkToken(user.email);
    await request.delete('/me').set(user.headers).expect(204);
    expect((await app.post('/auth/verify', { token })).status).toBe(410);
  });
});

describe('GET /support', () => {
  it('returns SUPPORT_EMAIL', async () => {
    expect((await request.get('/support')).body).toEqual({ supportEmail: 'support@vernimap.test' });
  });
});
