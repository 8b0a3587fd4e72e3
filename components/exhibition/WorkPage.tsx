import { StyleSheet } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { WorkFace } from '@/components/wall/WorkFace';
import { gutter } from '@/constants/theme';
import type { Schemas } from '@/libs/api/types';
import {
  IDENTITY_TRANSFORM,
  MAX_IMAGE_ZOOM,
  type ImageTransform,
} from '@/libs/exhibition/image-transform';
import type { Size } from '@/libs/images/size';
import { fitWork } from '@/libs/wall/works';

export function getImageSize(work: Schemas['Work'], { width, height }: Size): Size {
  return fitWork(work, {
    width: Math.max(width - 2 * gutter, 0),
    height: Math.max(height - 2 * gutter, 0),
  });
}

interface WorkPageProps {
  work: Schemas['Work'];
  index: number;
  frameSize: Size;
  /** The fractional index of the page in view. */
  pagePosition: SharedValue<number>;
  /** Null for the pages beside the current one. */
  transform: SharedValue<ImageTransform> | null;
  isZoomed: boolean;
}

export function WorkPage({
  work,
  index,
  frameSize,
  pagePosition,
  transform,
  isZoomed,
}: WorkPageProps) {
  const size = getImageSize(work, frameSize);
  const animatedStyle = useAnimatedStyle(() => {
    const { zoom, x, y } = transform?.get() ?? IDENTITY_TRANSFORM;
    const pageOffset = (index - pagePosition.get()) * frameSize.width;
    return { transform: [{ translateX: pageOffset + x }, { translateY: y }, { scale: zoom }] };
  });
  return (
    <Animated.View style={[styles.page, animatedStyle]}>
      <WorkFace
        work={work}
        size={size}
        displayWidth={size.width * (isZoomed ? MAX_IMAGE_ZOOM : 1)}
      />
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  page: { position: 'absolute', inset: 0, alignItems: 'center', justifyContent: 'center' },
});
