import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { QueuedWrite } from '@/libs/write-queue/write-queue';

import { createProblem, failToConnect, type ApiHandlers } from '../support/fake-api';
import { buildExhibition } from '../support/fixtures';
import { advanceTime, pressButton } from '../support/interactions';
import { renderApp } from '../support/render-app';
import { buildUser, createSignedInStorages } from '../support/session';

const echoUnits: ApiHandlers[string] = ({ body }) => ({ ...buildUser(), ...(body as object) });

const QUEUED_WRITE: QueuedWrite = {
  kind: 'review-delete',
  userId: buildUser().id,
  exhibition: { ...buildExhibition({ id: 'exhibition-1' }), city: 'Helsinki', isListed: true },
};

function renderAsMember(url: string, api: ApiHandlers = {}, user = buildUser()) {
  return renderApp(url, {
    adapters: createSignedInStorages(user),
    api: { 'GET /me': user, ...api },
  });
}

const chooseImperial = async () =>
  fireEvent.press(await screen.findByRole('radio', { name: 'Imperial' }));

describe('units', () => {
  it("keeps a guest's choice on the device", async () => {
    const app = await renderApp('/settings');

    await chooseImperial();

    expect(await screen.findByText('Distances look like 394 ft and 1.5 mi.')).toBeOnTheScreen();
    expect(app.api.requests.filter(({ url }) => url.pathname === '/me')).toEqual([]);
  });

  it("saves a member's choice to the account", async () => {
    const app = await renderAsMember('/settings', { 'PATCH /me': echoUnits });

    await chooseImperial();

    await waitFor(() => expect(app.stores.session.getState().user?.unitsPref).toBe('imperial'));
  });

  it('takes a choice that was made on another device', async () => {
    await renderAsMember('/settings', { 'GET /me': buildUser({ unitsPref: 'metric' }) });

    expect(await screen.findByRole('radio', { name: 'Metric', checked: true })).toBeOnTheScreen();
  });

  it('sends a choice that was made offline once the server is back', async () => {
    const app = await renderAsMember('/settings', {
      'PATCH /me': failToConnect,
    });
    await chooseImperial();
    await waitFor(() => expect(app.stores.connectivity.getState().isOffline).toBe(true));

    app.api.handlers['PATCH /me'] = echoUnits;
    await advanceTime(10_000);

    await waitFor(() => expect(app.stores.session.getState().user?.unitsPref).toBe('imperial'));
  });
});

it('overrides the system appearance', async () => {
  const { adapters } = await renderApp('/settings');

  await fireEvent.press(await screen.findByRole('radio', { name: 'Dark' }));

  expect(adapters.system.setColorScheme).toHaveBeenLastCalledWith('dark');
});

describe('the session', () => {
  it('ends on a 401', async () => {
    const app = await renderAsMember('/settings', {
      'GET /me': createProblem(401, 'unauthenticated'),
    });

    expect(await screen.findByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
    expect(app.adapters.secureStorage.getItem('session-token')).toBeNull();
  });

  it('ends on the server at sign-out', async () => {
    const app = await renderAsMember('/settings');

    await pressButton(/Sign out/);

    const findSignOut = () => app.api.requests.find(({ route }) => route === 'POST /auth/sign-out');
    await waitFor(() =>
      expect(findSignOut()?.headers.get('Authorization')).toBe('Bearer token-user-1'),
    );
  });

  it('forgets recent searches at sign-out', async () => {
    const app = await renderAsMember('/settings');
    const city = { geoId: 1, name: 'Basel', region: null, country: 'Switzerland' };
    app.stores.recentSearches.getState().addCity(city);

    await pressButton(/Sign out/);

    expect(app.stores.recentSearches.getState().cities).toEqual([]);
  });

  it.each([
    ['Cancel', 1],
    ['Discard and sign out', 0],
  ])('warns of queued writes at sign-out, and after %s keeps %i', async (choice, expectedCount) => {
    const app = await renderAsMember('/settings', {
      'DELETE /exhibitions/exhibition-1/review': createProblem(503, 'database_unavailable'),
    });
    await act(() => app.stores.writeQueue.getState().enqueue(QUEUED_WRITE));

    await pressButton(/Sign out/);
    await pressButton(choice);

    await waitFor(() => expect(screen.queryByText(/still waiting to send/)).toBeNull());
    expect(app.stores.writeQueue.getState().writes).toHaveLength(expectedCount);
  });
});

describe('account deletion', () => {
  it('asks for a code when the server requires one, and then deletes', async () => {
    const app = await renderAsMember('/account/delete', {
      'DELETE /me': createProblem(403, 'code_required'),
      'POST /auth/mfa/challenge': { challengeToken: 'challenge' },
      'POST /auth/mfa/reauthenticate': {},
    });
    await pressButton('Delete account');
    await pressButton('Delete for good');
    const codeField = await screen.findByLabelText('6-digit code');

    app.api.handlers['DELETE /me'] = {};
    await fireEvent.changeText(codeField, '123456');

    await waitFor(() => expect(app.getPathname()).toBe('/settings'));
    expect(app.stores.session.getState().user).toBeNull();
  });

  it('keeps the session when the deletion fails', async () => {
    const app = await renderAsMember('/account/delete', {
      'DELETE /me': createProblem(500, 'internal_error'),
    });

    await pressButton('Delete account');
    await pressButton('Delete for good');

    expect(await screen.findByText(/Something went wrong/)).toBeOnTheScreen();
    expect(app.stores.session.getState().user).not.toBeNull();
  });
});

describe('two-factor', () => {
  it('turns off after a confirmation', async () => {
    const api = { 'POST /auth/mfa/disable': buildUser({ mfaEnabled: false }) };
    await renderAsMember('/account/security', api, buildUser({ mfaEnabled: true }));

    await pressButton('Turn off two-factor');
    await pressButton('Turn off');

    expect(await screen.findByText('Two-factor is off')).toBeOnTheScreen();
  });

  it('changes the number after a code from the old phone, by asking for one from the new', async () => {
    const app = await renderAsMember('/account/phone', {
      'POST /auth/mfa/enroll': createProblem(403, 'code_required'),
      'POST /auth/mfa/challenge': { challengeToken: 'old-phone' },
      'POST /auth/mfa/reauthenticate': {},
    });
    await fireEvent.changeText(await screen.findByLabelText('Mobile number'), '040 1234567');
    await pressButton('Send code');
    await screen.findByText('Confirm it’s you');

    app.api.handlers['POST /auth/mfa/enroll'] = { challengeToken: 'new-phone' };
    await fireEvent.changeText(screen.getByLabelText('6-digit code'), '123456');

    expect(await screen.findByText('We texted a 6-digit code to 040 1234567.')).toBeOnTheScreen();
  });
});

describe('galleries', () => {
  const supportApi = { 'GET /support': { supportEmail: 'help@vernimap.test' } };

  it('opens a mail to the operator for a member who is no editor', async () => {
    const app = await renderAsMember('/settings', supportApi);

    await pressButton(/List your gallery/);

    await waitFor(() =>
      expect(app.adapters.system.openUrl).toHaveBeenCalledWith(
        'mailto:help@vernimap.test?subject=List%20my%20gallery%20on%20Vernimap',
      ),
    );
  });

  it('shows the address on a phone without a mail app', async () => {
    const app = await renderAsMember('/settings', supportApi);
    jest.mocked(app.adapters.system.openUrl).mockRejectedValue(new Error('No app handles mailto:'));

    await pressButton(/List your gallery/);

    expect(await screen.findByText('Write to us at help@vernimap.test.')).toBeOnTheScreen();
  });

  it('leads an editor to their venues instead', async () => {
    await renderAsMember('/settings', {}, buildUser({ editorVenueIds: ['venue-1'] }));

    expect(await screen.findByRole('button', { name: /Your venues/ })).toBeOnTheScreen();
    expect(screen.queryByText('List your gallery')).toBeNull();
  });
});
