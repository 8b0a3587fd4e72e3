import { useEffect, type ReactNode } from 'react';
import { View, type DimensionValue, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { radii, spacing } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';
import { strings } from '@/libs/i18n/strings';

const PULSE_DURATION_MS = 800;

/** Pulses the placeholders inside it together, and reads as one "Loading" element. */
export function PlaceholderGroup({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={strings.common.loading}
      style={[{ gap: spacing.sm }, style, pulseStyle]}>
      {children}
    </Animated.View>
  );
}

export function Placeholder({
  width = '100%',
  height,
}: {
  width?: DimensionValue;
  height: number;
}) {
  const { colors } = useTheme();
  return (
    <View
      style={{
        width,
        height,
        borderRadius: radii.control,
        backgroundColor: colors.outline,
        opacity: 0.6,
      }}
    />
  );
}
