import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createProblem } from '../support/fake-api';
import { pressButton } from '../support/interactions';
import { renderApp } from '../support/render-app';
import { buildUser, createSignedInStorages } from '../support/session';

const LINK = '/sign-in/verify?token=abc';
const EMAIL = 'ana@vernimap.test';
const session = { sessionToken: 'new-token', user: buildUser({ id: 'user-2', email: EMAIL }) };
const api = { 'POST /auth/link': {}, 'POST /auth/verify': session };

async function submitEmail(email = EMAIL) {
  await fireEvent.changeText(await screen.findByLabelText('E-mail address'), email);
  await pressButton('Send link');
}

async function requestLinkFromSettings() {
  const app = await renderApp('/settings', { api: { ...api } });
  await pressButton('Sign in');
  await submitEmail();
  await screen.findByText('Check your mail');
  return app;
}

describe('requesting a link', () => {
  it('offers to send again after 30 seconds', async () => {
    const app = await requestLinkFromSettings();
    expect(screen.getByRole('button', { name: /Send again in/ })).toBeDisabled();

    await act(() => jest.advanceTimersByTime(30_000));
    await pressButton('Send again');

    await waitFor(() =>
      expect(app.getBodies('POST /auth/link')).toEqual([{ email: EMAIL }, { email: EMAIL }]),
    );
  });

  it('keeps the address for correction', async () => {
    await requestLinkFromSettings();

    await pressButton('Use another address');

    expect(await screen.findByDisplayValue(EMAIL)).toBeOnTheScreen();
  });

  it.each([
    [createProblem(400, 'invalid_request'), /Enter an e-mail address/],
    [createProblem(502, 'mail_failed'), /We couldn’t send the e-mail/],
    [createProblem(429, 'rate_limited', { retryAfterSeconds: 1500 }), /Try again in 25 minutes/],
  ])('explains refusal %# and keeps the address', async (problem, expectedText) => {
    await renderApp('/sign-in', { api: { 'POST /auth/link': problem } });

    await submitEmail();

    expect(await screen.findByText(expectedText)).toBeOnTheScreen();
    expect(screen.getByDisplayValue(EMAIL)).toBeOnTheScreen();
  });
});

describe('opening a link', () => {
  it('verifies once from a warm start, though delivered twice, and returns to the screen', async () => {
    const app = await requestLinkFromSettings();

    await act(() => {
      router.push(LINK);
      router.push(LINK);
    });

    await waitFor(() => expect(app.getPathname()).toBe('/settings'));
    expect(app.getBodies('POST /auth/verify')).toEqual([{ token: 'abc' }]);
    expect(app.stores.session.getState().token).toBe('new-token');
  });

  it('verifies once from a cold start, and returns to the screen', async () => {
    const firstRun = await requestLinkFromSettings();
    await firstRun.unmount();

    const app = await renderApp(LINK, { api, adapters: { storage: firstRun.adapters.storage } });

    await waitFor(() => expect(app.getPathname()).toBe('/settings'));
    expect(app.getBodies('POST /auth/verify')).toEqual([{ token: 'abc' }]);
  });

  it('offers a new link on a 410', async () => {
    await renderApp(LINK, {
      api: { ...api, 'POST /auth/verify': createProblem(410, 'link_expired') },
    });
    await screen.findByText('Link expired — send again');

    await fireEvent.changeText(screen.getByLabelText('E-mail address'), EMAIL);
    await pressButton('Send again');

    expect(await screen.findByText('Check your mail')).toBeOnTheScreen();
  });

  it('retries the same link after the SMS has failed', async () => {
    const app = await renderApp(LINK, {
      api: { 'POST /auth/verify': createProblem(502, 'sms_failed') },
    });
    await screen.findByText(/We couldn’t send the text message/);

    app.api.handlers['POST /auth/verify'] = { challengeToken: 'challenge' };
    await pressButton('Retry');

    expect(await screen.findByText('Enter your code')).toBeOnTheScreen();
  });

  it('asks a member before it consumes the token', async () => {
    const app = await renderApp(LINK, { api, adapters: createSignedInStorages() });
    await screen.findByText('Switch accounts?');
    expect(app.getBodies('POST /auth/verify')).toEqual([]);

    await pressButton('Use this link');

    await waitFor(() => expect(app.stores.session.getState().user?.email).toBe(EMAIL));
    const signOut = app.api.requests.find(({ route }) => route === 'POST /auth/sign-out');
    expect(signOut?.headers.get('Authorization')).toBe('Bearer token-user-1');
  });
});

describe('the code step', () => {
  const challengeApi = { 'POST /auth/verify': { challengeToken: 'challenge' } };

  it.each(['123 456', '١٢٣٤٥٦'])('submits the code %s at once', async (text) => {
    const app = await renderApp(LINK, {
      api: { ...challengeApi, 'POST /auth/mfa/verify': session },
    });

    await fireEvent.changeText(await screen.findByLabelText('6-digit code'), text);

    await waitFor(() => expect(app.getPathname()).toBe('/'));
    expect(app.getBodies('POST /auth/mfa/verify')).toEqual([
      { challengeToken: 'challenge', code: '123456' },
    ]);
  });

  it('clears a wrong code and says why', async () => {
    const refusal = createProblem(403, 'wrong_code');
    await renderApp(LINK, { api: { ...challengeApi, 'POST /auth/mfa/verify': refusal } });

    await fireEvent.changeText(await screen.findByLabelText('6-digit code'), '000000');

    expect(await screen.findByText(/That code isn’t right/)).toBeOnTheScreen();
    expect(screen.getByLabelText('6-digit code')).toHaveDisplayValue('');
  });
});
