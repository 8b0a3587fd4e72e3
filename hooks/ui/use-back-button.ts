import { useEffect } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Android's back button calls `onBack` instead of leaving the screen, unless `onBack` is null. */
export function useBackButton(onBack: (() => void) | null): void {
  useEffect(() => {
    if (!onBack || Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [onBack]);
}
