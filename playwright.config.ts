import { defineConfig } from '@playwright/test';

import { findChromium } from './e2e/support/chromium';

const PHONE = { width: 390, height: 844 };
const SMALL_PHONE = { width: 320, height: 568 };

const screenshotProjects = [PHONE, SMALL_PHONE].flatMap((viewport) =>
  (['light', 'dark'] as const).map((colorScheme) => ({
    name: `screenshots-${colorScheme}-${viewport.width}`,
    testDir: 'e2e/screenshots',
    // Only still screens are captured, so camera flights would be drawn for nothing.
    use: { viewport, colorScheme, deviceScaleFactor: 2, reducedMotion: 'reduce' as const },
  })),
);

export default defineConfig({
  globalSetup: './e2e/support/global-setup.ts',
  // The tests share one database, and the map is drawn in software.
  workers: 1,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  forbidOnly: true,
  reporter: 'list',
  use: {
    viewport: PHONE,
    hasTouch: true,
    timezoneId: 'Europe/Helsinki',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: { executablePath: findChromium() },
  },
  projects: [
    { name: 'acceptance', testDir: 'e2e', testIgnore: 'e2e/screenshots/**' },
    ...screenshotProjects,
  ],
});
