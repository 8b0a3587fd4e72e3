import { memo } from 'react';
import Animated from 'react-native-reanimated';

import { useUnitSystem } from '@/hooks/use-formats';
import { useProjectedStyle, type Projection } from '@/hooks/wall/use-projected-style';
import type { Schemas } from '@/libs/api/types';
import type { SceneWork } from '@/libs/wall/scene';
import { describeWork } from '@/libs/wall/works';

import { WorkFace } from './WorkFace';

const LAYOUT_LONG_SIDE = 200;

interface WallWorkProps extends Projection {
  sceneWork: SceneWork<Schemas['Work']>;
  /** The largest factor that the image must be sharp at. */
  maxPixelsPerCm: number;
  /** For screen readers; the stage's gestures handle touches. */
  onActivate: (work: Schemas['Work']) => void;
}

export const WallWork = memo(function WallWork({
  sceneWork,
  maxPixelsPerCm,
  onActivate,
  ...projection
}: WallWorkProps) {
  const unitSystem = useUnitSystem();
  const { work, ...rect } = sceneWork;
  const layoutPixelsPerCm = LAYOUT_LONG_SIDE / Math.max(rect.widthCm, rect.heightCm);
  const size = {
    width: rect.widthCm * layoutPixelsPerCm,
    height: rect.heightCm * layoutPixelsPerCm,
  };
  const style = useProjectedStyle(projection, size, rect);

  return (
    <Animated.View
      accessible
      role="button"
      aria-label={describeWork(work, unitSystem)}
      accessibilityActions={[{ name: 'activate' }]}
      onAccessibilityAction={() => onActivate(work)}
      // A double tap is the `activate` action only on Android.
      onAccessibilityTap={() => onActivate(work)}
      style={style}>
      <WorkFace work={work} size={size} displayWidth={rect.widthCm * maxPixelsPerCm} />
    </Animated.View>
  );
});
