import { randomUUID } from 'node:crypto';

import type { Page } from '@playwright/test';

import { findExhibition, runSql } from '../support/database';
import { createVenue } from '../support/editor';
import { tapPin, waitForMap } from '../support/map';
import { expect, test as base } from '../support/member-test';
import { offsetNorth } from '../support/phone';
import { createEditor, signIn } from '../support/sign-in';

const LONG_TITLE =
  'On the Impossibility of Keeping the Light of a Northern Afternoon in a Room with One Window: Späte Landschaftsmalerei';

/** Returns the visible words that the layout has split across two lines. */
function findBrokenWords(page: Page): Promise<string[]> {
  return page.evaluate(() => {
    const brokenWords = new Set<string>();
    const walker = document.createTreeWalker(document.body, NodeFilter.SHOW_TEXT);
    for (let node = walker.nextNode(); node; node = walker.nextNode()) {
      // An e-mail address is longer than any line.
      if (node.textContent?.includes('@')) continue;
      for (const { 0: word, index } of node.textContent?.matchAll(/\p{L}+/gu) ?? []) {
        const range = new Range();
        range.setStart(node, index);
        range.setEnd(node, index + word.length);
        const lineTops = new Set(Array.from(range.getClientRects(), ({ top }) => top));
        if (lineTops.size > 1) brokenWords.add(word);
      }
    }
    return [...brokenWords];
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

const test = base.extend<{
  captureText: (name: string, expectedText: string | RegExp) => Promise<void>;
}>({
  /** Captures the screen once it shows `expectedText`, and checks that no word is broken. */
  async captureText({ page, captureScreen }, runTest) {
    await runTest(async (name, expectedText) => {
      await expect(page.getByText(expectedText).filter({ visible: true }).first()).toBeVisible();
      await captureScreen(name);
      expect.soft(await findBrokenWords(page), name).toEqual([]);
    });
  },
});

test('long titles and 200 exhibitors', async ({ page, phone, captureText }) => {
  // Each variant of the screenshots gets its own spot, since they share a database.
  const { hall, exhibition } = await createCrowdedFair({
    lat: 66 + test.info().workerIndex / 10,
    lng: 26,
  });
  await phone.openApp('/', { position: offsetNorth(hall, -150) });
  await tapPin(page, { name: 'Arctic Art Week' });
  await captureText('long-fair-sheet', /200 exhibitors/);

  await phone.openApp(`/exhibitions/${exhibition?.id}`);
  await captureText('long-exhibition', LONG_TITLE);

  await page.getByRole('button', { name: 'Take me there' }).click();
  await expect(page.getByText('In a straight line')).toBeVisible();
  await waitForMap(page);
  await captureText('long-guidance', 'In a straight line');
});

test('a visitor’s screens with text at 200 %', async ({ page, phone, member, captureText }) => {
  const exhibition = await member.addVisit('Counterweight');
  await phone.openApp('/', { fontScale: 2 });
  await waitForMap(page);
  await captureText('large-text-map', /\d+ venues/);
  await phone.openApp('/', { position: offsetNorth(exhibition, 60) });
  await page.getByRole('button', { name: /venues in view/ }).click();
  await page.getByRole('button', { name: /Galleria Kajo/ }).click();
  await captureText('large-text-venue-sheet', 'Take me there');

  const { id, venueId } = exhibition;
  const screens = [
    ['exhibition', `/exhibitions/${id}`, 'Take me there'],
    ['walls', `/exhibitions/${id}/walls`, /Wall 1 of/],
    ['review', `/exhibitions/${id}/review`, 'Worth the walk'],
    ['guidance', `/guidance?venueId=${venueId}&exhibitionId=${id}`, 'Still to walk'],
    ['visits', '/visits', 'Counterweight'],
    ['settings', '/settings', 'Appearance'],
    ['security', '/account/security', 'Turn on two-factor'],
    ['itinerary', '/itinerary', 'Nearby'],
  ] as const;
  for (const [name, path, expectedText] of screens) {
    await phone.openApp(path);
    await captureText(`large-text-${name}`, expectedText);
  }
});

test('an editor’s screens with text at 200 %', async ({ page, phone, captureText }) => {
  const { id, venueId } = await findExhibition('Counterweight');
  const [work] = await runSql<{ id: string; wallId: string }>(
    `select works.id, wall_id as "wallId" from works join walls on walls.id = wall_id
     where exhibition_id = $1 order by title`,
    [id],
  );
  await signIn(page, phone, await createEditor(venueId));
  const screens = [
    ['editor-home', '/editor', 'Drafts'],
    ['venue-form', `/editor/venues/${venueId}`, 'Entrance'],
    ['editor-exhibition', `/editor/exhibitions/${id}`, 'Add work'],
    ['editor-layout', `/editor/exhibitions/${id}/wall-layout?wallId=${work?.wallId}`, 'Edit work'],
    ['editor-work', `/editor/works/${work?.id}`, 'Save work'],
    ['work', `/exhibitions/${id}/works/${work?.id}`, /\d of \d/],
  ] as const;
  for (const [name, path, expectedText] of screens) {
    await phone.openApp(path, { fontScale: 2 });
    await captureText(`large-text-${name}`, expectedText);
  }
});
