import { findExhibition } from '../support/database';
import { getStack } from '../support/stack';
import { expect, test } from '../support/test';

test('not found', async ({ page, phone, captureScreen }) => {
  await phone.openApp('/no/such/screen');
  await expect(page.getByText('Nothing hangs here')).toBeVisible();
  await captureScreen('not-found');
});

test('a screen that crashes', async ({ page, phone, captureScreen }) => {
  const { id } = await findExhibition('Counterweight');
  await page.route(`${getStack().apiUrl}/exhibitions/${id}`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { id } }),
  );
  await phone.openApp(`/exhibitions/${id}`);
  await expect(page.getByText('This screen stopped working')).toBeVisible();
  await captureScreen('crash');
});
