import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';

import { outlineWidth, palettes, spacing } from '@/constants/theme';
import { useCropGestures } from '@/hooks/editor/use-crop-gestures';
import type { CropRect, LocalImage } from '@/libs/adapters/editor';
import { strings } from '@/libs/i18n/strings';
import type { Size } from '@/libs/images/size';

/** Leaves room around the image to grab a corner that lies on its edge. */
const MARGIN = spacing.xl;
const HANDLE_SIZE = spacing.md;
const HANDLE_OFFSET = -HANDLE_SIZE / 2;
const HANDLE_POSITIONS = [
  { left: HANDLE_OFFSET, top: HANDLE_OFFSET },
  { right: HANDLE_OFFSET, top: HANDLE_OFFSET },
  { left: HANDLE_OFFSET, bottom: HANDLE_OFFSET },
  { right: HANDLE_OFFSET, bottom: HANDLE_OFFSET },
];

interface CropFrameProps {
  image: LocalImage;
  crop: SharedValue<CropRect>;
  availableSize: Size;
}

/** The whole image, dimmed outside the crop. */
export function CropFrame({ image, crop, availableSize }: CropFrameProps) {
  const imageSize = { width: image.width, height: image.height };
  const scale = Math.min(
    (availableSize.width - 2 * MARGIN) / image.width,
    (availableSize.height - 2 * MARGIN) / image.height,
  );
  const gesture = useCropGestures(crop, { imageSize, scale, margin: MARGIN });
  const frameStyle = useAnimatedStyle(() => {
    const { originX, originY, width, height } = crop.get();
    return {
      left: originX * scale,
      top: originY * scale,
      width: width * scale,
      height: height * scale,
    };
  });
  const scrimStyle = useAnimatedStyle(() => {
    const { originX, originY, width, height } = crop.get();
    return {
      borderLeftWidth: originX * scale,
      borderTopWidth: originY * scale,
      borderRightWidth: Math.max(0, imageSize.width - originX - width) * scale,
      borderBottomWidth: Math.max(0, imageSize.height - originY - height) * scale,
    };
  });

  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} style={styles.touchArea}>
        <View style={[styles.image, { width: image.width * scale, height: image.height * scale }]}>
          <Image aria-hidden source={image.uri} style={StyleSheet.absoluteFill} />
          <Animated.View style={[styles.scrim, scrimStyle]} />
          <Animated.View
            accessible
            role="img"
            aria-label={strings.editorExhibition.image.crop.frame}
            style={[styles.frame, frameStyle]}>
            {HANDLE_POSITIONS.map((position, index) => (
              <View key={index} style={[styles.handle, position]} />
            ))}
          </Animated.View>
        </View>
      </View>
    </GestureDetector>
  );
}

const { accent, onAccent, scrim } = palettes.dark;

const styles = StyleSheet.create({
  touchArea: { padding: MARGIN },
  image: { pointerEvents: 'none' },
  scrim: { position: 'absolute', inset: 0, borderColor: scrim },
  frame: { position: 'absolute', borderWidth: outlineWidth, borderColor: accent },
  handle: {
    position: 'absolute',
    width: HANDLE_SIZE,
    height: HANDLE_SIZE,
    borderWidth: outlineWidth,
    borderColor: onAccent,
    backgroundColor: accent,
  },
});
