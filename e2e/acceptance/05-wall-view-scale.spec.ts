import type { Page } from '@playwright/test';

import { findExhibition } from '../support/database';
import { expect, test } from '../support/test';
import { pinch } from '../support/touch';

const SQUARE_WORK = /^Square Dance, .*100 × 100 cm$/;
const WIDE_WORK = /^Long Division, .*100 × 200 cm$/;
const SILHOUETTE = /^A person 170 cm tall/;

/** Measures all three in one frame, so that a camera in motion cannot skew the ratios. */
async function measureDrawing(page: Page) {
  const stage = page.getByTestId('wall-stage');
  const elements = stage
    .getByRole('button', { name: SQUARE_WORK })
    .or(stage.getByRole('button', { name: WIDE_WORK }))
    .or(stage.getByRole('img', { name: SILHOUETTE }));
  await expect(elements).toHaveCount(3);
  const [square, wide, silhouette] = await elements.evaluateAll((nodes) =>
    nodes.map((node) => {
      const { width, height } = node.getBoundingClientRect();
      return { width, height };
    }),
  );
  if (!square || !wide || !silhouette) throw new Error('A work or the silhouette is not drawn');
  return { square, wide, silhouette };
}

async function expectTrueScale(page: Page): Promise<void> {
  const { square, wide, silhouette } = await measureDrawing(page);
  expect(wide.width / square.width).toBeCloseTo(2, 3);
  expect(wide.height / square.height).toBeCloseTo(1, 3);
  expect(square.height / square.width).toBeCloseTo(1, 3);
  expect(silhouette.height / square.height).toBeCloseTo(1.7, 3);
}

test('Wall View scale', async ({ page, phone }) => {
  const { id } = await findExhibition('Counterweight');
  await phone.openApp(`/exhibitions/${id}`);
  await page.getByRole('button', { name: 'View walls' }).click();
  await expect(() => expectTrueScale(page)).toPass();

  const { square } = await measureDrawing(page);
  await pinch(page, { x: 300, y: 450 }, 120, 240);

  await expect
    .poll(async () => (await measureDrawing(page)).square.width)
    .toBeGreaterThan(square.width * 1.2);
  await expect(() => expectTrueScale(page)).toPass();
});
