import type { Page } from '@playwright/test';

import { findExhibition } from '../support/database';
import { moveMap, tapPin } from '../support/map';
import { expect, getButton, saveReview, test } from '../support/member-test';
import { offsetNorth } from '../support/phone';
import { getStack } from '../support/stack';

function getOfflineBanner(page: Page) {
  return page.getByText('Offline — showing saved data').filter({ visible: true }).last();
}

test('an arrival and a review made offline are stored once after a restart', async ({
  page,
  phone,
  member,
}) => {
  const exhibition = await findExhibition('Counterweight');
  await phone.openApp(`/exhibitions/${exhibition.id}`);
  await expect(getButton(page, 'Mark as visited')).toBeVisible();

  await phone.update({ isConnected: false });
  await getButton(page, 'Take me there').click();
  await expect(page.getByText('In a straight line')).toBeVisible();
  await phone.update({ position: offsetNorth(exhibition, 20) });
  await getButton(page, 'Rate').click();
  await saveReview(page, 'Worth the walk', 'No signal down here.');

  await phone.openApp('/visits');
  await expect(page.getByText('Waiting to send')).toBeVisible();
  expect(await member.getVisits()).toEqual([]);
  await phone.update({ isConnected: true });

  await expect(page.getByText('Waiting to send')).toBeHidden();
  expect(await member.getVisits()).toMatchObject([{ title: 'Counterweight' }]);
  expect(await member.getReviews()).toEqual([{ thumb: 'up', text: 'No signal down here.' }]);
});

test('a visit whose response is lost is stored once', async ({ page, phone, member }) => {
  const exhibition = await findExhibition('Counterweight');
  await phone.openApp(`/exhibitions/${exhibition.id}`, { position: offsetNorth(exhibition, 5) });
  await page.route(
    `${getStack().apiUrl}/visits`,
    (route) => route.fetch().then(() => route.abort()),
    { times: 1 },
  );
  const repeatResponse = page.waitForResponse((response) => response.request().method() === 'POST');

  await getButton(page, 'Mark as visited').click();

  expect((await repeatResponse).status()).toBe(200);
  await expect(page.getByText('Waiting to send')).toBeHidden();
  expect(await member.getVisits()).toHaveLength(1);
});

test('the map, an opened exhibition, its walls and My Visits open offline after a restart', async ({
  page,
  phone,
  member,
}) => {
  const exhibition = await member.addVisit('Counterweight');
  const openFromMap = async () => {
    await tapPin(page, { name: 'Galleria Kajo' });
    await page.getByRole('button', { name: /Counterweight/ }).click();
    await expect(getButton(page, 'Rate')).toBeVisible();
  };
  await phone.openApp('/', { position: offsetNorth(exhibition, 60) });
  await moveMap(page, { ...exhibition, zoom: 16.5 });
  await openFromMap();

  await phone.openApp('/', { isConnected: false });
  await expect(getOfflineBanner(page)).toBeVisible();
  await moveMap(page, { ...exhibition, zoom: 16.5 });
  await openFromMap();
  await getButton(page, 'View walls').click();
  await expect(page.getByRole('button', { name: /Square Dance/ }).first()).toBeVisible();

  await phone.openApp('/visits');
  await expect(getButton(page, 'Rate Counterweight')).toBeVisible();
  await expect(getOfflineBanner(page)).toBeVisible();
});
