import { findVenue } from '../support/database';
import { moveMap, tapPin } from '../support/map';
import { offsetNorth } from '../support/phone';
import { expect, test } from '../support/test';

test('Units: a venue 50 m away shows "164 ft" in the US region', async ({ page, phone }) => {
  const venue = await findVenue('Galleria Kajo');
  await phone.openApp('/', { regionCode: 'US', position: offsetNorth(venue, 50) });

  await moveMap(page, { ...venue, zoom: 17 });
  await tapPin(page, { name: 'Galleria Kajo' });

  await expect(page.getByText('Gallery · 164 ft')).toBeVisible();
});
