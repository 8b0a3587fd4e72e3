import type { ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';

import { outlineWidth, radii } from '@/constants/theme';
import { createStyleHook } from '@/hooks/ui/use-theme';

interface CardProps {
  children: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
  /** The tinted surface, for asides. */
  raised?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** An outlined surface with no padding of its own; a button when it has `onPress`. */
export function Card({ children, onPress, accessibilityLabel, raised, style }: CardProps) {
  const styles = useStyles();
  if (!onPress)
    return <View style={[styles.card, raised && styles.raised, style]}>{children}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={({ pressed }) => [styles.card, (raised || pressed) && styles.raised, style]}>
      {children}
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: outlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  raised: { backgroundColor: colors.raised },
}));
