import { expect, type Page } from '@playwright/test';

import { getDistanceMeters } from '../../libs/geo/coordinates';
import { runSql } from './database';
import type { Phone } from './phone';

interface WaypointExhibition {
  id: string;
  title: string;
  venueName: string;
  lat: number;
  lng: number;
}

/** Sample exhibitions in Helsinki, at least 100 m apart, that are open tomorrow at midday on any weekday. */
export async function findWaypointExhibitions(count: number): Promise<WaypointExhibition[]> {
  const candidates = await runSql<WaypointExhibition>(
    `select exhibitions.id, title, name as "venueName", lat, lng
     from exhibitions join venues on venues.id = venue_id
     where city = 'Helsinki' and lat < 60.18 and parent_fair_id is null and opening_hours like 'Mo-Su%'
       and status = 'published' and start_date < current_date and end_date > current_date + 2
     order by lat, title`,
  );
  const selected: WaypointExhibition[] = [];
  for (const candidate of candidates) {
    if (selected.every((other) => getDistanceMeters(other, candidate) >= 100))
      selected.push(candidate);
  }
  expect(selected.length).toBeGreaterThanOrEqual(count);
  return selected.slice(0, count);
}

export async function bookmarkExhibitions(
  page: Page,
  phone: Phone,
  exhibitions: { id: string }[],
): Promise<void> {
  for (const { id } of exhibitions) {
    await phone.openApp(`/exhibitions/${id}`);
    await page.getByRole('button', { name: 'Save this show' }).click();
    await expect(page.getByRole('button', { name: 'Remove from saved shows' })).toBeVisible();
  }
}

/** From the saved shows to the proposal for tomorrow. */
export async function planItinerary(page: Page, phone: Phone): Promise<void> {
  await phone.openApp('/bookmarks');
  await page.getByRole('button', { name: 'Plan a walk' }).click();
  await page.getByRole('radio', { name: 'Tomorrow' }).click();
  await page.getByRole('button', { name: /^Plan a walk to/ }).click();
  await expect(page.getByRole('button', { name: 'Start the walk' })).toBeVisible();
}
