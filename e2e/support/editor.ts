import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';
import sharp from 'sharp';

import type { Coordinate } from '../../libs/geo/coordinates';
import { runSql } from './database';
import { createSessionToken } from './sign-in';
import { getStack } from './stack';

/** Inserts a gallery with no exhibitions. Choose a `position` far from the sample venues. */
export async function createVenue(name: string, position: Coordinate) {
  const id = randomUUID();
  await runSql(
    `insert into venues (id, name, kind, lat, lng, address, city, country_code, time_zone)
     values ($1, $2, 'gallery', $3, $4, 'Kirkkokatu 4', 'Oulu', 'FI', 'Europe/Helsinki')`,
    [id, name, position.lat, position.lng],
  );
  return { id, name, ...position };
}

/** Returns the function that sends an API request as the user with `email`, bypassing the app. */
export async function createApiCaller(email: string) {
  const token = await createSessionToken(email);
  return (method: string, path: string, body?: object) =>
    fetch(getStack().apiUrl + path, {
      method,
      headers: { Authorization: `Bearer ${token}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
}

/** Presses the button `name` and picks a generated photo of a painting on a grey wall. */
export async function choosePhoto(page: Page, name: string, width: number, height: number) {
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}"
      viewBox="0 0 100 100" preserveAspectRatio="none">
    <rect width="100" height="100" fill="#b9b4aa"/>
    <rect x="10" y="22" width="80" height="54" fill="#1f4e79"/>
    <path d="M10 76 38 44 56 62 70 50 90 76Z" fill="#e8b04a"/>
  </svg>`;
  const buffer = await sharp(Buffer.from(drawing)).jpeg().toBuffer();
  const fileChooser = page.waitForEvent('filechooser');
  await page.getByRole('button', { name }).click();
  await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
}

export async function chooseDate(page: Page, label: string, isoDate: string): Promise<void> {
  await page.getByRole('button', { name: `${label}: ` }).click();
  const picker = page.getByRole('dialog', { name: label });
  await picker.locator('input').fill(isoDate);
  await picker.getByRole('button', { name: 'Done' }).click();
}

/** The calendar date `dayCount` days from now, as YYYY-MM-DD. */
export function getDateInDays(dayCount: number): string {
  return new Date(Date.now() + dayCount * 86_400_000).toISOString().slice(0, 10);
}
