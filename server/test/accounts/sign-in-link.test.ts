import { beforeEach, describe, expect, it } from 'vitest';
import { hashToken } from '../../src/sessions/tokens.js';
import { createAccountsApp, createEmail, toHeaders } from './accounts-app.js';

const app = await createAccountsApp();
const { post, request, smtp, requestLinkToken } = app;
beforeEach(app.reset);

describe('POST /auth/link', () => {
  it('mails one link in text and in HTML', async () => {
    const email = createEmail();
    const link = `https://api.vernimap.test/sign-in/verify?token=${await requestLinkToken(email)}`;
    expect(smtp.messages[0]).toEqual({
      to: email,
      text: expect.stringContaining(link),
      html: expect.stringContaining(`href="${link}"`),
    });
  });

  it('answers the same for a known and an unknown address', async () => {
    const known = await post('/auth/link', { email: (await app.factories.createUser()).email });
    const unknown = await post('/auth/link', { email: createEmail() });
    expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
  });

  it('stores the hash of the token and not the token', async () => {
    const email = createEmail();
    const token = await requestLinkToken(email);
    const links = app.database.selectFrom('signInLinks').selectAll().where('email', '=', email);
    const storedText = JSON.stringify(await links.execute());
    expect(storedText).toContain(hashToken(token));
    expect(storedText).not.toContain(token);
  });

  it.each([
    '',
    'ana',
    'ana@',
    'a@b.test, c@d.test',
    'a@b.test\r\nBcc: c@d.test',
    `${'a'.repeat(300)}@b.test`,
  ])('rejects the address %j', async (email) => {
    const { body } = await post('/auth/link', { email }).expect(400);
    expect(body.errors[0].parameter).toBe('email');
  });

  it('limits an address to 5 links an hour across server processes', async () => {
    const secondApp = await createAccountsApp({ config: { databaseUrl: app.config.databaseUrl } });
    const email = createEmail();
    for (const server of [app, secondApp, app, secondApp, app])
      await server.requestLinkToken(email);
    const { body } = await secondApp.post('/auth/link', { email: email.toUpperCase() }).expect(429);
    expect(body.detail).toContain('limit of 5 in 3600 seconds');
  });

  it('limits the links of one IP address', async () => {
    const limitedApp = await createAccountsApp({
      rateLimits: { linksPerIp: { points: 1, duration: 3600 } },
    });
    await limitedApp.requestLinkToken();
    const { body } = await limitedApp.post('/auth/link', { email: createEmail() }).expect(429);
    expect(body.detail).toContain('linksPerIp');
  });

  it('counts the links of each IP address separately', async () => {
    const proxiedApp = await createAccountsApp({
      config: { trustedProxyCount: 1 },
      rateLimits: { linksPerIp: { points: 1, duration: 3600 } },
    });
    await proxiedApp.requestLinkToken();

    const response = await proxiedApp.post(
      '/auth/link',
      { email: createEmail() },
      { 'X-Forwarded-For': '192.0.2.1' },
    );

    expect(response.status).toBe(202);
  });

  it('reports an SMTP failure and allows any number of retries', async () => {
    const email = createEmail();
    smtp.isFailing = true;
    for (let attempt = 0; attempt < 6; attempt++) {
      const { body } = await post('/auth/link', { email }).expect(502);
      expect(body.code).toBe('mail_failed');
    }
    smtp.isFailing = false;
    await post('/auth/link', { email }).expect(202);
  });
});

describe('POST /auth/verify', () => {
  it('signs a new address up with no code step and two-factor off', async () => {
    const email = createEmail();
    const { body } = await post('/auth/verify', { token: await requestLinkToken(email) });
    expect(body.user).toMatchObject({ email, mfaEnabled: false, unitsPref: 'auto' });
    await request.get('/me').set(toHeaders(body.sessionToken)).expect(200, body.user);
  });

  it.each([
    ['ana@galerie.test', '  Ana@Galerie.TEST '],
    ['info@xn--mller-kva.test', 'Info@Müller.test'],
  ])('signs in to the account %s when %j is typed', async (email, typedEmail) => {
    const user = await app.factories.createUser({ email });
    const { body } = await post('/auth/verify', { token: await requestLinkToken(typedEmail) });
    expect(body.user.id).toBe(user.id);
  });

  it.each([
    [59, 200],
    [60, 410],
  ])('answers a link that is %i minutes old with %i', async (minutes, expectedStatus) => {
    const token = await requestLinkToken();
    app.setElapsedMinutes(minutes);
    expect((await post('/auth/verify', { token })).status).toBe(expectedStatus);
  });

  it('answers 410 for a truncated token', async () => {
    const token = (await requestLinkToken()).slice(0, 20);
    expect((await post('/auth/verify', { token }).expect(410)).body.code).toBe('link_expired');
  });

  it('gives one session to simultaneous uses of a link', async () => {
    const token = await requestLinkToken();
    const responses = await Promise.all([1, 2, 3, 4].map(() => post('/auth/verify', { token })));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 410, 410, 410]);
  });

  it('signs in once after a mail scanner has sent GET and HEAD to the link', async () => {
    const token = await requestLinkToken();
    await request.get('/sign-in/verify').query({ token }).expect(200);
    await request.head('/sign-in/verify').query({ token }).expect(200);
    await post('/auth/verify', { token }).expect(200);
    expect((await post('/auth/verify', { token })).status).toBe(410);
  });
});

describe('POST /auth/sign-out', () => {
  it('ends the calling session and no other', async () => {
    const user = await app.factories.createUser();
    const { body } = await post('/auth/verify', { token: await requestLinkToken(user.email) });
    await post('/auth/sign-out', undefined, user.headers).expect(204);
    expect((await request.get('/me').set(user.headers)).status).toBe(401);
    expect((await request.get('/me').set(toHeaders(body.sessionToken))).status).toBe(200);
  });
});
