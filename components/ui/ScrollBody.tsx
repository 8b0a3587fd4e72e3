import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, type StyleProp, type ViewStyle } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { gutter, sizes, spacing } from '@/constants/theme';
import { useInsets } from '@/hooks/ui/use-insets';

/** Leaves room under the focused field for its error and for an ActionBar above the keyboard. */
const KEYBOARD_CLEARANCE = sizes.buttonLarge + spacing.xxl * 2;
/** With larger text, an ActionBar's buttons stack in two rows. */
const LARGE_TEXT_CLEARANCE_RATIO = 1.5;

/** A screen's scrolling content, with gutters. It keeps the focused field above the keyboard. */
export function ScrollBody({
  children,
  contentStyle,
}: {
  children: ReactNode;
  contentStyle?: StyleProp<ViewStyle>;
}) {
  const insets = useInsets();
  const { fontScale } = useWindowDimensions();
  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_CLEARANCE * (fontScale > 1 ? LARGE_TEXT_CLEARANCE_RATIO : 1)}
      keyboardShouldPersistTaps="handled"
      style={styles.scroll}
      contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }, contentStyle]}>
      {children}
    </KeyboardAwareScrollView>
  );
}

const styles = StyleSheet.create({
  scroll: { flex: 1 },
  content: { flexGrow: 1, gap: spacing.lg, paddingHorizontal: gutter, paddingTop: spacing.xxs },
});
