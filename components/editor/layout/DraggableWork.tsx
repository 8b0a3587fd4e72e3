import { memo } from 'react';
import Animated, { useDerivedValue, type SharedValue } from 'react-native-reanimated';

import { WorkFace } from '@/components/wall/WorkFace';
import { useProjectedStyle, type Projection } from '@/hooks/wall/use-projected-style';
import type { EditorWork } from '@/libs/editor/types';
import { applyDrag, type Drag } from '@/libs/editor/work-position';
import type { SceneWork } from '@/libs/wall/scene';
import { fitWork } from '@/libs/wall/works';

const LAYOUT_BOX = { width: 160, height: 160 };

export interface DraggableProps extends Projection {
  sceneWork: SceneWork<EditorWork>;
  drag: SharedValue<Drag | null>;
}

export const DraggableWork = memo(function DraggableWork({
  sceneWork,
  drag,
  ...projection
}: DraggableProps) {
  const { work, ...rect } = sceneWork;
  const { id } = work;
  const size = fitWork({ ...work, imageAspectRatio: null }, LAYOUT_BOX);
  const draggedRect = useDerivedValue(() => applyDrag(rect, id, drag.get()));
  const style = useProjectedStyle(projection, size, draggedRect);

  return (
    <Animated.View testID={`draggable-${id}`} style={style}>
      <WorkFace work={work} size={size} displayWidth={size.width} />
    </Animated.View>
  );
});
