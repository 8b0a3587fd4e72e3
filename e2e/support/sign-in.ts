import { randomUUID } from 'node:crypto';

import { expect, type Page } from '@playwright/test';

import { runSql } from './database';
import type { Phone } from './phone';
import { getStack } from './stack';

/** Tests share one server, which sends an address 5 links an hour, so each takes a new address. */
export function createEmail(): string {
  return `${randomUUID().slice(0, 8)}@vernimap.test`;
}

async function findInNewestMessage(inboxUrl: string, recipient: string, pattern: RegExp) {
  const response = await fetch(`${inboxUrl}/messages`);
  const messages = (await response.json()) as { to: string; text: string }[];
  const match = messages.find(({ to }) => to === recipient)?.text.match(pattern);
  if (!match) throw new Error(`No message to ${recipient} matches ${pattern}`);
  return match[0];
}

/** The app route of the newest link that was mailed to `email`. */
export function getLinkPath(email: string): Promise<string> {
  return findInNewestMessage(getStack().mailInboxUrl, email, /\/sign-in\/verify\?token=[\w-]+/);
}

/** The newest code that was texted to `phoneNumber`, which is in E.164 format. */
export function getSmsCode(phoneNumber: string): Promise<string> {
  return findInNewestMessage(getStack().smsInboxUrl, phoneNumber, /\d{6}/);
}

async function postToApi(path: string, body: object): Promise<Response> {
  const response = await fetch(getStack().apiUrl + path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify(body),
  });
  if (!response.ok) throw new Error(`POST ${path} answered ${response.status}`);
  return response;
}

export async function requestLinkPath(email: string): Promise<string> {
  await postToApi('/auth/link', { email });
  return getLinkPath(email);
}

/** Returns the bearer token of a new session, for requests that bypass the app. */
export async function createSessionToken(email: string): Promise<string> {
  const token = (await requestLinkPath(email)).split('=')[1];
  const response = await postToApi('/auth/verify', { token });
  return ((await response.json()) as { sessionToken: string }).sessionToken;
}

/** Creates a user who edits `venueIds`, and returns their address. */
export async function createEditor(...venueIds: string[]): Promise<string> {
  const email = createEmail();
  await runSql(
    `with editor as (insert into users (email) values ($1) returning id)
     insert into venue_editors select editor.id, unnest($2::uuid[]) from editor`,
    [email, venueIds],
  );
  return email;
}

/** Signs the app in by a mailed link, and returns the address. `phone.openApp` keeps the session. */
export async function signIn(page: Page, phone: Phone, email = createEmail()): Promise<string> {
  await phone.openApp(await requestLinkPath(email));
  await expect(page).not.toHaveURL(/sign-in/);
  return email;
}
