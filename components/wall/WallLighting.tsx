import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { palettes } from '@/constants/theme';

/** Light that falls off from the ceiling to the floor. It fills its parent, behind the works. */
export function WallLighting() {
  const gradientId = useId();
  const { card, onWall } = palettes.light;
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      <Svg width="100%" height="100%">
        <Defs>
          <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={card} stopOpacity={0.1} />
            <Stop offset={0.3} stopColor={card} stopOpacity={0.35} />
            <Stop offset={0.7} stopColor={card} stopOpacity={0} />
            <Stop offset={0.7} stopColor={onWall} stopOpacity={0} />
            <Stop offset={1} stopColor={onWall} stopOpacity={0.05} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
