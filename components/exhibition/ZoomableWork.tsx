import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';

import { WorkFace } from '@/components/wall/WorkFace';
import { gutter } from '@/constants/theme';
import { MAX_IMAGE_ZOOM, useImageZoom } from '@/hooks/exhibition/use-image-zoom';
import type { Schemas } from '@/libs/api/types';
import { fitWork } from '@/libs/wall/works';

interface ZoomableWorkProps {
  work: Schemas['Work'];
  frameSize: { width: number; height: number };
  onZoomChange: (isZoomed: boolean) => void;
}

export function ZoomableWork({ work, frameSize, onZoomChange }: ZoomableWorkProps) {
  const size = fitWork(work, {
    width: frameSize.width - 2 * gutter,
    height: frameSize.height - 2 * gutter,
  });
  const { gesture, zoomStyle, isZoomed } = useImageZoom(size, frameSize, onZoomChange);
  return (
    <GestureDetector gesture={gesture} touchAction={isZoomed ? 'none' : 'pan-x'}>
      <View collapsable={false} style={[styles.frame, frameSize]}>
        <Animated.View testID="zoomable-work" style={zoomStyle}>
          <WorkFace
            work={work}
            size={size}
            displayWidth={size.width * (isZoomed ? MAX_IMAGE_ZOOM : 1)}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
});
