import { randomUUID } from 'node:crypto';
import { TEST_NOW } from '../support/factories.js';
import { createTestApp } from '../support/test-app.js';
import { startSmsGateway, startSmtpServer } from './delivery-servers.js';

type Headers = Record<string, string>;

export const createEmail = () => `${randomUUID()}@vernimap.test`;

let phoneNumberCount = 0;
export const createPhoneNumber = () => `+35840${1_000_000 + phoneNumberCount++}`;

export const toHeaders = (sessionToken: string) => ({ Authorization: `Bearer ${sessionToken}` });

/** A test app with its own SMTP server and SMS gateway, and the steps of its account flows. */
export async function createAccountsApp(options: Parameters<typeof createTestApp>[0] = {}) {
  const [smtp, sms] = await Promise.all([startSmtpServer(), startSmsGateway()]);
  const app = await createTestApp({
    rateLimits: { smsPerIp: { points: 1000, duration: 3600 }, ...options.rateLimits },
    config: { smtpUrl: smtp.url, smsGatewayUrl: sms.url, ...options.config },
  });

  const post = (path: string, body?: object, headers: Headers = {}) =>
    app.request.post(path).set(headers).send(body);

  const getLastCode = () => sms.messages[0]?.text.match(/\d{6}/)?.[0] ?? '';

  async function requestLinkToken(email = createEmail()): Promise<string> {
    await post('/auth/link', { email }).expect(202);
    return smtp.messages[0]?.text.match(/token=([\w-]+)/)?.[1] ?? '';
  }

  /** Calls an endpoint that starts a challenge, and returns the submission that completes it. */
  async function startChallenge(path: string, body?: object, headers?: Headers) {
    const response = await post(path, body, headers).expect(200);
    return { challengeToken: String(response.body.challengeToken), code: getLastCode() };
  }

  const enroll = (headers: Headers, phoneNumber = createPhoneNumber()) =>
    startChallenge('/auth/mfa/enroll', { phoneNumber }, headers);

  async function createMfaUser() {
    const user = await app.factories.createUser();
    const phoneNumber = createPhoneNumber();
    const submission = await enroll(user.headers, phoneNumber);
    await post('/auth/mfa/confirm', submission, user.headers).expect(200);
    return { ...user, phoneNumber };
  }

  async function startSignInChallenge(email: string) {
    return startChallenge('/auth/verify', { token: await requestLinkToken(email) });
  }

  async function reauthenticate(headers: Headers): Promise<void> {
    const submission = await startChallenge('/auth/mfa/challenge', undefined, headers);
    await post('/auth/mfa/reauthenticate', submission, headers).expect(204);
  }

  return {
    ...app,
    smtp,
    sms,
    post,
    getLastCode,
    requestLinkToken,
    startChallenge,
    enroll,
    createMfaUser,
    startSignInChallenge,
    reauthenticate,
    setElapsedMinutes: (minutes: number) =>
      app.setNow(new Date(TEST_NOW.getTime() + minutes * 60_000)),
    /** Restores the clock and both delivery services. */
    reset() {
      app.setNow(TEST_NOW);
      smtp.isFailing = sms.isFailing = false;
    },
  };
}

export function withWrongCode(submission: { challengeToken: string; code: string }) {
  return { ...submission, code: submission.code === '000000' ? '000001' : '000000' };
}
