import type { Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

const STEP_COUNT = 12;

/** Moves one finger along each `[start, end]` path, all at once, and then lifts them. */
export async function moveFingers(page: Page, paths: [Point, Point][]): Promise<void> {
  const session = await page.context().newCDPSession(page);
  for (let step = 0; step <= STEP_COUNT; step += 1) {
    const ratio = step / STEP_COUNT;
    await session.send('Input.dispatchTouchEvent', {
      type: step === 0 ? 'touchStart' : 'touchMove',
      touchPoints: paths.map(([start, end], id) => ({
        id,
        x: start.x + (end.x - start.x) * ratio,
        y: start.y + (end.y - start.y) * ratio,
      })),
    });
  }
  await session.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  await session.detach();
}

/** Two fingers, one above the other around `center`, go from `startGap` to `endGap` apart. */
export function pinch(page: Page, { x, y }: Point, startGap: number, endGap: number) {
  return moveFingers(
    page,
    [-0.5, 0.5].map((side) => [
      { x, y: y + side * startGap },
      { x, y: y + side * endGap },
    ]),
  );
}
