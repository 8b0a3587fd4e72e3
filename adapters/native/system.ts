import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { getCalendars, getLocales } from 'expo-localization';
import { Appearance, Linking } from 'react-native';

import type { SystemAdapter } from '@/libs/adapters/system';

let keepAwakeCount = 0;

export const nativeSystemAdapter: SystemAdapter = {
  getRegionCode: () => getLocales()[0].regionCode,

  uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,

  // canOpenURL answers false for installed apps that the manifest does not list, so it is not asked.
  openUrl: async (url) => void (await Linking.openURL(url)),

  openSettings: () => Linking.openSettings(),

  setColorScheme: (scheme) => Appearance.setColorScheme(scheme === 'system' ? 'auto' : scheme),

  keepScreenAwake() {
    // Two screens overlap during a transition; separate tags stop one from releasing the other's lock.
    const tag = `vernimap-${++keepAwakeCount}`;
    void activateKeepAwakeAsync(tag);
    return () => void deactivateKeepAwake(tag);
  },
};
