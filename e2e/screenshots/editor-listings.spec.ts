import type { Page } from '@playwright/test';

import { findVenue } from '../support/database';
import { chooseDate, createApiCaller, createVenue, getDateInDays } from '../support/editor';
import { waitForMap } from '../support/map';
import { createEditor, signIn } from '../support/sign-in';
import { expect, test } from '../support/test';

const OULU = { lat: 65.0125, lng: 25.4714 };
const CHECKLIST = [
  'Winter exhibition: checklist',
  'No.;Artist;Title;Date;Medium;Size;Price',
  'Room 1',
  '1;artist: Aino Virta;Harbour at Night;c. 1998;Oil on canvas;104x54,5cm;4200',
  '2;Aino Virta;Study for a Harbour;1997;Charcoal on paper;50 x 70;900',
  '3;Eero Salo;Thaw;2024;Two-channel video;7min, 30sec;',
  '4;Eero Salo;Ice Field;2021–23;Pigment print;18 × 11 1/2 in.;1500',
].join('\n');

const pressButton = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name }).click();

async function scrollToTop(page: Page, heading: string | RegExp): Promise<void> {
  await page
    .getByRole('heading', { name: heading })
    .evaluate((element) => element.scrollIntoView());
}

async function chooseChecklist(page: Page, name: string, buffer: Buffer): Promise<void> {
  const fileChooser = page.waitForEvent('filechooser');
  await pressButton(page, name);
  await (await fileChooser).setFiles({ name: 'checklist.csv', mimeType: 'text/csv', buffer });
}

test('Editor Home and Venue Form', async ({ page, phone, captureScreen }) => {
  await signIn(page, phone, await createEditor((await findVenue('Galleria Kajo')).id));
  await phone.openApp('/editor');
  await expect(page.getByText('Drafts')).toBeVisible();
  await captureScreen('editor-home');

  await pressButton(page, /Galleria Kajo/);
  await waitForMap(page);
  await captureScreen('venue-form');

  await pressButton(page, 'Set on map');
  await expect(page.getByRole('dialog').locator('canvas')).toBeVisible();
  await captureScreen('venue-form-entrance');
  await pressButton(page, 'Set entrance here');

  await page.getByLabel('Usual hours').fill('Tue–Sun 11am–6pm');
  await pressButton(page, 'Add closed dates');
  await chooseDate(page, 'First day', getDateInDays(2));
  await chooseDate(page, 'Last day', getDateInDays(3));
  await pressButton(page, 'Add extra hours');
  await chooseDate(page, 'Date', getDateInDays(4));
  await expect(page.getByText(/21:00$|9:00\spm$/)).toHaveCount(2);
  await page.getByRole('button', { name: 'Delete venue' }).scrollIntoViewIfNeeded();
  await captureScreen('venue-form-exceptions');
  await scrollToTop(page, 'Opening hours');
  await captureScreen('venue-form-hours');

  await pressButton(page, 'Delete venue');
  await captureScreen('venue-form-delete');
});

test('a new fair, its edition and a booth', async ({ page, phone, captureScreen }) => {
  await signIn(page, phone, await createEditor((await createVenue('Galleria Kulma', OULU)).id));
  await phone.openApp('/editor');
  await expect(page.getByText('No exhibitions yet')).toBeVisible();
  await captureScreen('editor-home-empty');

  await pressButton(page, 'Add a venue');
  await pressButton(page, 'Save');
  await captureScreen('venue-form-errors');
  await page.getByLabel('Name').fill('Oulu Hall');
  await page.getByRole('radio', { name: 'Art fair' }).click();
  await page.getByLabel('Latitude, longitude').fill('65.0079, 25.5016');
  await expect(page.getByRole('textbox', { name: 'City' })).toHaveValue('Oulu');
  await pressButton(page, 'Save');

  await page.getByLabel('Name of the edition').fill('Northern Art Days');
  await chooseDate(page, 'First day', getDateInDays(30));
  await chooseDate(page, 'Last day', getDateInDays(33));
  await captureScreen('fair-form');
  await pressButton(page, 'Save');

  await pressButton(page, 'Add a booth');
  await pressButton(page, 'Fair: Choose');
  await page
    .getByRole('button', { name: /Northern Art Days/ })
    .first()
    .click();
  await page.getByLabel('Hall and booth').fill('Hall 2, booth A4');
  await captureScreen('booth-form');
  await pressButton(page, 'Add booth');
  await expect(page.getByText('Booth at Northern Art Days')).toBeVisible();
  await captureScreen('editor-home-venues');

  await pressButton(page, /Oulu Hall/);
  await expect(page.getByText('Editions')).toBeVisible();
  await captureScreen('venue-form-fair');
});

test('checklist import', async ({ page, phone, captureScreen }) => {
  const venue = await createVenue('Galleria Kulma', OULU);
  const email = await signIn(page, phone, await createEditor(venue.id));
  const callApi = await createApiCaller(email);
  const dates = { startDate: getDateInDays(7), endDate: getDateInDays(40) };
  await callApi('POST', '/exhibitions', { venueId: venue.id, title: 'Thaw', ...dates });
  await phone.openApp('/editor');
  await pressButton(page, /Thaw/);
  await pressButton(page, /Import/);
  await captureScreen('checklist-intro');

  await chooseChecklist(page, 'Choose a file', Buffer.from(CHECKLIST, 'latin1'));
  await expect(page.getByText(/CSV UTF-8/)).toBeVisible();
  await captureScreen('checklist-error');

  await chooseChecklist(page, 'Choose another file', Buffer.from(CHECKLIST));
  await expect(page.getByText('4 works found')).toBeVisible();
  await captureScreen('checklist-preview');
  await scrollToTop(page, /^Works$/);
  await captureScreen('checklist-rows');

  await page.getByRole('radio', { name: 'cm' }).click();
  await expect(page.getByText('50 × 70 cm')).toBeVisible();
  await pressButton(page, 'Import 4 works');
  await expect(page.getByRole('button', { name: /Harbour at Night/ }).first()).toBeVisible();
});
