import { beforeEach, describe, expect, it } from 'vitest';
import { registerAccountCommands } from '../../src/cli/account-commands.js';
import { createSession } from '../../src/sessions/sessions.repository.js';
import { createCommandRunner } from '../support/commands.js';
import { createAccountsApp, createPhoneNumber, toHeaders, withWrongCode } from './accounts-app.js';

const app = await createAccountsApp();
const { post, request, sms, factories, enroll, createMfaUser } = app;
beforeEach(app.reset);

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

  it("keeps other users' sessions", async () => {
    const otherUser = await factories.createUser();
    await createMfaUser();
    expect((await request.get('/me').set(otherUser.headers)).status).toBe(200);
  });

  it("keeps other users' two-factor on", async () => {
    const { headers } = await createMfaUser();

    await createMfaUser();

    expect((await request.get('/me').set(headers)).body.mfaEnabled).toBe(true);
  });

  it("keeps other users' challenges", async () => {
    const { headers } = await factories.createUser();
    const submission = await enroll(headers);

    await createMfaUser();

    expect((await post('/auth/mfa/confirm', submission, headers)).status).toBe(200);
  });

  it("keeps other users' fresh codes", async () => {
    const { headers } = await createMfaUser();
    await app.reauthenticate(headers);

    await createMfaUser();

    expect((await post('/auth/mfa/disable', undefined, headers)).status).toBe(200);
  });

  it('texts no fresh code while two-factor is off', async () => {
    const { headers } = await factories.createUser();

    expect((await post('/auth/mfa/challenge', undefined, headers)).body.code).toBe(
      'mfa_not_enabled',
    );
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

  it('treats a code as still fresh after 4 minutes', async () => {
    const { headers } = await createMfaUser();
    await app.reauthenticate(headers);

    app.setElapsedMinutes(4);

    expect((await post('/auth/mfa/disable', undefined, headers)).status).toBe(200);
  });

  it('accepts a second fresh code after the first has expired', async () => {
    const { headers } = await createMfaUser();
    await app.reauthenticate(headers);
    app.setElapsedMinutes(5);

    await app.reauthenticate(headers);

    expect((await post('/auth/mfa/disable', undefined, headers)).status).toBe(200);
  });

  it('treats a code as fresh only for the session that entered it', async () => {
    const user = await createMfaUser();
    const otherHeaders = toHeaders(await createSession(app.database, user.id, app.getNow()));
    await app.reauthenticate(user.headers);
    expect((await post('/auth/mfa/disable', undefined, otherHeaders)).status).toBe(403);
  });

  it("does not accept another user's code as fresh", async () => {
    const [first, second] = [await createMfaUser(), await createMfaUser()];
    const submission = await app.startChallenge('/auth/mfa/challenge', undefined, first.headers);
    expect((await post('/auth/mfa/reauthenticate', submission, second.headers)).status).toBe(410);
  });

  it('needs a fresh code again after the number has changed', async () => {
    const { headers } = await createMfaUser();
    await app.reauthenticate(headers);
    await post('/auth/mfa/confirm', await enroll(headers), headers).expect(200);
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
