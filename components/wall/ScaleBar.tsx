import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { gutter, palettes, spacing } from '@/constants/theme';
import { useUnitSystem } from '@/hooks/use-formats';
import type { Projection } from '@/hooks/wall/use-projected-style';
import { strings } from '@/libs/i18n/strings';
import { selectScaleBar } from '@/libs/wall/lengths';

interface ScaleBarProps extends Pick<Projection, 'camera'> {
  /** Selects the length; the bar's width follows the camera exactly. */
  minPixelsPerCm: number;
}

export function ScaleBar({ camera, minPixelsPerCm }: ScaleBarProps) {
  const { lengthCm, label } = selectScaleBar(minPixelsPerCm, useUnitSystem());
  const widthStyle = useAnimatedStyle(() => ({ width: lengthCm * camera.get().pixelsPerCm }));
  return (
    <View accessible role="img" aria-label={strings.wall.scaleBar(label)} style={styles.container}>
      <Text variant="caption" color="onWall" allowFontScaling={false}>
        {label}
      </Text>
      <Animated.View style={[styles.bar, widthStyle]} />
    </View>
  );
}

// The floor's colour behind it keeps it legible when it lies over a work.
const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    right: gutter - spacing.xs,
    bottom: spacing.xs,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs / 2,
    pointerEvents: 'none',
    backgroundColor: palettes.light.floor,
  },
  bar: {
    height: spacing.xs,
    borderWidth: 1,
    borderTopWidth: 0,
    borderColor: palettes.light.onWall,
  },
});
