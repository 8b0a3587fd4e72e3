import { focusManager } from '@tanstack/react-query';
import { AppState, Platform } from 'react-native';

import type { AppServices } from '@/hooks/use-app-services';

/** On each return to the foreground, rereads the location permission and lets stale queries reload. */
export function startForegroundSync({ stores }: AppServices) {
  const { refreshPermission } = stores.location.getState();
  void refreshPermission();
  const changeSubscription = AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
    if (status === 'active') void refreshPermission();
  });
  // Android's quick settings, where location is switched on and off, take only the window's focus.
  const focusSubscription =
    Platform.OS === 'android'
      ? AppState.addEventListener('focus', () => void refreshPermission())
      : null;
  return () => {
    changeSubscription.remove();
    focusSubscription?.remove();
  };
}
