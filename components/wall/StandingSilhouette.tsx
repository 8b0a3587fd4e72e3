import { StyleSheet } from 'react-native';
import Animated, {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useDerivedValue,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { Text } from '@/components/ui/Text';
import { durationsMs, spacing } from '@/constants/theme';
import { useUnitSystem } from '@/hooks/use-formats';
import { useProjectedStyle, type Projection } from '@/hooks/wall/use-projected-style';
import { strings } from '@/libs/i18n/strings';
import { projectRect } from '@/libs/wall/camera';
import { formatBodyHeight } from '@/libs/wall/lengths';
import { SILHOUETTE_HEIGHT_CM, SILHOUETTE_WIDTH_CM, type Span } from '@/libs/wall/scene';
import { positionSilhouette } from '@/libs/wall/silhouette-position';

import { Silhouette } from './Silhouette';

/** The SVG is drawn once at this size and then scaled. */
const LAYOUT_SIZE = { width: SILHOUETTE_WIDTH_CM * 3, height: SILHOUETTE_HEIGHT_CM * 3 };
const LABEL_WIDTH = 64;
/** The least space between the text and the sides of the label. */
const LABEL_PADDING = spacing.xs;
const OUTLINE_FADE_DISTANCE = 48;

/** Keeps the silhouette in view: solid between works, and an outline where it has to cover one. */
export function StandingSilhouette({
  freeSpans,
  ...projection
}: Projection & { freeSpans: Span[] }) {
  const { camera, viewport } = projection;
  const heightLabel = formatBodyHeight(SILHOUETTE_HEIGHT_CM, useUnitSystem());
  const position = useDerivedValue(() => {
    const { scrollX, pixelsPerCm } = camera.get();
    const visibleSpan = {
      startCm: scrollX / pixelsPerCm,
      endCm: (scrollX + viewport.width) / pixelsPerCm,
    };
    return positionSilhouette(freeSpans, visibleSpan);
  });

  // It fades in at a new position; sliding there would carry it across the works.
  const opacity = useSharedValue(1);
  useAnimatedReaction(
    () => position.get().freeSpan,
    (current, previous) => {
      const isSameSpan =
        current && previous && current.startCm < previous.endCm && previous.startCm < current.endCm;
      if (!current || isSameSpan) return;
      opacity.set(
        withSequence(
          withTiming(0, { duration: 0 }),
          withTiming(1, { duration: durationsMs.transition }),
        ),
      );
    },
  );

  const rect = useDerivedValue(() => position.get().rect);
  const frameStyle = useProjectedStyle(projection, LAYOUT_SIZE, rect);
  const solidStyle = useAnimatedStyle(() => ({
    opacity: position.get().freeSpan ? opacity.get() : 0,
  }));
  // Without its feet in view the outline gives no scale, and only disturbs a close look.
  const outlineStyle = useAnimatedStyle(() => ({
    opacity: position.get().freeSpan
      ? 0
      : clamp(1 - camera.get().scrollY / OUTLINE_FADE_DISTANCE, 0, 1),
  }));
  const labelStyle = useAnimatedStyle(() => {
    const { left, top, width } = projectRect(rect.get(), camera.get(), viewport);
    // Cut off by the edge of the view, "170 cm" would read as another height.
    const translateX = clamp(
      left + (width - LABEL_WIDTH) / 2,
      -LABEL_PADDING,
      viewport.width - LABEL_WIDTH + LABEL_PADDING,
    );
    return {
      opacity: position.get().freeSpan ? opacity.get() : 0,
      transform: [{ translateX }, { translateY: top }],
    };
  });

  return (
    <>
      <Animated.View
        accessible
        role="img"
        aria-label={strings.wall.silhouette(heightLabel)}
        style={[frameStyle, styles.noPointerEvents]}>
        <Animated.View style={[StyleSheet.absoluteFill, solidStyle]}>
          <Silhouette />
        </Animated.View>
        <Animated.View style={[StyleSheet.absoluteFill, outlineStyle]}>
          <Silhouette isOutlined />
        </Animated.View>
      </Animated.View>
      <Animated.View
        aria-hidden
        testID="silhouette-label"
        style={[styles.label, styles.noPointerEvents, labelStyle]}>
        <Text variant="caption" color="onWallSecondary" centered allowFontScaling={false}>
          {heightLabel}
        </Text>
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  noPointerEvents: { pointerEvents: 'none' },
  label: { position: 'absolute', left: 0, top: -spacing.lg, width: LABEL_WIDTH },
});
