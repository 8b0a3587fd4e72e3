import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { palettes } from '@/constants/theme';
import { applyDrag } from '@/libs/editor/work-position';
import { projectRect } from '@/libs/wall/camera';

import type { DraggableProps } from './DraggableWork';

const LINE_WIDTH = 2;

/** Solid around the selected work, and dashed around one that overlaps or overhangs. */
export function WorkOutline({
  sceneWork,
  drag,
  camera,
  viewport,
  kind,
}: DraggableProps & { kind: 'selected' | 'conflict' }) {
  const { work, ...rect } = sceneWork;
  const { id } = work;
  // Sized and not scaled, so that the line keeps its width at every zoom.
  const frameStyle = useAnimatedStyle(() =>
    projectRect(applyDrag(rect, id, drag.get()), camera.get(), viewport),
  );
  return (
    <Animated.View style={[styles.frame, frameStyle]}>
      <View style={[styles.line, styles[kind]]} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  frame: { position: 'absolute' },
  line: { position: 'absolute', borderWidth: LINE_WIDTH },
  selected: { inset: -2.5 * LINE_WIDTH, borderColor: palettes.light.accent },
  conflict: { inset: -LINE_WIDTH, borderColor: palettes.light.error, borderStyle: 'dashed' },
});
