import { POSITION_PRESETS } from '../../dev/preview/device-state';
import { findExhibition, findVenue } from '../support/database';
import { bookmarkExhibitions, findWaypointExhibitions, planItinerary } from '../support/itinerary';
import { waitForMap } from '../support/map';
import { offsetNorth } from '../support/phone';
import { expect, test } from '../support/test';

test('guidance', async ({ page, phone, captureScreen }) => {
  const exhibition = await findExhibition('Counterweight');
  const path = `/guidance?venueId=${exhibition.venueId}&exhibitionId=${exhibition.id}`;
  async function captureState(name: string, text: string) {
    await expect(page.getByText(text).first()).toBeVisible();
    await waitForMap(page);
    await captureScreen(name);
  }

  await phone.openApp(path, { position: null });
  await captureState('guidance-no-fix', 'Finding your position');
  await phone.update({ position: { lat: 60.1695, lng: 24.9465 }, heading: 215 });
  await captureState('guidance', 'Still to walk');
  await phone.update({ position: offsetNorth(exhibition, 40), accuracyM: 90 });
  await captureState('guidance-near-door', 'You’re close');
  await phone.openApp(path, {
    position: offsetNorth(exhibition, 400),
    accuracyM: 10,
    heading: null,
    isConnected: false,
  });
  await captureState('guidance-offline', 'No compass reading');
  await phone.openApp(path, {
    position: await findVenue('Konepaja Kunsthalle'),
    heading: 0,
    isConnected: true,
  });
  await captureState('guidance-long-walk', 'Open in maps app');
  await phone.openApp(path, {
    position: offsetNorth(exhibition, 600),
    isPrecise: false,
    accuracyM: 3000,
  });
  await captureState('guidance-approximate', 'only an approximate location');
  await phone.update({ permission: 'denied' });
  await expect(page.getByText('Location is off').last()).toBeVisible();
  await captureScreen('guidance-location-denied');
});

test('guidance, loading and error', async ({ page, phone, captureScreen }) => {
  const { id } = await findVenue('Northlight Hall');
  await page.route('**/venues/*', () => {});
  await page.route('**/venues?*', () => {});
  await phone.openApp(`/guidance?venueId=${id}`);
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await captureScreen('guidance-loading');
  await phone.openApp(`/guidance?venueId=${id}`, { isConnected: false });
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen('guidance-error');
});

test('planning without a result', async ({ page, phone, captureScreen }) => {
  await phone.openApp('/itinerary/active');
  await expect(page.getByText('There’s no walk under way.')).toBeVisible();
  await captureScreen('itinerary-none');

  await bookmarkExhibitions(page, phone, await findWaypointExhibitions(1));
  await phone.openApp('/itinerary', { position: POSITION_PRESETS.Cologne, isConnected: false });
  await page.getByRole('button', { name: /^Plan a walk to/ }).click();
  await expect(page.getByRole('alert')).toHaveCount(2);
  await captureScreen('itinerary-form-offline');

  await phone.update({ isConnected: true });
  await page.getByRole('button', { name: /^Plan a walk to/ }).click();
  await expect(page.getByText('Nothing fits')).toBeVisible();
  await captureScreen('itinerary-nothing-fits');
});

test('bookmarks and an itinerary', async ({ page, phone, captureScreen }) => {
  await phone.openApp('/bookmarks');
  await expect(page.getByText('Nothing saved yet')).toBeVisible();
  await captureScreen('bookmarks-empty');

  await bookmarkExhibitions(page, phone, await findWaypointExhibitions(3));
  await phone.openApp('/bookmarks');
  await expect(page.getByRole('button', { name: 'Remove from saved shows' })).toHaveCount(3);
  await captureScreen('bookmarks');

  await page.getByRole('button', { name: 'Plan a walk' }).click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await expect(page.getByText('Nearby')).toBeVisible();
  await captureScreen('itinerary-form');

  await planItinerary(page, phone);
  await waitForMap(page);
  await captureScreen('itinerary-proposal');

  await page.getByRole('button', { name: 'Start the walk' }).click();
  await expect(page.getByText('Still to walk')).toBeVisible();
  await waitForMap(page);
  await captureScreen('itinerary-guidance');

  await page.getByRole('button', { name: 'Skip this stop' }).click();
  await page.getByRole('button', { name: 'All stops' }).click();
  await waitForMap(page);
  await captureScreen('itinerary-active');

  await page.getByRole('button', { name: 'End the walk' }).click();
  await captureScreen('dialog');
});
