import { findExhibition } from '../support/database';
import { createEditor, signIn } from '../support/sign-in';
import { stallRequests } from '../support/stall-requests';
import { expect, test } from '../support/test';

const GROUP_TITLE = 'All the Light We Get: Colour in the North';

test('exhibition', async ({ page, phone, captureScreen }) => {
  const { id } = await findExhibition('Counterweight');
  await phone.openApp(`/exhibitions/${id}`);
  await page.getByRole('button', { name: 'Take me there' }).waitFor();
  await page.waitForLoadState('networkidle');
  await captureScreen('exhibition');

  await page.getByRole('button', { name: 'Read more' }).click();
  await page.getByText('Yrjönkatu 11').evaluate((node) => node.scrollIntoView({ block: 'center' }));
  await captureScreen('exhibition-scrolled');

  await phone.openApp(`/exhibitions/${id}?arrived=1`);
  await page.getByText("You're here").waitFor();
  await captureScreen('exhibition-arrived');

  await phone.openApp(`/exhibitions/${id}`, { permission: 'denied' });
  await expect(page.getByRole('button', { name: 'Take me there' })).toBeDisabled();
  await captureScreen('exhibition-location-denied');

  await phone.openApp(`/exhibitions/${id}`, { permission: 'undetermined' });
  await page.getByRole('button', { name: 'Allow location' }).waitFor();
  await captureScreen('exhibition-location-not-asked');

  await phone.openApp(`/exhibitions/${id}`, { permission: 'granted', isConnected: false });
  await page.getByText('Offline — showing saved data').last().waitFor();
  await captureScreen('exhibition-offline');

  await page.getByRole('button', { name: 'View walls' }).click();
  await page.getByText(/Wall 1 of/).waitFor();
  await captureScreen('wall-offline');
});

test('exhibition variants', async ({ page, phone, captureScreen }) => {
  const titles = { group: GROUP_TITLE, ended: 'Silver Rain', upcoming: 'Thread Count' };
  for (const [name, title] of Object.entries(titles)) {
    await phone.openApp(`/exhibitions/${(await findExhibition(title)).id}`);
    await page.getByRole('heading', { name: title }).waitFor();
    await page.waitForLoadState('networkidle');
    await captureScreen(`exhibition-${name}`);
  }
});

test('draft exhibition', async ({ page, phone, captureScreen }) => {
  const { id, venueId } = await findExhibition('Swimming Pools');
  await signIn(page, phone, await createEditor(venueId));
  await phone.openApp(`/exhibitions/${id}`);
  await page.getByText('Draft', { exact: true }).waitFor();
  await captureScreen('exhibition-draft');
});

test('exhibition that does not load', async ({ page, phone, captureScreen }) => {
  const { id } = await findExhibition('Swimming Pools');
  await phone.openApp(`/exhibitions/${id}`);
  await page.getByText('No longer listed').waitFor();
  await captureScreen('exhibition-not-found');

  await stallRequests(page, `/exhibitions/${id}`);
  await phone.openApp(`/exhibitions/${id}`);
  await page.getByRole('progressbar').waitFor();
  await captureScreen('exhibition-loading');
  await page.getByRole('button', { name: 'Retry' }).waitFor();
  await captureScreen('exhibition-timeout');
});
