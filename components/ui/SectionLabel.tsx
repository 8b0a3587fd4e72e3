import { View, type StyleProp, type ViewStyle } from 'react-native';

import { spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/ui/use-theme';

import { Text } from './Text';

export function SectionLabel({
  children,
  style,
}: {
  children: string;
  style?: StyleProp<ViewStyle>;
}) {
  const styles = useStyles();
  return (
    <View style={[styles.row, style]}>
      <View style={styles.square} />
      <Text variant="label" color="textSecondary" role="heading" style={styles.text}>
        {children}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  square: { width: spacing.xs, height: spacing.xs, backgroundColor: colors.accent },
  text: { flexShrink: 1 },
}));
