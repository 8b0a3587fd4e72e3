import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { mapPalettes } from '@/constants/map-colors';
import { gutter, radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';
import { strings } from '@/libs/i18n/strings';

export function MapAttribution({ bottom }: { bottom: number }) {
  const { scheme } = useTheme();
  const backgroundColor = mapPalettes[scheme].land;
  return (
    <View style={[styles.attribution, { bottom: bottom + spacing.xxs, backgroundColor }]}>
      <Text variant="caption" color="textSecondary" maxFontSizeMultiplier={1}>
        {strings.map.attribution}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  attribution: {
    position: 'absolute',
    left: gutter - spacing.xxs,
    paddingHorizontal: spacing.xxs,
    borderRadius: radii.control,
    pointerEvents: 'none',
  },
});
