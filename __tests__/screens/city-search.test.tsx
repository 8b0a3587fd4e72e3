import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { router } from 'expo-router';

import { createProblem } from '../support/fake-api';
import { advanceTime } from '../support/interactions';
import { renderApp } from '../support/render-app';
import { buildUser, createSignedInStorages } from '../support/session';

const lisbon = {
  geoId: 2267057,
  name: 'Lisbon',
  matchedName: null,
  region: 'Lisbon',
  country: 'Portugal',
  population: 517_802,
  exhibitionCount: 64,
  locked: false,
};
const FOCUS_ROUTE = `GET /cities/${lisbon.geoId}/focus`;
const camera = { lat: 38.71, lng: -9.14, zoom: 14.5 };

function renderMemberSearch(handlers = {}) {
  return renderApp('/search', {
    adapters: createSignedInStorages(),
    api: {
      'GET /cities': { cities: [lisbon] },
      [FOCUS_ROUTE]: { ...camera, exhibitionCount: 12 },
      ...handlers,
    },
  });
}

const typeQuery = async (text: string) =>
  fireEvent.changeText(await screen.findByPlaceholderText('Search a city'), text);

async function pickLisbon() {
  await typeQuery('Lis');
  await fireEvent.press(await screen.findByRole('button', { name: /^Lisbon/ }));
}

it('does not search for 1 character', async () => {
  const app = await renderMemberSearch();

  await typeQuery('L ');
  await advanceTime(1000);

  expect(app.getBodies('GET /cities')).toEqual([]);
});

it("searches for 2 characters without sending a member's position", async () => {
  const app = await renderMemberSearch();

  await typeQuery('Li');

  expect(await screen.findByText('Portugal · 64 shows on now')).toBeOnTheScreen();
  const searches = app.api.requests.filter(({ route }) => route === 'GET /cities');
  expect(searches.map(({ url }) => url.search)).toEqual(['?q=Li']);
});

it("lists a guest's nearby cities by distance, before the locked ones", async () => {
  const cities = [
    { ...lisbon, geoId: 1, name: 'Linnanpelto', lat: 60.41, lng: 25.33 },
    { ...lisbon, geoId: 2, name: 'Lintuvaara', lat: 60.24, lng: 24.81 },
    { ...lisbon, locked: true },
  ];
  await renderApp('/search', { api: { 'GET /cities': { cities } } });

  await typeQuery('Li');

  const rows = await screen.findAllByRole('button', { name: /^Li/ });
  expect(rows).toHaveLength(3);
  expect(rows[0]).toHaveAccessibleName(/^Lintuvaara.*km$/);
  expect(rows[2]).toHaveAccessibleName(/^Lisbon.*Locked/);
});

it('notes on the map that nothing is on in the picked city', async () => {
  const app = await renderMemberSearch({ [FOCUS_ROUTE]: { ...camera, exhibitionCount: 0 } });

  await pickLisbon();

  await waitFor(() => expect(app.getPathname()).toBe('/'));
  expect(app.stores.map.getState().focusNotice).toBe('Nothing is on in Lisbon right now.');
});

it('lists a picked city under Recent', async () => {
  const app = await renderMemberSearch();
  await pickLisbon();
  await waitFor(() => expect(app.getPathname()).toBe('/'));

  await act(() => router.push('/search'));

  expect(await screen.findByRole('button', { name: 'Lisbon, Portugal' })).toBeOnTheScreen();
});

it('retries a city that failed to open', async () => {
  const app = await renderMemberSearch({ [FOCUS_ROUTE]: createProblem(500, 'internal_error') });
  await pickLisbon();
  const retryButton = await screen.findByRole('button', { name: 'Retry' });

  app.api.handlers[FOCUS_ROUTE] = { ...camera, exhibitionCount: 12 };
  await fireEvent.press(retryButton);

  await waitFor(() => expect(app.getPathname()).toBe('/'));
});

it('flies to a locked city after a sign-in from a warm start', async () => {
  const app = await renderApp('/search', {
    api: {
      'GET /cities': { cities: [{ ...lisbon, locked: true }] },
      'POST /auth/verify': { sessionToken: 'token', user: buildUser() },
      [FOCUS_ROUTE]: { ...camera, exhibitionCount: 12 },
    },
  });
  await pickLisbon();
  await screen.findByText('Sign in by e-mail');

  await act(() => router.push('/sign-in/verify?token=abc'));

  await waitFor(() => expect(app.getPathname()).toBe('/'));
  expect(app.api.requests.filter(({ route }) => route === FOCUS_ROUTE)).toHaveLength(1);
});

it('offers Sign in and the system settings to a guest who has denied location', async () => {
  const app = await renderApp('/search', { permission: { status: 'denied', canAskAgain: false } });

  await fireEvent.press(await screen.findByRole('button', { name: 'Open settings' }));

  expect(app.adapters.system.openSettings).toHaveBeenCalled();
  expect(screen.getByRole('button', { name: 'Sign in' })).toBeOnTheScreen();
});

it('says so when no city matches', async () => {
  await renderMemberSearch({ 'GET /cities': { cities: [] } });

  await typeQuery('Xyzzy');

  expect(await screen.findByText(/^Nothing matches “Xyzzy”/)).toBeOnTheScreen();
});
