import { randomInt } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { getLinkPath, getSmsCode } from './sign-in';

/** A valid Finnish mobile number. Tests share one server, which texts a number 5 times an hour. */
export function createPhoneNumber(): string {
  return `+35840${randomInt(1_000_000, 10_000_000)}`;
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

/** On Sign-in, has a link mailed to `email`, and returns the link's app route. */
export async function submitEmail(page: Page, email: string): Promise<string> {
  await page.getByRole('textbox', { name: 'E-mail address' }).fill(email);
  await pressButton(page, 'Send link');
  await expect(page.getByRole('heading', { name: 'Check your mail' })).toBeVisible();
  return getLinkPath(email);
}

/** On the number step, has a code texted to `phoneNumber`. */
export async function submitPhoneNumber(page: Page, phoneNumber: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Mobile number' }).fill(phoneNumber);
  await pressButton(page, 'Send code');
}

/** Waits for the code step, which appears once the SMS is sent, and enters that SMS's code. */
export async function submitCode(page: Page, phoneNumber: string): Promise<void> {
  const codeField = page.getByRole('textbox', { name: '6-digit code' });
  await expect(codeField).toBeVisible();
  await codeField.fill(await getSmsCode(phoneNumber));
}

export async function searchCity(page: Page, text: string): Promise<void> {
  await page.getByRole('textbox', { name: 'Search a city' }).fill(text);
}

/** The first such button is the map's search bar; the notice on an empty map has another. */
export function openCitySearch(page: Page): Promise<void> {
  return page.getByRole('button', { name: 'Search a city' }).first().click();
}
