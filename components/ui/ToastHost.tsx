import { useEffect } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';

import { durationsMs, gutter, radii, sizes, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useInsets } from '@/hooks/ui/use-insets';
import { createStyleHook } from '@/hooks/ui/use-theme';
import { useAppServices, useAppStore } from '@/hooks/use-app-services';

import { Text } from './Text';

const TOAST_DURATION_MS = 4000;

/** Draws the message that `useShowToast` asked for, under the header so that no keyboard hides it. */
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
    <Animated.View
      role="status"
      entering={FadeInUp.duration(durationsMs.transition)}
      style={[styles.toast, { top: insets.top + sizes.field + spacing.xs }]}>
      <Text color="page" bold>
        {toast.message}
      </Text>
    </Animated.View>
  );
}

const useStyles = createStyleHook((colors) => ({
  toast: {
    position: 'absolute',
    left: gutter,
    right: gutter,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.text,
    pointerEvents: 'none',
  },
}));
