import { beforeEach, describe, expect, it } from 'vitest';
import { registerAccountCommands } from '../../src/cli/account-commands.js';
import { createCommandRunner } from '../support/commands.js';
import { parseMobileNumber } from '../../src/mfa/phone-number.js';
import { createSession } from '../../src/sessions/sessions.repository.js';
import { createAccountsApp, createPhoneNumber, toHeaders, withWrongCode } from './accounts-app.js';
import { startSmsGateway } from './delivery-servers.js';

const app = await createAccountsApp();
const { post, request, sms, factories, startChallenge, createMfaUser } = app;
beforeEach(app.reset);

const enroll = (headers: Record<string, string>, phoneNumber = createPhoneNumber()) =>
  startChallenge('/auth/mfa/enroll', { phoneNumber }, headers);

describe('parseMobileNumber', () => {
  it.each([
    ['+358 40 123 4567', undefined, '+358401234567'],
    ['00358-40-1234567', 'US', '+358401234567'],
    ['040 1234567', 'FI', '+358401234567'],
    ['+44 (0)7911 123456', 'DE', '+447911123456'],
    ['(212) 555-0123', 'US', '+12125550123'],
    ['\u202A+49 151 23456789\u202C', '419', '+4915123456789'],
  ])('reads %j in region %s', (text, regionCode, expectedNumber) => {
    expect(parseMobileNumber(text, regionCode)).toBe(expectedNumber);
  });

  it.each(['', 'call me', '040 1234567', '+358 40', '+49 221 1234567'])('rejects %j', (text) => {
    expect(() => parseMobileNumber(text)).toThrow('phoneNumber is not a mobile number');
  });
});

describe('enrolment', () => {
  it('turns two-factor on only with the right code', async () => {
    const { headers } = await factories.createUser();
    const submission = await enroll(headers);
    await post('/auth/mfa/confirm', withWrongCode(submission), headers).expect(403);
    expect((await request.get('/me').set(headers)).body.mfaEnabled).toBe(false);
    expect((await post('/auth/mfa/confirm', submission, headers)).body.mfaEnabled).toBe(true);
  });

  it("ends the user's other sessions", async () => {
    const user = await factories.createUser();
    const otherToken = await createSession(app.database, user.id, app.getNow());
    await post('/auth/mfa/confirm', await enroll(user.headers), user.headers).expect(200);
    expect((await request.get('/me').set(toHeaders(otherToken))).status).toBe(401);
    expect((await request.get('/me').set(user.headers)).status).toBe(200);
  });

  it("refuses another user's challenge", async () => {
    const [first, second] = [await factories.createUser(), await factories.createUser()];
    const response = await post('/auth/mfa/confirm', await enroll(first.headers), second.headers);
    expect(response.status).toBe(410);
  });

  it('does not accept an enrolment code at sign-in', async () => {
    const { headers } = await factories.createUser();
    expect((await post('/auth/mfa/verify', await enroll(headers))).status).toBe(410);
  });

  it('sends the credentials in the gateway URL as Basic authentication', async () => {
    const gateway = await startSmsGateway();
    const smsGatewayUrl = gateway.url.replace('//', '//vernimap:p%40ss@');
    const otherApp = await createAccountsApp({ config: { smsGatewayUrl } });
    const { headers } = await otherApp.factories.createUser();
    await otherApp.post('/auth/mfa/enroll', { phoneNumber: createPhoneNumber() }, headers);
    expect(gateway.messages[0]?.authorization).toBe(`Basic ${btoa('vernimap:p@ss')}`);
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
    expect(body.detail).toContain('smsPerNumber');
  });

  it('limits a user to 5 codes an hour', async () => {
    const { headers } = await factories.createUser();
    for (let count = 0; count < 5; count++) await enroll(headers);
    const { body } = await post('/auth/mfa/enroll', { phoneNumber: createPhoneNumber() }, headers);
    expect(body.detail).toContain('smsPerUser');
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

describe('changes while two-factor is on', () => {
  it.each([
    ['post', '/auth/mfa/disable'],
    ['post', '/auth/mfa/enroll'],
    ['delete', '/me'],
  ] as const)('refuses %s %s without a fresh code', async (method, path) => {
    const { headers } = await createMfaUser();
    const response = await request[method](path)
      .set(headers)
      .send({ phoneNumber: createPhoneNumber() });
    expect([response.status, response.body.code]).toEqual([403, 'code_required']);
  });

  it('turns two-factor off after a fresh code', async () => {
    const { headers } = await createMfaUser();
    await app.reauthenticate(headers);
    expect((await post('/auth/mfa/disable', undefined, headers)).body.mfaEnabled).toBe(false);
  });

  it('treats a code as fresh for 5 minutes', async () => {
    const { headers } = await createMfaUser();
    await app.reauthenticate(headers);
    app.setElapsedMinutes(5);
    expect((await post('/auth/mfa/disable', undefined, headers)).status).toBe(403);
  });

  it('moves codes to a new number and voids those sent to the old one', async () => {
    const { headers, email } = await createMfaUser();
    const staleSubmission = await app.startSignInChallenge(email);
    const newNumber = createPhoneNumber();
    await app.reauthenticate(headers);
    await post('/auth/mfa/confirm', await enroll(headers, newNumber), headers).expect(200);
    await post('/auth/mfa/verify', staleSubmission).expect(410);
    await app.startSignInChallenge(email);
    expect(sms.messages[0]?.to).toBe(newNumber);
  });
});

describe('reset-mfa', () => {
  const runCommand = createCommandRunner(registerAccountCommands, app.config.databaseUrl);

  it('ends all sessions and lets the user sign in without a code', async () => {
    const user = await createMfaUser();
    await runCommand('reset-mfa', user.email);
    await request.get('/me').set(user.headers).expect(401);
    const { body } = await post('/auth/verify', { token: await app.requestLinkToken(user.email) });
    expect(body.user.mfaEnabled).toBe(false);
  });
});
