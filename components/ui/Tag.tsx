import { View } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/ui/use-theme';

import { Text } from './Text';

export function Tag({ label, accent }: { label: string; accent?: boolean }) {
  const styles = useStyles();
  return (
    <View style={[styles.tag, accent && styles.accent]}>
      <Text variant="caption" color={accent ? 'accentText' : 'text'} bold>
        {label}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  tag: {
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs / 2,
    borderRadius: radii.control,
    backgroundColor: colors.raised,
  },
  accent: { backgroundColor: colors.accentSurface },
}));
