import { findExhibition, findVenue } from '../support/database';
import { moveMap, tapPin } from '../support/map';
import { expect, test } from '../support/test';

test('Current-only map: the venue sheet lists the current show and not the ended one', async ({
  page,
  phone,
}) => {
  const { id: venueId, lat, lng } = await findVenue('Galleria Kajo');
  expect(await findExhibition('Silver Rain')).toMatchObject({ venueId });
  await phone.openApp('/', { position: { lat, lng } });

  await moveMap(page, { lat, lng, zoom: 17 });
  await tapPin(page, { name: 'Galleria Kajo' });

  await expect(page.getByRole('heading', { name: 'Galleria Kajo' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Counterweight/ })).toBeVisible();
  await expect(page.getByText('Silver Rain')).toHaveCount(0);
});
