import { fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../support/render-app';

it('shows the not-found screen for an unknown link', async () => {
  await renderApp('/no/such/screen');

  expect(await screen.findByText('Nothing hangs here')).toBeOnTheScreen();
});

it('leads from the not-found screen to the map', async () => {
  const app = await renderApp('/no/such/screen');

  await fireEvent.press(await screen.findByRole('button', { name: 'Go to the map' }));

  expect(app.getPathname()).toBe('/');
});

it('switches tabs from the tab bar', async () => {
  const app = await renderApp('/');

  await fireEvent.press(await screen.findByRole('tab', { name: 'Settings' }));

  expect(app.getPathname()).toBe('/settings');
});
