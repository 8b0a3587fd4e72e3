import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';

import type { AppServices } from '@/hooks/use-app-services';

/** On each return to the foreground, rereads the location permission and lets stale queries reload. */
export function startForegroundSync({ stores }: AppServices) {
  const { refreshPermission } = stores.location.getState();
  void refreshPermission();
  const subscription = AppState.addEventListener('change', (status) => {
    focusManager.setFocused(status === 'active');
    if (status === 'active') void refreshPermission();
  });
  return () => subscription.remove();
}
