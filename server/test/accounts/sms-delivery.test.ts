import { describe, expect, it } from 'vitest';
import { createAccountsApp, createPhoneNumber } from './accounts-app.js';
import { startSmsGateway } from './delivery-servers.js';

const app = await createAccountsApp();
const { post, factories, enroll } = app;

async function enrollThrough(smsGatewayUrl: string) {
  const otherApp = await createAccountsApp({ config: { smsGatewayUrl } });
  const { headers } = await otherApp.factories.createUser();
  return otherApp.post('/auth/mfa/enroll', { phoneNumber: createPhoneNumber() }, headers);
}

describe('SMS gateway', () => {
  it('sends the credentials in the gateway URL as Basic authentication', async () => {
    const gateway = await startSmsGateway();
    await enrollThrough(gateway.url.replace('//', '//vernimap:p%40ss@'));
    expect(gateway.messages[0]?.authorization).toBe(`Basic ${btoa('vernimap:p@ss')}`);
  });

  it('treats a redirect as a failure and does not follow it', async () => {
    const gateway = await startSmsGateway();
    const { body } = await enrollThrough(`${gateway.url}moved`);
    expect(body.code).toBe('sms_failed');
    expect(gateway.messages).toEqual([]);
  });
});

describe('SMS limits', () => {
  it('limits a number to 5 codes an hour across users and server processes', async () => {
    const secondApp = await createAccountsApp({ config: { databaseUrl: app.config.databaseUrl } });
    const phoneNumber = createPhoneNumber();
    for (let count = 0; count < 5; count++) {
      await enroll((await factories.createUser()).headers, phoneNumber);
    }
    const { headers } = await factories.createUser();
    const { body } = await secondApp.post('/auth/mfa/enroll', { phoneNumber }, headers).expect(429);
    expect(body.detail).toBe('smsPerNumber count 6 exceeds the limit of 5 in 3600 seconds');
  });

  it('limits a user to 5 codes an hour', async () => {
    const { headers } = await factories.createUser();
    for (let count = 0; count < 5; count++) await enroll(headers);
    const { body } = await post('/auth/mfa/enroll', { phoneNumber: createPhoneNumber() }, headers);
    expect(body.detail).toBe('smsPerUser count 6 exceeds the limit of 5 in 3600 seconds');
  });

  it('counts the codes of each IP address separately', async () => {
    const proxiedApp = await createAccountsApp({
      config: { trustedProxyCount: 1 },
      rateLimits: { smsPerIp: { points: 1, duration: 3600 } },
    });
    const { headers } = await proxiedApp.createMfaUser();

    const response = await proxiedApp.post('/auth/mfa/challenge', undefined, {
      ...headers,
      'X-Forwarded-For': '192.0.2.1',
    });

    expect(response.status).toBe(200);
  });

  it('does not count a refused request against the daily total', async () => {
    const limitedApp = await createAccountsApp({
      config: { smsDailyLimit: 2 },
      rateLimits: { smsPerUser: { points: 1, duration: 3600 } },
    });
    const { headers } = await limitedApp.createMfaUser();
    await limitedApp.post('/auth/mfa/challenge', undefined, headers).expect(429);

    await limitedApp.enroll((await limitedApp.factories.createUser()).headers);

    expect(limitedApp.sms.messages).toHaveLength(2);
  });

  it.each([
    ['smsPerDay', { config: { smsDailyLimit: 1 } }],
    ['smsPerIp', { rateLimits: { smsPerIp: { points: 1, duration: 3600 } } }],
  ])('sends nothing past %s', async (limitName, options) => {
    const limitedApp = await createAccountsApp(options);
    const { headers } = await limitedApp.createMfaUser();
    const { body } = await limitedApp.post('/auth/mfa/challenge', undefined, headers).expect(429);
    expect(body.detail).toContain(limitName);
    expect(limitedApp.sms.messages).toHaveLength(1);
  });
});
