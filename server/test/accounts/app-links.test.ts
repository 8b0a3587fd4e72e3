import { beforeEach, describe, expect, it } from 'vitest';
import { createTestApp } from '../support/test-app.js';
import { createAccountsApp } from './accounts-app.js';

const app = await createAccountsApp();
const { request, requestLinkToken } = app;
const configuredApp = await createTestApp({
  config: { iosAppId: 'TEAM123456.app.vernimap', androidCertificateFingerprints: ['AB:CD'] },
});

beforeEach(app.reset);

describe('GET /sign-in/verify', () => {
  it('offers the app link and a QR code', async () => {
    const token = await requestLinkToken();
    const { text } = await request.get('/sign-in/verify').query({ token }).expect(200);
    expect(text).toContain(`href="vernimap://sign-in/verify?token=${token}"`);
    expect(text).toContain('src="data:image/png;base64,');
  });

  it('forbids caching and referrers', async () => {
    const { headers } = await request.get(`/sign-in/verify?token=${await requestLinkToken()}`);
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'referrer-policy': 'no-referrer',
    });
  });

  it('shows the expired page for a used link', async () => {
    const token = await requestLinkToken();
    await app.post('/auth/verify', { token }).expect(200);
    expect((await request.get('/sign-in/verify').query({ token })).status).toBe(410);
  });

  it('shows the expired page for a link that is an hour old', async () => {
    const token = await requestLinkToken();
    app.setElapsedMinutes(60);
    expect((await request.get('/sign-in/verify').query({ token })).status).toBe(410);
  });

  it('shows the expired page, without the token, for an unknown token', async () => {
    const { text } = await request.get('/sign-in/verify').query({ token: '<b>x' }).expect(410);
    expect(text).toContain('Link expired — send again');
    expect(text).not.toContain('<b>x');
  });
});

describe('association files', () => {
  it('associates the sign-in path with the iOS app', async () => {
    const { body } = await configuredApp.request.get('/.well-known/apple-app-site-association');
    expect(body.applinks.details).toEqual([
      { appIDs: ['TEAM123456.app.vernimap'], components: [{ '/': '/sign-in/verify' }] },
    ]);
  });

  it('associates the host with the Android app', async () => {
    const { body } = await configuredApp.request.get('/.well-known/assetlinks.json');
    expect(body[0].target).toMatchObject({
      package_name: 'app.vernimap',
      sha256_cert_fingerprints: ['AB:CD'],
    });
  });

  it.each(['apple-app-site-association', 'assetlinks.json'])(
    'answers 404 for %s when it is not configured',
    async (fileName) => {
      expect((await request.get(`/.well-known/${fileName}`)).status).toBe(404);
    },
  );
});
