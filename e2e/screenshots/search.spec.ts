import { POSITION_PRESETS } from '../../dev/preview/device-state';
import { openCitySearch, pressButton, searchCity } from '../support/account';
import { signIn } from '../support/sign-in';
import { expect, test } from '../support/test';

test('City Search of a guest', async ({ page, phone, captureScreen }) => {
  await phone.openApp('/search', { position: POSITION_PRESETS.Cologne });
  await expect(page.getByText('Where to next?')).toBeVisible();
  await captureScreen('search-start');
  await searchCity(page, 'Li');
  await expect(page.getByText('Lindlar')).toBeVisible();
  await captureScreen('search-guest');
  await searchCity(page, 'Xqzv');
  await expect(page.getByText('No city found')).toBeVisible();
  await captureScreen('search-no-results');
  await phone.update({ isConnected: false });
  await searchCity(page, 'Bonn');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen('search-offline');

  await page.route('**/cities?*', () => {});
  await phone.openApp('/search', { isConnected: true });
  await searchCity(page, 'Bonn');
  await captureScreen('search-loading');

  await phone.openApp('/search', { permission: 'denied' });
  await expect(page.getByText('Search needs a location or an account')).toBeVisible();
  await captureScreen('search-no-location');
});

test('City Search of a member', async ({ page, phone, captureScreen }) => {
  await signIn(page, phone);
  await phone.openApp('/search');
  await searchCity(page, 'Colog');
  await expect(page.getByText('shows on now')).toBeVisible();
  await captureScreen('search-member');
  await searchCity(page, 'Marfa, Texas');
  await pressButton(page, /^Marfa, Texas/);
  await expect(page.getByText('Nothing is on in Marfa')).toBeVisible();
  await captureScreen('search-nothing-on');
  await openCitySearch(page);
  await expect(page.getByText('Clear recent searches')).toBeVisible();
  await captureScreen('search-recent');
});
