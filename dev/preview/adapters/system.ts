import type { SystemAdapter } from '@/libs/adapters/system';

import { deviceStore, updateDevice } from '../device-store';

function openUrl(url: string): Promise<void> {
  if (!deviceStore.getState().canOpenUrls)
    return Promise.reject(new Error(`No app handles ${url}`));
  updateDevice({ openedUrl: url });
  return Promise.resolve();
}

export const previewSystemAdapter: SystemAdapter = {
  getRegionCode: () => deviceStore.getState().regionCode,
  uses24HourClock: () => deviceStore.getState().uses24HourClock,
  openUrl,
  openSettings: () => openUrl('app-settings:'),
  setColorScheme(scheme) {
    document.documentElement.style.colorScheme = scheme === 'system' ? 'light dark' : scheme;
  },
  keepScreenAwake: () => () => {},
};
