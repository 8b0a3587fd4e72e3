import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import type { Projection } from '@/hooks/wall/use-projected-style';

import { Floor } from './Floor';

/** The floor band at the bottom of its parent. It leaves the view as the camera pans upwards. */
export function ProjectedFloor({
  camera,
  height,
}: Pick<Projection, 'camera'> & { height: number }) {
  const scrollStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: camera.get().scrollY }],
  }));
  return (
    <Animated.View style={[styles.floor, scrollStyle]}>
      <Floor height={height} />
    </Animated.View>
  );
}

const styles = StyleSheet.create({ floor: { position: 'absolute', left: 0, right: 0, bottom: 0 } });
