import {
  createPhoneNumber,
  pressButton,
  submitCode,
  submitEmail,
  submitPhoneNumber,
} from '../support/account';
import { findVenue } from '../support/database';
import { createEditor, createEmail, requestLinkPath, signIn } from '../support/sign-in';
import { getStack } from '../support/stack';
import { stallRequests } from '../support/stall-requests';
import { expect, test } from '../support/test';

test('settings of a guest, About and Sign-in', async ({ page, phone, captureScreen }) => {
  await phone.openApp('/settings');
  await expect(page.getByRole('heading', { name: 'Settings' })).toBeVisible();
  await captureScreen('settings-guest');
  await pressButton(page, /About/);
  await captureScreen('about');
  await pressButton(page, 'Back');

  await pressButton(page, 'Sign in');
  await captureScreen('sign-in');
  await page.getByRole('textbox').fill('ana@');
  await pressButton(page, 'Send link');
  await expect(page.getByText('Enter an e-mail address')).toBeVisible();
  await captureScreen('sign-in-invalid');
  const linkPath = await submitEmail(page, createEmail());
  await captureScreen('sign-in-link-sent');

  await phone.openApp('/sign-in/verify?token=expired');
  await expect(page.getByText('Link expired — send again')).toBeVisible();
  await captureScreen('sign-in-link-expired');
  await phone.openApp(linkPath, { isConnected: false });
  await expect(page.getByText('We couldn’t sign you in')).toBeVisible();
  await captureScreen('sign-in-link-offline');
  await stallRequests(page, '/auth/verify');
  await phone.openApp(linkPath, { isConnected: true });
  await expect(page.getByText('Signing you in…')).toBeVisible();
  await captureScreen('sign-in-verifying');
  await page.goto(getStack().apiUrl + linkPath);
  await captureScreen('sign-in-link-page');
});

test('settings of an editor, two-factor and deletion', async ({ page, phone, captureScreen }) => {
  const phoneNumber = createPhoneNumber();
  await signIn(page, phone, await createEditor((await findVenue('Galleria Kajo')).id));
  await phone.openApp('/settings');
  await expect(page.getByText('Your venues')).toBeVisible();
  await captureScreen('settings-editor');

  await pressButton(page, /Security/);
  await captureScreen('security-off');
  await pressButton(page, 'Turn on two-factor');
  await captureScreen('security-number');
  await submitPhoneNumber(page, phoneNumber);
  await page.getByRole('textbox', { name: '6-digit code' }).fill('123');
  await captureScreen('security-code');
  await submitCode(page, phoneNumber);
  await expect(page.getByRole('heading', { name: 'Two-factor is on' })).toBeVisible();
  await captureScreen('security-on');

  await phone.openApp(await requestLinkPath(createEmail()));
  await expect(page.getByText('Switch accounts?')).toBeVisible();
  await captureScreen('sign-in-switch-account');

  await phone.openApp('/account/delete');
  await expect(page.getByText('Delete your account')).toBeVisible();
  await captureScreen('delete-account');
  await pressButton(page, 'Delete account');
  await pressButton(page, 'Delete for good');
  await expect(page.getByText('Confirm it’s you')).toBeVisible();
  await captureScreen('delete-account-code');
  await submitCode(page, phoneNumber);
  await expect(page.getByRole('button', { name: 'Sign in' })).toBeVisible();
});
