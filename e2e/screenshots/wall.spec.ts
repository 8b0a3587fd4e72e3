import { findExhibition } from '../support/database';
import { getStack } from '../support/stack';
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
