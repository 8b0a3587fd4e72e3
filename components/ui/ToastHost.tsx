import { useEffect } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';

import { durationsMs, gutter, radii, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useInsets } from '@/hooks/ui/use-insets';
import { createStyleHook } from '@/hooks/ui/use-theme';
import { useAppServices, useAppStore } from '@/hooks/use-app-services';

import { Text } from './Text';

const TOAST_DURATION_MS = 4000;

/** Draws the message that `useShowToast` asked for, above the tab bar, the action bar and the keyboard. */
export function ToastHost() {
  const styles = useStyles();
  const insets = useInsets();
  const { overlay } = useAppServices().stores;
  const toast = useAppStore('overlay', (state) => state.toast);
  useAnnouncement(toast?.message);
  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(() => overlay.setState({ toast: null }), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [overlay, toast]);
  if (!toast) return null;

  return (
    <KeyboardStickyView style={[styles.anchor, { bottom: insets.aboveTabBar }]}>
      <Animated.View
        role="status"
        entering={FadeInDown.duration(durationsMs.transition)}
        style={styles.toast}>
        <Text color="page" bold>
          {toast.message}
        </Text>
      </Animated.View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyleHook((colors) => ({
  anchor: { position: 'absolute', left: gutter, right: gutter, pointerEvents: 'none' },
  toast: { padding: spacing.sm, borderRadius: radii.card, backgroundColor: colors.text },
}));
