import { beforeEach, describe, expect, it } from 'vitest';
import { hashCode } from '../../src/mfa/codes.js';
import { createAccountsApp, withWrongCode } from './accounts-app.js';

const app = await createAccountsApp();
const { post, sms, createMfaUser } = app;
beforeEach(app.reset);

const startNewChallenge = async () => app.startSignInChallenge((await createMfaUser()).email);
const submitCode = (submission: object) => post('/auth/mfa/verify', submission);

describe('sign-in with two-factor on', () => {
  it('answers the link with a challenge and no session', async () => {
    const { email, phoneNumber } = await createMfaUser();
    const { body } = await post('/auth/verify', { token: await app.requestLinkToken(email) });
    expect(body).toEqual({ challengeToken: expect.any(String) });
    expect(sms.messages[0]?.to).toBe(phoneNumber);
  });

  it('gives one session to simultaneous submissions of the right code', async () => {
    const submission = await startNewChallenge();
    const responses = await Promise.all([1, 2, 3].map(() => submitCode(submission)));
    expect(responses.map(({ status }) => status).sort()).toEqual([200, 410, 410]);
  });

  it('accepts a code that was pasted with spaces', async () => {
    const { challengeToken, code } = await startNewChallenge();
    const response = await submitCode({
      challengeToken,
      code: ` ${code.slice(0, 3)} ${code.slice(3)}`,
    });
    expect(response.body.user.mfaEnabled).toBe(true);
  });

  it('allows 5 attempts at a code, also when they are simultaneous', async () => {
    const submission = await startNewChallenge();
    const responses = await Promise.all(
      Array.from({ length: 8 }, () => submitCode(withWrongCode(submission))),
    );
    expect(responses.filter(({ body }) => body.code === 'wrong_code')).toHaveLength(5);
    expect((await submitCode(submission)).body.code).toBe('code_expired');
  });

  it.each([
    [9, 200],
    [10, 410],
  ])('answers a code that is %i minutes old with %i', async (minutes, expectedStatus) => {
    const submission = await startNewChallenge();

    app.setElapsedMinutes(minutes);

    expect((await submitCode(submission)).status).toBe(expectedStatus);
  });

  it('keeps other challenges valid when one is completed', async () => {
    const [first, second] = [await startNewChallenge(), await startNewChallenge()];

    await submitCode(first).expect(200);

    expect((await submitCode(second)).status).toBe(200);
  });

  it('keeps other challenges valid when one is out of attempts', async () => {
    const [first, second] = [await startNewChallenge(), await startNewChallenge()];

    for (let attempt = 0; attempt < 5; attempt++) await submitCode(withWrongCode(first));

    expect((await submitCode(second)).status).toBe(200);
  });

  it('resends a working code after the first has expired', async () => {
    const { challengeToken } = await startNewChallenge();
    app.setElapsedMinutes(15);
    await post('/auth/mfa/resend', { challengeToken }).expect(202);
    expect((await submitCode({ challengeToken, code: app.getLastCode() })).status).toBe(200);
  });

  it('resends nothing for a challenge that is an hour old', async () => {
    const { challengeToken } = await startNewChallenge();
    app.setElapsedMinutes(60);
    expect((await post('/auth/mfa/resend', { challengeToken })).body.code).toBe(
      'challenge_expired',
    );
  });

  it('refuses even the right code after 20 failures in a day', async () => {
    const limitedApp = await createAccountsApp({
      rateLimits: {
        smsPerUser: { points: 10, duration: 3600 },
        smsPerNumber: { points: 10, duration: 3600 },
      },
    });
    const { email } = await limitedApp.createMfaUser();
    const { challengeToken } = await limitedApp.startSignInChallenge(email);
    const getSubmission = () => ({ challengeToken, code: limitedApp.getLastCode() });
    for (let failureCount = 1; failureCount <= 20; failureCount++) {
      await limitedApp.post('/auth/mfa/verify', withWrongCode(getSubmission())).expect(403);
      if (failureCount % 5 === 0) await limitedApp.post('/auth/mfa/resend', { challengeToken });
    }
    const { body } = await limitedApp.post('/auth/mfa/verify', getSubmission()).expect(429);
    expect(body.detail).toBe('codeFailures count 21 exceeds the limit of 20 in 86400 seconds');
  });

  it('reports a gateway failure and keeps the link usable for retries', async () => {
    const token = await app.requestLinkToken((await createMfaUser()).email);
    sms.isFailing = true;
    for (let attempt = 0; attempt < 6; attempt++) {
      expect((await post('/auth/verify', { token }).expect(502)).body.code).toBe('sms_failed');
    }
    sms.isFailing = false;
    await submitCode(await app.startChallenge('/auth/verify', { token })).expect(200);
  });

  it('does not make a used link usable again when the gateway fails for another', async () => {
    const usedToken = await app.requestLinkToken();
    await post('/auth/verify', { token: usedToken }).expect(200);
    const token = await app.requestLinkToken((await createMfaUser()).email);
    sms.isFailing = true;
    await post('/auth/verify', { token }).expect(502);
    expect((await post('/auth/verify', { token: usedToken })).status).toBe(410);
  });

  it("keeps other challenges' codes valid after a resend", async () => {
    const [submission, { challengeToken }] = [await startNewChallenge(), await startNewChallenge()];
    await post('/auth/mfa/resend', { challengeToken }).expect(202);
    expect((await submitCode(submission)).status).toBe(200);
  });

  it('keeps the earlier code valid when a resend fails', async () => {
    const submission = await startNewChallenge();
    sms.isFailing = true;
    await post('/auth/mfa/resend', { challengeToken: submission.challengeToken }).expect(502);
    expect((await submitCode(submission)).status).toBe(200);
  });
});

describe('with a limit of 1 failure a day', async () => {
  const limitedApp = await createAccountsApp({
    rateLimits: { codeFailures: { points: 1, duration: 86_400 } },
  });
  const submitLimitedCode = (submission: object) => limitedApp.post('/auth/mfa/verify', submission);

  it('does not count a right code as a failure', async () => {
    const { email } = await limitedApp.createMfaUser();
    await submitLimitedCode(await limitedApp.startSignInChallenge(email)).expect(200);

    const response = await submitLimitedCode(await limitedApp.startSignInChallenge(email));

    expect(response.status).toBe(200);
  });

  it("counts a user's failures across challenges", async () => {
    const { email } = await limitedApp.createMfaUser();
    await submitLimitedCode(withWrongCode(await limitedApp.startSignInChallenge(email))).expect(
      403,
    );

    const response = await submitLimitedCode(await limitedApp.startSignInChallenge(email));

    expect(response.status).toBe(429);
  });
});

describe('privacy', () => {
  it('puts the phone number in no response', async () => {
    const { email, phoneNumber, headers } = await createMfaUser();
    const responses = [
      await submitCode(await app.startSignInChallenge(email)),
      await app.request.get('/me').set(headers),
      await post('/auth/mfa/challenge', undefined, headers),
      await post('/auth/mfa/enroll', { phoneNumber: phoneNumber.repeat(5) }, headers),
    ];
    expect(responses.map(({ text }) => text).join()).not.toContain(phoneNumber.slice(-9));
  });

  it('hashes one code differently for each challenge', () => {
    expect(hashCode('123456', 'first-token')).not.toBe(hashCode('123456', 'second-token'));
  });

  it('logs no address, phone number, token, code or coordinate', async () => {
    const { email, phoneNumber, sessionToken, headers } = await createMfaUser();
    const token = await app.requestLinkToken(email);
    await app.request.get('/sign-in/verify').query({ token });
    const { challengeToken, code } = await app.startChallenge('/auth/verify', { token });
    await submitCode({ challengeToken, code });
    await app.request.get('/cities?q=Lisbon&lat=50.938712&lng=6.960034');
    app.smtp.isFailing = sms.isFailing = true;
    await post('/auth/link', { email }).expect(502);
    await post('/auth/mfa/challenge', undefined, headers).expect(502);

    // A timestamp or a process id can contain any six digits.
    const log = app.logLines.join().replace(/"(time|pid|hostname)":[^,]+/g, '');
    const secrets = [email, phoneNumber, sessionToken, token, challengeToken, code, '50.9387'];
    expect(secrets.filter((secret) => log.includes(secret))).toEqual([]);
  });
});
