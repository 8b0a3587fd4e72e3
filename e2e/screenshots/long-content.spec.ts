import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { findExhibition, runSql } from '../support/database';
import { createVenue } from '../support/editor';
import { tapPin, waitForMap } from '../support/map';
import { expect, test } from '../support/member-test';
import { offsetNorth } from '../support/phone';

const LONG_TITLE =
  'On the Impossibility of Keeping the Light of a Northern Afternoon in a Room with Only One Window, and Other Small Studies';

/** The browser has no system text size, so this applies the default limits of components/ui/Text. */
async function enlargeText(page: Page): Promise<void> {
  await page.evaluate(() => {
    const texts = Array.from(
      document.querySelectorAll<HTMLElement>('[dir=auto], [dir=auto] span, input, textarea'),
    )
      .filter((element) => !element.dataset.isEnlarged)
      .map((element) => {
        const { fontFamily, fontSize, lineHeight } = getComputedStyle(element);
        return { element, fontFamily, fontSize, lineHeight };
      });
    for (const { element, fontFamily, fontSize, lineHeight } of texts) {
      if (!fontFamily.includes('DM')) continue;
      const isInTabBar = element.closest('[role=tablist]') !== null;
      const scale = fontFamily.includes('Serif') || isInTabBar ? 1.4 : 2;
      element.dataset.isEnlarged = 'true';
      element.style.fontSize = `calc(${fontSize} * ${scale})`;
      element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    }
  });
}

async function createCrowdedFair(position: { lat: number; lng: number }) {
  const hall = await createVenue(
    'International Exhibition and Congress Centre, North Pavilion',
    position,
  );
  const fairId = randomUUID();
  await runSql(`update venues set kind = 'fair' where id = $1`, [hall.id]);
  await runSql(
    `insert into fairs values ($1, $2, 'Arctic Art Week', current_date - 2, current_date + 3)`,
    [fairId, hall.id],
  );
  const [exhibition] = await runSql<{ id: string; venueId: string }>(
    `with booths as (
       insert into venues (name, kind, lat, lng, address, city, country_code, time_zone, parent_fair_id)
       select 'Galerie für zeitgenössische Kunst und Fotografie ' || number, 'gallery', $2, $3,
         'Hall 4, booth ' || number, 'Oulu', 'FI', 'Europe/Helsinki', $1
       from generate_series(1, 200) as number returning id
     )
     insert into exhibitions (venue_id, fair_id, title, start_date, end_date, status)
     select id, $1, $4, current_date - 2, current_date + 3, 'published' from booths
     returning id, venue_id as "venueId"`,
    [fairId, position.lat, position.lng, LONG_TITLE],
  );
  return { hall, exhibition };
}

test('long titles and 200 exhibitors', async ({ page, phone, captureScreen }) => {
  // Each variant of the screenshots gets its own spot, since they share a database.
  const { hall, exhibition } = await createCrowdedFair({
    lat: 66 + test.info().workerIndex / 10,
    lng: 26,
  });
  await phone.openApp('/', { position: offsetNorth(hall, -150) });
  await tapPin(page, { name: 'Arctic Art Week' });
  await expect(page.getByText(/200 exhibitors/)).toBeVisible();
  await captureScreen('long-fair-sheet');

  await phone.openApp(`/exhibitions/${exhibition?.id}`);
  await expect(page.getByRole('heading', { name: LONG_TITLE })).toBeVisible();
  await captureScreen('long-exhibition');

  await page.getByRole('button', { name: 'Take me there' }).click();
  await expect(page.getByText('In a straight line')).toBeVisible();
  await waitForMap(page);
  await captureScreen('long-guidance');
});

test('text at 200 %', async ({ page, phone, member, captureScreen }) => {
  const exhibition = await findExhibition('Counterweight');
  await member.addVisit('Counterweight');
  async function captureEnlarged(name: string, expectedText: string | RegExp) {
    await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
    await enlargeText(page);
    await captureScreen(`large-text-${name}`);
  }

  await phone.openApp('/');
  await waitForMap(page);
  await captureEnlarged('map', /\d+ venues/);
  await phone.openApp('/', { position: offsetNorth(exhibition, 60) });
  await page.getByRole('button', { name: /venues in view/ }).click();
  await page.getByRole('button', { name: /Galleria Kajo/ }).click();
  await captureEnlarged('venue-sheet', 'Take me there');

  const screens = [
    ['exhibition', `/exhibitions/${exhibition.id}`, 'Take me there'],
    ['walls', `/exhibitions/${exhibition.id}/walls`, /Wall 1 of/],
    ['review', `/exhibitions/${exhibition.id}/review`, 'Worth the walk'],
    [
      'guidance',
      `/guidance?venueId=${exhibition.venueId}&exhibitionId=${exhibition.id}`,
      'Still to walk',
    ],
    ['visits', '/visits', 'Counterweight'],
    ['settings', '/settings', 'Appearance'],
    ['itinerary', '/itinerary', 'Nearby'],
  ] as const;
  for (const [name, path, expectedText] of screens) {
    await phone.openApp(path);
    await captureEnlarged(name, expectedText);
  }
});
