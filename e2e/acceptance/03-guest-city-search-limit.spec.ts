import { POSITION_PRESETS } from '../../dev/preview/device-state';
import { openCitySearch, searchCity } from '../support/account';
import { expect, test } from '../support/test';

test('Guest city search limit', async ({ page, phone }) => {
  await phone.openApp('/', { position: POSITION_PRESETS.Cologne });
  await openCitySearch(page);

  await searchCity(page, 'Lisbon');
  const lisbon = page.getByRole('button', { name: /^Lisbon, Portugal/ });
  await expect(lisbon).toHaveAccessibleName(/Locked/);
  await lisbon.click();

  await expect(page.getByRole('heading', { name: 'Sign in by e-mail' })).toBeVisible();
});
