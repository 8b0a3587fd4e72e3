import { useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import {
  clamp,
  useAnimatedReaction,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { durationsMs } from '@/constants/theme';

export const MAX_IMAGE_ZOOM = 5;
const DOUBLE_TAP_ZOOM = 2.5;

interface Size {
  width: number;
  height: number;
}

/** Pinch, pan and double tap for an image of `imageSize` that is centred in `frameSize`. */
export function useImageZoom(
  imageSize: Size,
  frameSize: Size,
  onZoomChange: (isZoomed: boolean) => void,
) {
  const [isZoomed, setIsZoomed] = useState(false);
  const transform = useSharedValue({ zoom: 1, x: 0, y: 0 });

  function clampTransform(zoom: number, x: number, y: number) {
    'worklet';
    const maxX = Math.max(imageSize.width * zoom - frameSize.width, 0) / 2;
    const maxY = Math.max(imageSize.height * zoom - frameSize.height, 0) / 2;
    return { zoom, x: clamp(x, -maxX, maxX), y: clamp(y, -maxY, maxY) };
  }

  function zoomAbout(zoom: number, focusX: number, focusY: number) {
    'worklet';
    const current = transform.get();
    const ratio = zoom / current.zoom;
    const offsetX = (focusX - frameSize.width / 2) * (1 - ratio);
    const offsetY = (focusY - frameSize.height / 2) * (1 - ratio);
    return clampTransform(zoom, current.x * ratio + offsetX, current.y * ratio + offsetY);
  }

  useAnimatedReaction(
    () => transform.get().zoom > 1,
    (current, previous) => {
      if (previous === null || current === previous) return;
      scheduleOnRN(setIsZoomed, current);
      scheduleOnRN(onZoomChange, current);
    },
  );

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const zoom = clamp(transform.get().zoom * scaleChange, 1, MAX_IMAGE_ZOOM);
      transform.set(zoomAbout(zoom, focalX, focalY));
    },
  });
  // While it is disabled, a swipe reaches the list and turns the page.
  const pan = usePanGesture({
    enabled: isZoomed,
    averageTouches: true,
    onUpdate: ({ changeX, changeY }) => {
      const { zoom, x, y } = transform.get();
      transform.set(clampTransform(zoom, x + changeX, y + changeY));
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: 32,
    onActivate: ({ x, y }) => {
      const target = zoomAbout(transform.get().zoom > 1 ? 1 : DOUBLE_TAP_ZOOM, x, y);
      transform.set(withTiming(target, { duration: durationsMs.transition }));
    },
  });

  const zoomStyle = useAnimatedStyle(() => {
    const { zoom, x, y } = transform.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });
  return { gesture: useSimultaneousGestures(pinch, pan, doubleTap), zoomStyle, isZoomed };
}
