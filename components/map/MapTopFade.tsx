import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { mapPalettes } from '@/constants/map-colors';
import { useTheme } from '@/hooks/ui/use-theme';

/** Fades the map out under the status bar and the controls, so that both stay legible. */
export function MapTopFade({ height }: { height: number }) {
  const { land } = mapPalettes[useTheme().scheme];
  return (
    <View aria-hidden style={styles.fade}>
      <Svg width="100%" height={height}>
        <Defs>
          <LinearGradient id="map-top-fade" x1={0} y1={0} x2={0} y2={1}>
            <Stop offset={0} stopColor={land} stopOpacity={0.95} />
            <Stop offset={0.6} stopColor={land} stopOpacity={0.65} />
            <Stop offset={1} stopColor={land} stopOpacity={0} />
          </LinearGradient>
        </Defs>
        <Rect width="100%" height={height} fill="url(#map-top-fade)" />
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  fade: { position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
});
