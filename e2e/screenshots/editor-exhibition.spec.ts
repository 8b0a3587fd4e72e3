import { randomUUID } from 'node:crypto';

import type { Locator, Page } from '@playwright/test';

import { runSql } from '../support/database';
import {
  chooseDate,
  choosePhoto,
  createApiCaller,
  createVenue,
  getDateInDays,
} from '../support/editor';
import type { Phone } from '../support/phone';
import { createEditor, signIn } from '../support/sign-in';
import { expect, test } from '../support/test';
import { pinch } from '../support/touch';

const getButton = (page: Page, name: string) => page.getByRole('button', { name, exact: true });
const getField = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });

async function signInAtNewVenue(page: Page, phone: Phone) {
  const venue = await createVenue('Galleria Harmaja', { lat: 65.0105, lng: 25.4712 });
  const email = await signIn(page, phone, await createEditor(venue.id));
  return { venue, email };
}

/** Opens a draft whose works are copies of sample works, hung evenly. */
async function openDraft(page: Page, phone: Phone, wallCount: number, worksPerWall: number) {
  const { venue, email } = await signInAtNewVenue(page, phone);
  const callApi = await createApiCaller(email);
  const id = randomUUID();
  const dates = { startDate: getDateInDays(-2), endDate: getDateInDays(45) };
  await callApi('POST', '/exhibitions', {
    id,
    venueId: venue.id,
    title: 'Low Winter Sun',
    ...dates,
  });
  for (let index = 0; index < wallCount; index += 1) {
    const wall = { id: randomUUID(), widthCm: worksPerWall * 160, heightCm: 300 };
    await callApi('POST', `/exhibitions/${id}/walls`, wall);
    await runSql(
      `insert into works (wall_id, artist, title, width_cm, height_cm, image_name)
       select $1, artist, title, width_cm, height_cm, image_name
       from (select distinct on (title) * from works
             where width_cm between 50 and 130 and image_name is not null) as samples
       order by title limit $2`,
      [wall.id, worksPerWall],
    );
    await callApi('POST', `/walls/${wall.id}/layout`);
    if (index === 0) await callApi('POST', `/walls/${wall.id}/works`, { title: 'Study' });
  }
  await phone.openApp(`/editor/exhibitions/${id}`);
  await expect(getButton(page, 'Arrange Wall 1')).toBeVisible();
}

async function dragElement(
  page: Page,
  target: Locator,
  anchorFraction: number,
  deltaX: number,
  deltaY: number,
) {
  const box = await target.boundingBox();
  if (!box) throw new Error('The drag target is not visible');
  const [x, y] = [box.x + box.width * anchorFraction, box.y + box.height * anchorFraction];
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.mouse.move(x + deltaX, y + deltaY, { steps: 12 });
  await expect.poll(() => target.boundingBox()).not.toEqual(box);
  await page.mouse.up();
}

test('new exhibition and work', async ({ page, phone, captureScreen }) => {
  const { venue } = await signInAtNewVenue(page, phone);
  await phone.openApp(`/editor/exhibitions/new?venueId=${venue.id}`);
  await expect(getButton(page, 'Add work')).toBeVisible();
  await captureScreen('editor-exhibition-new');
  await getButton(page, 'Publish').click();
  await captureScreen('editor-exhibition-errors');

  await getField(page, 'Title').fill('Northern Edge');
  await chooseDate(page, 'Opens', getDateInDays(12));
  await chooseDate(page, 'Closes', getDateInDays(50));
  await page.getByRole('button', { name: /^Part of a fair/ }).click();
  await captureScreen('editor-fair-picker');
  await page.getByRole('button', { name: /Northlight/ }).click();
  await getButton(page, 'Back').click();
  await captureScreen('editor-discard-changes');
  await getButton(page, 'Keep editing').click();
  await getButton(page, 'Add work').click();
  await expect(getField(page, 'Artist')).toBeVisible();
  await captureScreen('editor-work-new');

  await getField(page, 'Title').fill('Ridge');
  await getField(page, 'Artist').fill('Ilona Saari');
  await phone.update({ isConnected: false });
  await choosePhoto(page, 'Choose a photo', 1600, 1200);
  await getButton(page, 'Retry').scrollIntoViewIfNeeded();
  await captureScreen('editor-work-upload-failed');
  await phone.update({ isConnected: true });
  await getButton(page, 'Retry').click();
  await getField(page, 'Height (cm)').fill('60,5');
  await getField(page, 'Width (cm)').fill('121');
  await getButton(page, 'Crop to the work').scrollIntoViewIfNeeded();
  await captureScreen('editor-work-ratio-warning');

  await getButton(page, 'Crop to the work').click();
  await dragElement(page, page.getByLabel('Crop frame'), 0, 30, 15);
  await dragElement(page, page.getByLabel('Crop frame'), 1, -30, -15);
  await captureScreen('editor-crop');
  await getButton(page, 'Use this crop').click();
  await getButton(page, 'Save work').click();
  await getButton(page, 'Publish').click();
  await expect(page.getByText(/^Published\. It appears on the map on/)).toBeVisible();
  await captureScreen('editor-exhibition-published');
  await getButton(page, 'Delete exhibition').scrollIntoViewIfNeeded();
  await captureScreen('editor-exhibition-about');
  await getButton(page, 'Delete exhibition').click();
  await captureScreen('editor-exhibition-delete');
});

test('walls and layout', async ({ page, phone, captureScreen }) => {
  await openDraft(page, phone, 2, 3);
  await captureScreen('editor-exhibition');
  await getButton(page, 'Edit wall').click();
  await captureScreen('editor-wall-form');
  await getButton(page, 'Close').click();
  await getButton(page, 'Arrange Wall 1').click();
  const firstWork = page.getByTestId(/^draggable-/).first();
  await expect(firstWork).toBeVisible();
  await captureScreen('editor-layout');

  await dragElement(page, firstWork, 0.5, 70, -25);
  await expect(page.getByText('Overlaps another work').first()).toBeVisible();
  await captureScreen('editor-layout-overlap');
  await getButton(page, 'Save').click();
  await page
    .getByRole('button', { name: /Overlaps another work/ })
    .first()
    .click();
  await expect(getButton(page, 'Delete work')).toBeVisible();
  await captureScreen('editor-work');

  await getField(page, 'Width (cm)').fill('30');
  await getButton(page, 'Crop to the work').click();
  await expect(page.getByLabel('Crop frame')).toBeVisible();
  await captureScreen('editor-crop-saved-image');
  await getButton(page, 'Use this crop').click();
  await expect(page.getByText('Uploaded')).toBeVisible();
});

test('layout of a wall without works', async ({ page, phone, captureScreen }) => {
  const { venue, email } = await signInAtNewVenue(page, phone);
  const callApi = await createApiCaller(email);
  const [id, wallId] = [randomUUID(), randomUUID()];
  const dates = { startDate: getDateInDays(-2), endDate: getDateInDays(45) };
  await callApi('POST', '/exhibitions', { id, venueId: venue.id, title: 'Thaw', ...dates });
  await callApi('POST', `/exhibitions/${id}/walls`, { id: wallId, widthCm: 600, heightCm: 300 });
  await phone.openApp(`/editor/exhibitions/${id}/wall-layout?wallId=${wallId}`);
  await expect(getButton(page, 'Done')).toBeVisible();
  await captureScreen('editor-layout-empty');
});

test('cover and preview', async ({ page, phone, captureScreen }) => {
  await openDraft(page, phone, 1, 3);
  await choosePhoto(page, 'Choose a photo', 1600, 1200);
  await page.getByText('Uploaded').scrollIntoViewIfNeeded();
  await captureScreen('editor-cover');
  await getButton(page, 'Preview').click();
  await expect(getButton(page, 'View walls')).toBeVisible();
  await captureScreen('editor-preview');
  await getButton(page, 'Back').click();
  await getButton(page, 'Import checklist').click();
  await expect(page).toHaveURL(/\/import$/);
});

test('large exhibition', async ({ page, phone, captureScreen }) => {
  await openDraft(page, phone, 40, 24);
  await getButton(page, 'Find a work').scrollIntoViewIfNeeded();
  await captureScreen('editor-exhibition-large');
  await getButton(page, 'Find a work').click();
  await captureScreen('editor-work-finder');
  await getButton(page, 'Close').click();
  await getButton(page, 'Arrange Wall 1').click();
  await captureScreen('editor-layout-long-wall');

  const secondWork = page.getByTestId(/^draggable-/).nth(1);
  const getWidth = async () => (await secondWork.boundingBox())?.width ?? 0;
  const initialWidth = await getWidth();
  await pinch(page, { x: 160, y: 200 }, 40, 160);
  await expect.poll(getWidth).toBeGreaterThan(initialWidth);
  await captureScreen('editor-layout-zoomed');
});
