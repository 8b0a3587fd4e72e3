import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { outlineWidth, sizes } from '@/constants/theme';
import { useTheme } from '@/hooks/ui/use-theme';

import { Icon, type IconName } from './Icon';

const SIZE = 112;

/** A picture frame hanging from a nail, around an icon. `tilted` suits errors. */
export function FrameDrawing({ icon, tilted }: { icon: IconName; tilted?: boolean }) {
  const { colors } = useTheme();
  const line = { stroke: colors.text, strokeWidth: outlineWidth };
  return (
    <View aria-hidden style={[styles.drawing, tilted && styles.tilted]}>
      <Svg width={SIZE} height={SIZE}>
        <Path d="M32 28 56 6l24 22" fill="none" {...line} />
        <Circle cx={56} cy={6} r={3.5} fill={colors.accent} {...line} />
        <Rect x={19} y={31} width={80} height={80} fill={colors.text} />
        <Rect x={16} y={28} width={80} height={80} fill={colors.card} {...line} />
        <Rect x={26} y={38} width={60} height={60} fill={colors.raised} {...line} />
      </Svg>
      <View style={styles.canvas}>
        <Icon name={icon} size={sizes.iconLarge} color="accentText" />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  drawing: { width: SIZE, height: SIZE },
  tilted: { transformOrigin: 'top', transform: [{ rotate: '6deg' }] },
  canvas: {
    position: 'absolute',
    left: 26,
    top: 38,
    width: 60,
    height: 60,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
