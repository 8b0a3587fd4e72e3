import Animated from 'react-native-reanimated';

import { palettes } from '@/constants/theme';
import { useProjectedStyle, type Projection } from '@/hooks/wall/use-projected-style';
import type { SceneRect } from '@/libs/wall/scene';

/** One wall: a plain colour, which needs no bitmap however far it is enlarged. */
export function WallSurface({ wall, ...projection }: Projection & { wall: SceneRect }) {
  const style = useProjectedStyle(projection, projection.viewport, wall);
  return <Animated.View style={[style, { backgroundColor: palettes.light.wall }]} />;
}
