import type { Page } from '@playwright/test';

import { POSITION_PRESETS } from '../../dev/preview/device-state';
import { getDistanceMeters } from '../../libs/geo/coordinates';
import { openCitySearch, pressButton, searchCity, submitEmail } from '../support/account';
import { getMapCamera } from '../support/map';
import { createEmail, signIn } from '../support/sign-in';
import { expect, test } from '../support/test';

/** Five of Lisbon's six sample venues surround this point, which is not the city's centre. */
const LISBON_CLUSTER = POSITION_PRESETS.Lisbon;

async function expectMapOnLisbonCluster(page: Page): Promise<void> {
  const getOffsetMeters = async () => {
    const camera = await getMapCamera(page);
    return camera ? getDistanceMeters(camera, LISBON_CLUSTER) : Infinity;
  };
  await expect.poll(getOffsetMeters).toBeLessThan(250);
}

test('Member city search', async ({ page, phone }) => {
  await signIn(page, phone);
  await openCitySearch(page);

  await searchCity(page, 'Lisbon');
  await pressButton(page, /^Lisbon, Portugal/);

  await expectMapOnLisbonCluster(page);
});

test('a guest who signs in from a locked result lands on that city', async ({ page, phone }) => {
  await phone.openApp('/search', { position: POSITION_PRESETS.Cologne });
  await searchCity(page, 'Lisbon');
  await pressButton(page, /^Lisbon, Portugal/);

  await phone.openApp(await submitEmail(page, createEmail()));

  await expectMapOnLisbonCluster(page);
});
