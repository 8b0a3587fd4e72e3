import type { Page } from '@playwright/test';

import type { Schemas } from '../../libs/api/types';
import { findVenue } from '../support/database';
import { moveMap, tapPin, waitForMap } from '../support/map';
import { expect, test } from '../support/test';

async function waitForVenues(page: Page) {
  await expect(page.getByRole('button', { name: /venues? in view/ })).toBeVisible();
  await waitForMap(page);
}

async function openVenue(page: Page, name: string, pinName = name) {
  await moveMap(page, { ...(await findVenue(name)), zoom: 16.5 });
  await tapPin(page, { name: pinName });
  await expect(page.getByRole('button', { name: 'Take me there' })).toBeVisible();
  await waitForMap(page);
}

async function closeSheet(page: Page) {
  await page.getByRole('button', { name: 'Close', exact: true }).click();
  await expect(page.getByRole('button', { name: 'Close', exact: true })).toBeHidden();
}

test('map and sheets', async ({ page, phone, captureScreen }) => {
  await phone.openApp('/');
  await waitForVenues(page);
  await captureScreen('map');

  await page.getByRole('button', { name: /venues in view/ }).click();
  await captureScreen('map-venue-list');
  await closeSheet(page);

  await openVenue(page, 'Galleria Kajo');
  await captureScreen('map-venue-sheet');
  await closeSheet(page);

  await openVenue(page, 'Toinen Kerros');
  await captureScreen('map-shared-address');
  await closeSheet(page);

  await openVenue(page, 'Lahdenranta Art Museum');
  await captureScreen('map-venue-sheet-two-shows');
  await page.getByRole('button', { name: 'Take me there' }).click();
  await captureScreen('map-choose-show');
  await page.getByRole('button', { name: 'Cancel' }).click();
  await closeSheet(page);

  await openVenue(page, 'Northlight Hall', 'Northlight Art Fair');
  await captureScreen('map-fair-sheet');
  await page.getByLabel('Find an exhibitor').fill('gal');
  await captureScreen('map-fair-sheet-filtered');
});

test('empty area, error and offline', async ({ page, phone, captureScreen }) => {
  await phone.openApp('/');
  await waitForVenues(page);

  await moveMap(page, { lat: 52.52, lng: 13.4, zoom: 13 });
  await expect(page.getByText('Nothing on here right now')).toBeVisible();
  await captureScreen('map-empty');

  await phone.openApp('/', { isConnected: false });
  await waitForVenues(page);
  await captureScreen('map-offline');
  await page.getByRole('radio', { name: 'Fair participants' }).click();
  await waitForMap(page);
  await captureScreen('map-offline-filter');
  await page.getByRole('radio', { name: 'All' }).click();
  await openVenue(page, 'Galleria Kajo');
  await captureScreen('map-offline-venue-sheet');
  await closeSheet(page);

  await moveMap(page, { lat: 48.85, lng: 2.35, zoom: 6 });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await waitForMap(page);
  await captureScreen('map-error');
});

test('loading, and a sheet that loads on demand', async ({ page, phone, captureScreen }) => {
  const areaResponse = Promise.withResolvers<void>();
  await page.route('**/venues?*', async (route) => {
    const response = await route.fetch();
    const { venues, clusters } = (await response.json()) as Schemas['Viewport'];
    await areaResponse.promise;
    // As the server answers for a crowded area.
    const json = { clusters, venues: venues.map((venue) => ({ ...venue, details: undefined })) };
    await route.fulfill({ response, json });
  });
  await phone.openApp('/');
  await expect(page.getByRole('button', { name: 'Loading' })).toBeVisible();
  await waitForMap(page);
  await captureScreen('map-loading');
  areaResponse.resolve();

  await page.route('**/venues/*', () => {});
  await moveMap(page, { ...(await findVenue('Galleria Kajo')), zoom: 16.5 });
  await tapPin(page, { name: 'Galleria Kajo' });
  await captureScreen('map-venue-sheet-loading');
  await phone.update({ isConnected: false });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen('map-venue-sheet-error');
});

test('location states', async ({ page, phone, captureScreen }) => {
  await phone.openApp('/', { permission: 'undetermined', promptAnswer: 'denied' });
  await waitForVenues(page);
  await captureScreen('map-location-not-asked');

  await page.getByRole('button', { name: 'Allow location' }).click();
  await expect(page.getByText('Location is off')).toBeVisible();
  await captureScreen('map-location-denied');

  await page.getByRole('button', { name: 'Dismiss' }).click();
  await openVenue(page, 'Galleria Kajo');
  await captureScreen('map-venue-sheet-no-location');

  await phone.openApp('/', { permission: 'granted', isPrecise: false, accuracyM: 3000 });
  await waitForVenues(page);
  await captureScreen('map-location-approximate');
});
