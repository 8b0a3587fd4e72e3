import { useMemo, useState } from 'react';
import { useWindowDimensions, View, type AccessibilityActionEvent } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';

import { Card } from '@/components/ui/Card';
import { gutter, outlineWidth, radii, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/ui/use-theme';
import { useUnitSystem } from '@/hooks/use-formats';
import type { WallCamera } from '@/hooks/wall/use-wall-camera';
import type { Schemas } from '@/libs/api/types';
import { playSelectionHaptic } from '@/libs/haptics/haptics';
import { strings } from '@/libs/i18n/strings';
import { clampScroll } from '@/libs/wall/camera';
import { centerCamera, getStripCamera } from '@/libs/wall/camera-framing';
import type { Scene } from '@/libs/wall/scene';
import { describeWork } from '@/libs/wall/works';

import { OverviewDrawing } from './OverviewDrawing';

const STRIP_HEIGHT = 60;
const MIN_MARKER_WIDTH = 10;

interface WallOverviewProps {
  scene: Scene<Schemas['Work']>;
  wallCamera: WallCamera;
}

/**
 * All walls in a strip that marks the visible part and moves the camera on a tap or drag. To a
 * screen reader it is a slider over the works, which also reaches those that are not mounted.
 */
export function WallOverview({ scene, wallCamera }: WallOverviewProps) {
  const styles = useStyles();
  const unitSystem = useUnitSystem();
  const { bounds, works } = scene;
  const { camera, viewport, setCamera, animateCamera } = wallCamera;
  const width = useWindowDimensions().width - 2 * (gutter + outlineWidth + spacing.xxs);
  const strip = useMemo(() => ({ width, height: STRIP_HEIGHT }), [width]);
  const stripCamera = useMemo(() => getStripCamera(scene, strip), [scene, strip]);
  const [workIndex, setWorkIndex] = useState(0);
  const currentWork = works[workIndex]?.work;

  function getCameraAt(stripX: number) {
    'worklet';
    const current = camera.get();
    const xCm = (stripX + stripCamera.scrollX) / stripCamera.pixelsPerCm;
    return clampScroll(
      { ...current, scrollX: xCm * current.pixelsPerCm - viewport.width / 2 },
      bounds,
      viewport,
    );
  }

  const drag = usePanGesture({ onUpdate: ({ x }) => setCamera(getCameraAt(x)) });
  const tap = useTapGesture({
    runOnJS: true,
    onActivate: ({ x }) => {
      playSelectionHaptic();
      animateCamera(getCameraAt(x));
    },
  });
  const gesture = useCompetingGestures(drag, tap);

  function stepThroughWorks({ nativeEvent }: AccessibilityActionEvent) {
    const nextIndex = workIndex + (nativeEvent.actionName === 'increment' ? 1 : -1);
    const nextWork = works[nextIndex];
    if (!nextWork) return;
    setWorkIndex(nextIndex);
    animateCamera(centerCamera(nextWork, camera.get().pixelsPerCm, viewport));
  }

  const markerStyle = useAnimatedStyle(() => {
    const { pixelsPerCm, scrollX } = camera.get();
    const ratio = stripCamera.pixelsPerCm / pixelsPerCm;
    const markerWidth = clamp(viewport.width * ratio, MIN_MARKER_WIDTH, width);
    const left = clamp(scrollX * ratio - stripCamera.scrollX, 0, width - markerWidth);
    return { width: markerWidth, transform: [{ translateX: left }] };
  });

  return (
    <Card style={styles.card}>
      <GestureDetector gesture={gesture}>
        <View
          accessible
          // iOS sends no increment or decrement to a view with role="slider".
          accessibilityRole="adjustable"
          aria-label={strings.wall.overview}
          aria-valuemin={0}
          aria-valuemax={works.length}
          aria-valuenow={workIndex}
          aria-valuetext={
            currentWork &&
            `${strings.wall.workPosition(workIndex + 1, works.length)}: ${describeWork(currentWork, unitSystem)}`
          }
          accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
          onAccessibilityAction={stepThroughWorks}
          style={strip}>
          <OverviewDrawing scene={scene} camera={stripCamera} viewport={strip} />
          <Animated.View style={[styles.marker, markerStyle]} />
        </View>
      </GestureDetector>
    </Card>
  );
}

const useStyles = createStyleHook((colors) => ({
  card: { marginHorizontal: gutter, marginTop: spacing.sm, padding: spacing.xxs },
  marker: {
    position: 'absolute',
    left: 0,
    top: 0,
    bottom: 0,
    borderWidth: 2,
    borderRadius: radii.control,
    borderColor: colors.accent,
  },
}));
