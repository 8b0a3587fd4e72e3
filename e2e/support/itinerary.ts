import { expect, type Page } from '@playwright/test';

import { runSql } from './database';
import type { Phone } from './phone';

interface WaypointExhibition {
  id: string;
  title: string;
  venueName: string;
  lat: number;
  lng: number;
}

/** Three sample exhibitions, a few hundred metres apart, that go on for at least another week. */
export function findWaypointExhibitions(): Promise<WaypointExhibition[]> {
  return runSql<WaypointExhibition>(
    `select distinct on (venues.id) exhibitions.id, title, name as "venueName", lat, lng
     from exhibitions join venues on venues.id = venue_id
     where name = any($1) and status = 'published' and start_date < current_date and end_date > current_date + 7
     order by venues.id, title`,
    [['Galleria Kajo', 'Toinen Kerros', 'Lahdenranta Art Museum']],
  );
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
