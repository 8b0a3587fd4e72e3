import { getPins, moveMap, waitForMap } from '../support/map';
import { expect, test } from '../support/test';

const DISTRICT_CENTER = { lat: 60.166, lng: 24.9398 };

test('Clustering: a badge reading 30 becomes 30 separate pins at zoom 16', async ({
  page,
  phone,
}) => {
  await phone.openApp('/');

  await moveMap(page, { ...DISTRICT_CENTER, zoom: 12 });
  await expect
    .poll(() => getPins(page))
    .toContainEqual(expect.objectContaining({ type: 'cluster', countLabel: '30' }));

  // At zoom 16 the district is a little wider than the screen, so it is read in two views.
  const pinNames = new Set<string>();
  for (const lngOffset of [-0.0005, 0.0005]) {
    await moveMap(page, { ...DISTRICT_CENTER, lng: DISTRICT_CENTER.lng + lngOffset, zoom: 16 });
    await expect
      .poll(async () => new Set((await getPins(page)).map((pin) => pin.type)))
      .toEqual(new Set(['venue']));
    await waitForMap(page);
    (await getPins(page)).forEach((pin) => pinNames.add(pin.name));
  }
  expect(pinNames.size).toBe(30);
});
