import type { Locator } from '@playwright/test';

import { findExhibition, findVenue, runSql } from '../support/database';
import { moveMap, tapPin } from '../support/map';
import { expect, getButton, saveReview, test } from '../support/member-test';
import { offsetNorth } from '../support/phone';
import { signIn } from '../support/sign-in';

const REVIEW_TEXT = 'The long canvas needs the whole room. Go early, it is quiet before noon.';

async function scrollToCenter(locator: Locator) {
  await locator.evaluate((element) => element.scrollIntoView({ block: 'center' }));
}

test('My Visits, signed out', async ({ page, phone, captureScreen }) => {
  await phone.openApp('/visits');
  await expect(getButton(page, 'Sign in')).toBeVisible();
  await captureScreen('visits-signed-out');
});

test('My Visits', async ({ page, phone, member, captureScreen }) => {
  await phone.openApp('/visits');
  await expect(page.getByText('No visits yet')).toBeVisible();
  await captureScreen('visits-empty');

  await member.addVisit('Counterweight');
  await member.addVisit('Sea State', { daysAgo: 1, thumb: 'up' });
  await member.addVisit('Simultaneous City', { daysAgo: 3, thumb: 'up' });
  await member.addVisit('Swimming Pools', { daysAgo: 35 });
  await member.addVisit('Unsteady Ground', { daysAgo: 32, thumb: 'down' });
  await phone.openApp('/visits');
  await expect(getButton(page, 'Rate Counterweight')).toBeVisible();
  await captureScreen('visits');
});

test('My Visits, loading and error', async ({ page, phone, captureScreen }) => {
  await page.route('**/me/visits*', () => {});
  await signIn(page, phone);
  await phone.openApp('/visits');
  await captureScreen('visits-loading');
  await phone.openApp('/visits', { isConnected: false });
  await expect(getButton(page, 'Retry')).toBeVisible();
  await captureScreen('visits-error');
});

test('marking a visit', async ({ page, phone, member: _member, captureScreen }) => {
  const museum = await findVenue('Lahdenranta Art Museum');
  const [exhibition] = await runSql<{ id: string }>(
    `select id from exhibitions where venue_id = $1 and status = 'published'
     and current_date between start_date and end_date order by title`,
    [museum.id],
  );
  const markButton = getButton(page, 'Mark as visited');
  await phone.openApp(`/exhibitions/${exhibition?.id}`);
  await markButton.click();
  await scrollToCenter(page.getByText(/from the entrance/));
  await captureScreen('visit-too-far');

  await phone.update({ isPrecise: false, accuracyM: 3000 });
  await scrollToCenter(page.getByText(/can’t tell that you’re at the venue/));
  await captureScreen('visit-approximate');

  await phone.update({ isPrecise: true, accuracyM: 10, position: offsetNorth(museum, 5) });
  await markButton.click();
  await scrollToCenter(page.getByText('Also on here'));
  await captureScreen('visit-marked');
});

test('a booth without a network', async ({ page, phone, member: _member, captureScreen }) => {
  const hall = await findVenue('Northlight Hall');
  await phone.openApp('/', { position: offsetNorth(hall, 5) });
  await moveMap(page, { ...hall, zoom: 16.5 });
  await tapPin(page, { type: 'fair' });
  await phone.update({ isConnected: false });
  await page.getByRole('button', { name: /booth/ }).first().click();
  await expect(page.getByText('The rest needs a connection')).toBeVisible();
  await captureScreen('exhibition-outline');
  await getButton(page, 'Mark as visited').click();
  await expect(getButton(page, 'Rate')).toBeVisible();
  await captureScreen('exhibition-outline-visited');
});

test('Review Composer without a visit', async ({ page, phone, member: _member, captureScreen }) => {
  await phone.openApp(`/exhibitions/${(await findExhibition('Counterweight')).id}/review`);
  await expect(page.getByText('See it first')).toBeVisible();
  await captureScreen('review-visit-required');
});

test('Review Composer and reviews', async ({ page, phone, member, captureScreen }) => {
  const { id } = await member.addVisit('Counterweight');
  await phone.openApp(`/exhibitions/${id}`);
  await getButton(page, 'Rate').click();
  await getButton(page, 'Save review').click();
  await captureScreen('review-thumb-required');

  await page.getByRole('radio', { name: 'Worth the walk' }).click();
  await page.getByLabel('A few words (optional)').fill(REVIEW_TEXT);
  await captureScreen('review');

  await saveReview(page, 'Worth the walk', REVIEW_TEXT);
  await expect(page.getByText('Review saved')).toBeHidden();
  await scrollToCenter(page.getByText(REVIEW_TEXT));
  await captureScreen('exhibition-reviews');

  await getButton(page, 'Edit review').click();
  await captureScreen('review-edit');
});

test('waiting and refused writes', async ({ page, phone, member: _member, captureScreen }) => {
  const exhibition = await findExhibition('Counterweight');
  await phone.openApp(`/exhibitions/${exhibition.id}`, { position: offsetNorth(exhibition, 5) });
  await expect(getButton(page, 'Mark as visited')).toBeVisible();
  await phone.update({ isConnected: false });
  await getButton(page, 'Mark as visited').click();
  await getButton(page, 'Rate').click();
  await saveReview(page, 'Worth the walk', REVIEW_TEXT);
  await phone.openApp('/visits');
  await expect(page.getByText('Waiting to send')).toBeVisible();
  await captureScreen('visits-offline');

  await page.route('**/visits', (route) =>
    route.request().method() === 'POST'
      ? route.continue({ postData: { ...route.request().postDataJSON(), accuracyM: 80 } })
      : route.continue(),
  );
  await phone.update({ isConnected: true });
  await expect(getButton(page, 'Dismiss')).toBeVisible();
  await expect(page.getByText('My Visits says why')).toBeHidden();
  await captureScreen('visits-refused');
});
