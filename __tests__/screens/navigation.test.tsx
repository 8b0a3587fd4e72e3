import { fireEvent, screen } from '@testing-library/react-native';

import { createFakeMapAdapter } from '../support/fake-map-adapter';
import { renderApp } from '../support/render-app';

it('shows the not-found screen for an unknown link', async () => {
  await renderApp('/no/such/screen');

  expect(await screen.findByText('Nothing hangs here')).toBeOnTheScreen();
});

it.each([
  ['/exhibitions/%E0%A4%A', 'No longer listed'],
  ['/exhibitions/%', 'No longer listed'],
  ['/guidance', 'Nothing hangs here'],
  ['/guidance?venueId=%E0%A4%A', 'Nothing hangs here'],
  ['/guidance?venueId=a&venueId=b', 'Nothing hangs here'],
])('shows a not-found screen for the malformed link %s', async (url, title) => {
  await renderApp(url);

  expect(await screen.findByText(title)).toBeOnTheScreen();
});

it('recovers from a crash in a screen', async () => {
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});
  const map = createFakeMapAdapter();
  jest.spyOn(map, 'getArchiveUrl').mockRejectedValueOnce(new Error('The disk is full'));
  await renderApp('/', { adapters: { map } });
  await fireEvent(await screen.findByTestId('base-map'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 844 } },
  });

  await fireEvent.press(await screen.findByRole('button', { name: 'Try again' }));

  expect(await screen.findByRole('tab', { name: 'Map' })).toBeOnTheScreen();
  consoleError.mockRestore();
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
