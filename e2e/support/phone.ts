import type { Page } from '@playwright/test';

import { DEVICE_STATE_KEY, type DeviceState } from '../../dev/preview/device-state';
import { getStack } from './stack';

const METERS_PER_DEGREE_LATITUDE = 111_319.5;

export function offsetNorth({ lat, lng }: { lat: number; lng: number }, meters: number) {
  return { lat: lat + meters / METERS_PER_DEGREE_LATITUDE, lng };
}

async function simulateSafeArea(page: Page): Promise<void> {
  const hasNotch = (page.viewportSize()?.width ?? 0) > 320;
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', {
    insets: hasNotch ? { top: 47, bottom: 34 } : { top: 20, bottom: 0 },
  });
}

/** Drives the preview's simulated device. */
export function createPhone(page: Page) {
  async function update(changes: Partial<DeviceState>): Promise<void> {
    await page.evaluate(
      ([key, values]) => {
        const stored = JSON.parse(localStorage.getItem(key) ?? '{}') as object;
        localStorage.setItem(key, JSON.stringify({ ...stored, ...values }));
        window.dispatchEvent(new StorageEvent('storage', { key }));
      },
      [DEVICE_STATE_KEY, changes] as const,
    );
  }

  return {
    update,

    /** Starts, or restarts, the app at `path`. What the app stored is kept. */
    async openApp(path = '/', changes: Partial<DeviceState> = {}): Promise<void> {
      const { previewUrl, apiUrl } = getStack();
      // localStorage belongs to the origin, so set it from a page of that origin that is not the app.
      await page.goto(`${previewUrl}/metadata.json`);
      await update({ apiUrl, ...changes });
      await simulateSafeArea(page);
      await page.goto(previewUrl + path);
    },

    async getOpenedUrl(): Promise<string | null | undefined> {
      const stored = await page.evaluate((key) => localStorage.getItem(key), DEVICE_STATE_KEY);
      return (JSON.parse(stored ?? '{}') as Partial<DeviceState>).openedUrl;
    },
  };
}

export type Phone = ReturnType<typeof createPhone>;
