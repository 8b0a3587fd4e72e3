import { randomUUID } from 'node:crypto';

import { pressButton } from '../support/account';
import { findVenue } from '../support/database';
import { createEditor, signIn } from '../support/sign-in';
import { getStack } from '../support/stack';
import { stallRequests } from '../support/stall-requests';
import { expect, test } from '../support/test';

test('editor screens without their data', async ({ page, phone, captureScreen }) => {
  await phone.openApp('/editor');
  await expect(page.getByText('Sign in to edit')).toBeVisible();
  await captureScreen('editor-signed-out');

  await signIn(page, phone, await createEditor((await findVenue('Galleria Kajo')).id));
  await phone.openApp(`/editor/exhibitions/${randomUUID()}`);
  await expect(page.getByText('You can’t edit this')).toBeVisible();
  await captureScreen('editor-not-editable');

  await page.route(`${getStack().apiUrl}/fairs`, async (route) =>
    route.fulfill({ response: await route.fetch(), json: { fairs: [] } }),
  );
  await phone.openApp('/editor/booths/new');
  await expect(page.getByText(/No fair is on/)).toBeVisible();
  await captureScreen('booth-form-no-fairs');

  await stallRequests(page, '/editor/listings');
  await phone.openApp('/editor');
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureScreen('editor-loading');
  await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible();
  await captureScreen('editor-timeout');
});

test('Venue Form without location or network', async ({ page, phone, captureScreen }) => {
  const { id } = await findVenue('Galleria Kajo');
  await signIn(page, phone, await createEditor(id));
  await phone.openApp(`/editor/venues/${id}`, { permission: 'denied' });
  await pressButton(page, 'Use my position');
  await page.getByRole('button', { name: 'Open settings' }).last().scrollIntoViewIfNeeded();
  await captureScreen('venue-form-location-denied');

  await page.getByRole('textbox', { name: 'Name' }).fill('Galleria Kajo Annex');
  await phone.update({ isConnected: false });
  await pressButton(page, 'Save');
  await expect(page.getByText(/can’t be reached/)).toBeVisible();
  await captureScreen('venue-form-offline');
});
