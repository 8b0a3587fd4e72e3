import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';

import { useAppStore } from '@/hooks/use-app-services';
import { useIsForeground } from '@/hooks/use-is-foreground';

/** True while sensors may run: permission granted, calling screen focused, app in the foreground. */
export function useCanUseSensors(): boolean {
  const isGranted = useAppStore('location', (state) => state.permission?.status === 'granted');
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  return isGranted && isFocused && isForeground;
}

/** Keeps the location store's `fix` current for the calling screen. Does not render on a fix. */
export function useLocationTracking(): void {
  const canUseSensors = useCanUseSensors();
  const startTracking = useAppStore('location', (state) => state.startTracking);
  useEffect(() => (canUseSensors ? startTracking() : undefined), [canUseSensors, startTracking]);
}
