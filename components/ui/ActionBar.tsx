import type { ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';

import { gutter, spacing } from '@/constants/theme';
import { useInsets } from '@/hooks/ui/use-insets';
import { createStyleHook } from '@/hooks/ui/use-theme';

/** The bar of a screen's main buttons. It includes the bottom inset and stays above the keyboard. */
export function ActionBar({ children }: { children: ReactNode }) {
  const styles = useStyles();
  const insets = useInsets();
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom - spacing.sm }}>
      <View style={[styles.bar, { paddingBottom: insets.bottom }]}>{children}</View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyleHook((colors) => ({
  bar: {
    gap: spacing.sm,
    paddingHorizontal: gutter,
    paddingTop: spacing.sm,
    borderTopWidth: 1,
    borderTopColor: colors.outline,
    backgroundColor: colors.page,
  },
}));
