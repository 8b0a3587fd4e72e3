import { findExhibition, runSql } from '../support/database';
import {
  chooseDate,
  choosePhoto,
  createApiCaller,
  createVenue,
  getDateInDays,
} from '../support/editor';
import { getPins, moveMap, tapPin, waitForMap } from '../support/map';
import { createEditor, signIn } from '../support/sign-in';
import { expect, test } from '../support/test';

test('Editor: an exhibition with a wall, a work and an image is on the map after publishing', async ({
  page,
  phone,
}) => {
  const venue = await createVenue('Venue A', { lat: 65.0121, lng: 25.4651 });
  const position = { lat: venue.lat, lng: venue.lng };
  const getButton = (name: string) => page.getByRole('button', { name, exact: true });
  const getField = (name: string) => page.getByRole('textbox', { name, exact: true });
  await signIn(page, phone, await createEditor(venue.id));
  await phone.openApp('/', { position });
  await moveMap(page, { ...position, zoom: 17 });
  await waitForMap(page);
  expect((await getPins(page)).map(({ name }) => name)).not.toContain(venue.name);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.getByRole('button', { name: /Your venues/ }).click();
  await getButton('New exhibition').click();
  await getField('Title').fill('Northern Edge');
  await chooseDate(page, 'Closes', getDateInDays(30));
  await getButton('Add work').click();

  await expect(page.getByRole('heading', { name: 'New work' })).toBeVisible();
  await getField('Title').fill('Ridge');
  await getField('Artist').fill('Ilona Saari');
  await getField('Height (cm)').fill('60,5');
  await getField('Width (cm)').fill('121');
  await choosePhoto(page, 'Choose a photo', 1600, 1200);
  await getButton('Use this crop').click();
  await getButton('Save work').dblclick();
  await expect(page.getByRole('button', { name: 'Ridge 60.5 × 121 cm' })).toBeVisible();

  await getButton('Publish').click();
  await expect(page.getByText(/^Published\. It’s on the map until/)).toBeVisible();
  await getButton('Done').click();
  await expect(page.getByRole('button', { name: /Northern Edge/ })).toBeVisible();
  await getButton('Back').click();
  await page.getByRole('tab', { name: 'Map' }).click();
  await tapPin(page, { name: venue.name });
  await expect(page.getByRole('button', { name: /Northern Edge/ })).toBeVisible();

  const savedWorks = await runSql(
    `select works.title, images.width, images.height
     from exhibitions join walls on exhibition_id = exhibitions.id
     left join works on wall_id = walls.id left join images on images.name = image_name
     where venue_id = $1`,
    [venue.id],
  );
  expect(savedWorks).toEqual([{ title: 'Ridge', width: 1600, height: 800 }]);
});

test('Editor: another venue is not editable', async ({ page, phone }) => {
  const ownVenue = await createVenue('Galleria Oma', { lat: 65.0301, lng: 25.4102 });
  const other = await findExhibition('Counterweight');
  const email = await signIn(page, phone, await createEditor(ownVenue.id));

  for (const path of [
    `/editor/venues/${other.venueId}`,
    `/editor/exhibitions/${other.id}`,
    `/editor/exhibitions/new?venueId=${other.venueId}`,
  ]) {
    await phone.openApp(path);
    await expect(page.getByText('You can’t edit this')).toBeVisible();
  }
  const callApi = await createApiCaller(email);
  const response = await callApi('PATCH', `/exhibitions/${other.id}`, { title: 'Renamed' });
  expect(response.status).toBe(403);
});
