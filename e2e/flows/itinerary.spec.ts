import type { Page } from '@playwright/test';

import { bookmarkExhibitions, findWaypointExhibitions, planItinerary } from '../support/itinerary';
import type { Phone } from '../support/phone';
import { expect, test } from '../support/test';

type WaypointExhibitions = Awaited<ReturnType<typeof findWaypointExhibitions>>;

/** Moves to the venue that Guidance names, and expects its exhibition to open. */
async function walkLeg(page: Page, phone: Phone, exhibitions: WaypointExhibitions, number: number) {
  const legLabel = await page
    .getByText(`Stop ${number} of 3 · `)
    .filter({ visible: true })
    .innerText();
  const exhibition = exhibitions.find(({ venueName }) => legLabel.includes(` · ${venueName} · `));
  if (!exhibition) throw new Error(`The leg "${legLabel}" names none of the planned venues`);
  await expect(page.getByText('Still to walk')).toBeVisible();

  await phone.update({ position: { lat: exhibition.lat, lng: exhibition.lng } });

  await expect(page.getByText(/You.re here/)).toBeVisible();
  await expect(page.getByRole('heading', { name: exhibition.title, exact: true })).toBeVisible();
}

test('a three-stop walk runs to its end without a network and across a restart', async ({
  page,
  phone,
}) => {
  const exhibitions = await findWaypointExhibitions(3);
  await bookmarkExhibitions(page, phone, exhibitions);
  await planItinerary(page, phone);
  await expect(page.getByRole('heading', { name: /^3 shows/ })).toBeVisible();
  await page.getByRole('button', { name: 'Start the walk' }).click();
  await phone.update({ isConnected: false });

  await walkLeg(page, phone, exhibitions, 1);
  await phone.openApp('/');
  await page.getByRole('button', { name: /Your walk/ }).click();
  await page.getByRole('button', { name: 'Continue the walk' }).click();
  await walkLeg(page, phone, exhibitions, 2);
  await page.getByRole('button', { name: /Next:/ }).click();
  await walkLeg(page, phone, exhibitions, 3);
  await page.getByRole('button', { name: /Finish the walk/ }).click();

  await expect(page.getByText('That’s the end of your walk.')).toBeVisible();
});
