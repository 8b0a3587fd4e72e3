import type { Schemas } from '../../libs/api/types';
import { findExhibition } from '../support/database';
import { getStack } from '../support/stack';
import { stallRequests } from '../support/stall-requests';
import { test } from '../support/test';

test('wall view', async ({ page, phone, captureScreen }) => {
  const { id } = await findExhibition('The Warm Hours');
  await phone.openApp(`/exhibitions/${id}/walls`);
  const work = page.getByRole('button', { name: /^Stove/ });
  await work.waitFor();
  await page.waitForLoadState('networkidle');
  await captureScreen('wall');

  await page.getByRole('button', { name: 'Zoom out' }).click();
  await captureScreen('wall-zoomed-out');

  await work.dblclick();
  await captureScreen('wall-zoomed-in');

  await work.click();
  await page.getByText('Oil and wax on canvas').waitFor();
  await captureScreen('work');
});

test('wall view of a large exhibition in imperial units', async ({
  page,
  phone,
  captureScreen,
}) => {
  const { id } = await findExhibition('All the Light We Get: Colour in the North');
  await phone.openApp(`/exhibitions/${id}/walls`, { regionCode: 'US' });
  await page.getByRole('slider').click();
  await page.waitForLoadState('networkidle');
  await captureScreen('wall-imperial');
});

test('exhibition without walls', async ({ page, phone, captureScreen }) => {
  const { id } = await findExhibition('Counterweight');
  await page.route(`${getStack().apiUrl}/exhibitions/${id}`, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, json: { ...(await response.json()), walls: [] } });
  });
  await phone.openApp(`/exhibitions/${id}`);
  await page.getByRole('button', { name: 'View walls' }).waitFor();
  await captureScreen('exhibition-without-walls');

  await page.getByRole('button', { name: 'View walls' }).click();
  await page.getByText('No walls yet').waitFor();
  await captureScreen('wall-empty');
});

test('walls and works that do not load', async ({ page, phone, captureScreen }) => {
  const { id } = await findExhibition('Counterweight');
  await phone.openApp(`/exhibitions/${id}/works/removed`);
  await page.getByText('No longer on the wall').waitFor();
  await captureScreen('work-missing');

  const path = `/exhibitions/${(await findExhibition('The Warm Hours')).id}`;
  await stallRequests(page, path);
  await phone.openApp(`${path}/walls`);
  await page.getByRole('progressbar').waitFor();
  await captureScreen('wall-loading');
});

test('a wall of 60 works', async ({ page, phone, captureScreen }) => {
  const { id } = await findExhibition('All the Light We Get: Colour in the North');
  await page.route(`${getStack().apiUrl}/exhibitions/${id}`, async (route) => {
    const response = await route.fetch();
    const exhibition = (await response.json()) as Schemas['Exhibition'];
    const samples = exhibition.walls.flatMap((wall) => wall.works);
    const works = Array.from({ length: 60 }, (_, index) => ({
      ...samples[index % samples.length],
      id: `work-${index}`,
      widthCm: 50,
      heightCm: 50,
      xCm: 80 + Math.floor(index / 3) * 65,
      yCm: 70 + (index % 3) * 65,
    }));
    const walls = [{ ...exhibition.walls[0], widthCm: 1460, heightCm: 320, works }];
    await route.fulfill({ response, json: { ...exhibition, walls } });
  });
  await phone.openApp(`/exhibitions/${id}/walls`);
  await page.getByText(/Wall 1 of 1/).waitFor();
  await page.waitForLoadState('networkidle');
  await captureScreen('wall-60-works');
});
