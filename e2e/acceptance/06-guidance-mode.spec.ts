import { findVenue, runSql } from '../support/database';
import { expect, test } from '../support/test';

test('Guidance mode: a venue 3.5 km away is handed to the maps app with its coordinates', async ({
  page,
  phone,
}) => {
  const venue = await findVenue('Konepaja Kunsthalle');
  const [exhibition] = await runSql<{ id: string }>(
    "select id from exhibitions where venue_id = $1 and status = 'published' and current_date between start_date and end_date",
    [venue.id],
  );
  await phone.openApp(`/exhibitions/${exhibition?.id}`);

  await page.getByRole('button', { name: 'Take me there' }).click();
  await expect(page.getByText('3.5 km', { exact: true })).toBeVisible();
  await page.getByRole('button', { name: 'Open in maps app' }).click();

  await expect.poll(() => phone.getOpenedUrl()).toContain(`geo:${venue.lat},${venue.lng}?`);
});
