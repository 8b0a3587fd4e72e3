import { memo, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import Svg, { Circle, Line, Path, Text as SvgText } from 'react-native-svg';

import { fonts, outlineWidth, typography } from '@/constants/theme';
import { useSmoothAngle } from '@/hooks/guidance/use-smooth-angle';
import { useTheme } from '@/hooks/ui/use-theme';
import { strings } from '@/libs/i18n/strings';

const VIEW_BOX = '-66 -66 132 132';
const TICK_ANGLES = Array.from({ length: 33 }, (_, index) => (index + 2) * 10);

const Dial = memo(function Dial() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Circle r={65} fill={colors.card} stroke={colors.text} strokeWidth={outlineWidth} />
      {TICK_ANGLES.map((angle) => (
        <Line
          key={angle}
          y1={-59}
          y2={angle % 90 === 0 ? -51 : -55}
          stroke={angle % 90 === 0 ? colors.text : colors.fieldOutline}
          strokeWidth={angle % 90 === 0 ? outlineWidth : 1}
          transform={`rotate(${angle})`}
        />
      ))}
      <SvgText
        y={-50}
        textAnchor="middle"
        fill={colors.accentText}
        fontFamily={fonts.sansBold}
        fontSize={typography.label.fontSize}>
        {strings.guidance.north}
      </SvgText>
    </Svg>
  );
});

const Arrow = memo(function Arrow() {
  const { colors } = useTheme();
  return (
    <Svg width="100%" height="100%" viewBox={VIEW_BOX}>
      <Path
        d="M0-41 25 30 0 16-25 30Z"
        fill={colors.accent}
        stroke={colors.onAccent}
        strokeWidth={2}
        strokeLinejoin="round"
      />
    </Svg>
  );
});

interface CompassProps {
  /** Degrees from north to the destination. */
  bearing: number;
  heading: SharedValue<number>;
  size: number;
}

export function Compass({ bearing, heading, size }: CompassProps) {
  const [smoothBearing, turnTo] = useSmoothAngle(bearing);
  useEffect(() => turnTo(bearing), [bearing, turnTo]);
  const dialStyle = useAnimatedStyle(() => ({ transform: [{ rotate: `${-heading.get()}deg` }] }));
  const arrowStyle = useAnimatedStyle(() => ({
    transform: [{ rotate: `${smoothBearing.get() - heading.get()}deg` }],
  }));

  const { directions, compassLabel } = strings.guidance;
  const direction = directions[Math.round(bearing / 45) % directions.length];
  return (
    <View
      accessible
      role="img"
      aria-label={compassLabel(`${direction}`)}
      style={{ width: size, height: size }}>
      <Animated.View style={[StyleSheet.absoluteFill, dialStyle]}>
        <Dial />
      </Animated.View>
      <Animated.View testID="compass-arrow" style={[StyleSheet.absoluteFill, arrowStyle]}>
        <Arrow />
      </Animated.View>
    </View>
  );
}
