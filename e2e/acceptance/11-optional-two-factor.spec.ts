import {
  createPhoneNumber,
  pressButton,
  submitCode,
  submitEmail,
  submitPhoneNumber,
} from '../support/account';
import { createEmail, signIn } from '../support/sign-in';
import { expect, test } from '../support/test';

test('Optional two-factor', async ({ page, phone }) => {
  const email = createEmail();
  await phone.openApp('/settings');
  await pressButton(page, 'Sign in');

  await phone.openApp(await submitEmail(page, email));

  await expect(page.getByText(email, { exact: true })).toBeVisible();
  await pressButton(page, /Security/);
  await expect(page.getByRole('heading', { name: 'Two-factor is off' })).toBeVisible();
});

test('a member enrols, signs out, signs in with a code and turns it off', async ({
  page,
  phone,
}) => {
  const phoneNumber = createPhoneNumber();
  const email = await signIn(page, phone);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await pressButton(page, /Security/);
  await pressButton(page, 'Turn on two-factor');
  await submitPhoneNumber(page, phoneNumber);
  await submitCode(page, phoneNumber);
  await expect(page.getByRole('heading', { name: 'Two-factor is on' })).toBeVisible();

  await pressButton(page, 'Back');
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Sign in');
  await phone.openApp(await submitEmail(page, email));
  await submitCode(page, phoneNumber);
  await expect(page.getByText(email, { exact: true })).toBeVisible();

  await pressButton(page, /Security/);
  await pressButton(page, 'Turn off two-factor');
  await pressButton(page, 'Turn off');
  await submitCode(page, phoneNumber);
  await expect(page.getByRole('heading', { name: 'Two-factor is off' })).toBeVisible();
});
