import { expect, test } from '../support/test';

test('not found', async ({ page, phone, captureScreen }) => {
  await phone.openApp('/no/such/screen');
  await expect(page.getByText('Nothing hangs here')).toBeVisible();
  await captureScreen('not-found');
});
