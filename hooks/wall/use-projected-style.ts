import { useAnimatedStyle, type DerivedValue } from 'react-native-reanimated';

import type { Size } from '@/libs/images/size';
import { projectRect, type Camera, type Viewport } from '@/libs/wall/camera';
import type { SceneRect } from '@/libs/wall/scene';

export interface Projection {
  camera: DerivedValue<Camera>;
  viewport: Viewport;
}

/**
 * Styles that draw a view of a fixed `layoutSize` over `rect`.
 * Only its transform changes, so a gesture needs no layout pass and no larger backing store.
 */
export function useProjectedStyle(
  { camera, viewport }: Projection,
  layoutSize: Size,
  rect: SceneRect | DerivedValue<SceneRect>,
) {
  const { width, height } = layoutSize;
  const transformStyle = useAnimatedStyle(() => {
    const frame = projectRect('xCm' in rect ? rect : rect.get(), camera.get(), viewport);
    return {
      transform: [
        { translateX: frame.left + (frame.width - width) / 2 },
        { translateY: frame.top + (frame.height - height) / 2 },
        { scaleX: frame.width / width },
        { scaleY: frame.height / height },
      ],
    };
  });
  return [{ position: 'absolute', left: 0, top: 0, width, height } as const, transformStyle];
}
