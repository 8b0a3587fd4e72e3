import { findExhibition } from '../support/database';
import { expect, test } from '../support/test';
import { moveFingers } from '../support/touch';

test('a tapped work opens, and a swipe shows the next one', async ({ page, phone }) => {
  const { id } = await findExhibition('Counterweight');
  await phone.openApp(`/exhibitions/${id}/walls`);

  await page.getByRole('button', { name: /^Square Dance/ }).tap();
  await expect(page.getByRole('heading', { name: /^Square Dance/ })).toBeVisible();
  await page.getByTestId('work-pager').locator('img').first().waitFor();

  await moveFingers(page, [
    [
      { x: 370, y: 400 },
      { x: 20, y: 400 },
    ],
  ]);
  await expect(page.getByRole('heading', { name: /^Long Division/ })).toBeVisible();
  await expect(page.getByText('100 × 200 cm')).toBeVisible();
});
