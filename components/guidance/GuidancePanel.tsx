import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { gutter, radii, spacing } from '@/constants/theme';
import { useInsets } from '@/hooks/ui/use-insets';
import { createStyleHook } from '@/hooks/ui/use-theme';

/** The panel over the bottom of Guidance's map. It scrolls when large text outgrows it. */
export function GuidancePanel({
  children,
  onHeightChange,
}: {
  children: ReactNode;
  onHeightChange: (height: number) => void;
}) {
  const styles = useStyles();
  const insets = useInsets();
  return (
    <View
      style={styles.panel}
      onLayout={({ nativeEvent }) => onHeightChange(nativeEvent.layout.height)}>
      <ScrollView
        alwaysBounceVertical={false}
        contentContainerStyle={[styles.content, { paddingBottom: insets.bottom }]}>
        {children}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  panel: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    maxHeight: '60%',
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
    borderTopWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.page,
    boxShadow: `0 -4px 16px ${colors.shadow}`,
  },
  content: { gap: spacing.sm, paddingHorizontal: gutter, paddingTop: spacing.lg },
}));
