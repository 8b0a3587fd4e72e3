import AxeBuilder from '@axe-core/playwright';
import { test as base, expect, type Page } from '@playwright/test';

import { createPhone, type Phone } from './phone';

export { expect };

/** Rules for web pages that have no counterpart on a phone, or that judge the preview's own markup. */
const WEB_ONLY_RULES = ['scrollable-region-focusable', 'aria-hidden-focus', 'meta-viewport'];

/** Longer than the app's transitions and image fades. */
const SETTLE_MS = 600;

async function findAccessibilityViolations(page: Page): Promise<string[]> {
  const { violations } = await new AxeBuilder({ page })
    // The default mode opens a second page for each check, which only cross-origin frames need.
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .withTags(['wcag2a', 'wcag2aa', 'wcag21aa'])
    .disableRules(WEB_ONLY_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) =>
    nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`),
  );
}

interface Fixtures {
  phone: Phone;
  /** Saves screenshots/<variant>/<name>.png and checks the screen's accessibility. */
  captureScreen: (name: string) => Promise<void>;
}

export const test = base.extend<Fixtures>({
  async phone({ page }, runTest) {
    const uncaughtErrors: string[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error.stack ?? error.message));
    await runTest(createPhone(page));
    expect(uncaughtErrors).toEqual([]);
  },

  async captureScreen({ page }, runTest, { project }) {
    await runTest(async (name) => {
      await page.waitForTimeout(SETTLE_MS);
      const variant = project.name.replace('screenshots-', '');
      await page.screenshot({ path: `screenshots/${variant}/${name}.png` });
      expect.soft(await findAccessibilityViolations(page), name).toEqual([]);
    });
  },
});
