import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useAppServices, useAppStore } from '@/hooks/use-app-services';

interface ConfirmOptions {
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function useShowDialog() {
  return useAppStore('overlay', (state) => state.showDialog);
}

export function useConfirm(): (options: ConfirmOptions) => Promise<boolean> {
  const showDialog = useShowDialog();
  return useCallback(
    async ({ confirmLabel, isDestructive, ...options }) =>
      (await showDialog({ ...options, actions: [{ label: confirmLabel, isDestructive }] })) === 0,
    [showDialog],
  );
}

export function useShowToast() {
  return useAppStore('overlay', (state) => state.showToast);
}

/** Hides the tab bar while `isHidden` holds and the calling screen is focused. */
export function useHideTabBar(isHidden: boolean): void {
  const { overlay } = useAppServices().stores;
  useFocusEffect(
    useCallback(() => {
      overlay.setState({ isTabBarHidden: isHidden });
      return () => overlay.setState({ isTabBarHidden: false });
    }, [overlay, isHidden]),
  );
}
