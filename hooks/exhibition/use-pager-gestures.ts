import { useEffect, useState } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useAnimatedReaction, useSharedValue, withTiming } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { transitionTiming } from '@/constants/motion';
import { clampOffset, IDENTITY_TRANSFORM, zoomImage } from '@/libs/exhibition/image-transform';
import type { Size } from '@/libs/images/size';

const DOUBLE_TAP_ZOOM = 2.5;
const MAX_DOUBLE_TAP_DISTANCE = 32;
/** A swipe counts as going on for this long at the speed of its release. */
const SWIPE_PROJECTION_SECONDS = 0.25;
/** In pages, past the first and the last. */
const MAX_OVERSCROLL = 0.15;

interface PagerOptions {
  index: number;
  pageCount: number;
  /** The current page's image, which is centred in `frameSize`. */
  imageSize: Size;
  frameSize: Size;
  onIndexChange: (index: number) => void;
}

/** Pinch and double tap zoom the current image. A drag moves it if zoomed, and else turns the page. */
export function usePagerGestures({
  index,
  pageCount,
  imageSize,
  frameSize,
  onIndexChange,
}: PagerOptions) {
  const [isZoomed, setIsZoomed] = useState(false);
  const transform = useSharedValue(IDENTITY_TRANSFORM);
  const pagePosition = useSharedValue(index);

  useEffect(() => {
    transform.set(IDENTITY_TRANSFORM);
    pagePosition.set(withTiming(index, transitionTiming));
  }, [index, transform, pagePosition]);

  useAnimatedReaction(
    () => transform.get().zoom > 1,
    (current, previous) => {
      if (current !== previous) scheduleOnRN(setIsZoomed, current);
    },
  );

  const pinch = usePinchGesture({
    onActivate: () => pagePosition.set(withTiming(index, transitionTiming)),
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      const target = zoomImage(transform.get(), scaleChange, { x: focalX, y: focalY }, frameSize);
      transform.set(clampOffset(target, imageSize, frameSize));
    },
  });

  const pan = usePanGesture({
    averageTouches: true,
    onUpdate: ({ changeX, changeY, numberOfPointers }) => {
      const { zoom, x, y } = transform.get();
      if (zoom > 1) {
        transform.set(clampOffset({ zoom, x: x + changeX, y: y + changeY }, imageSize, frameSize));
      } else if (numberOfPointers === 1) {
        const position = pagePosition.get() - changeX / frameSize.width;
        pagePosition.set(clamp(position, -MAX_OVERSCROLL, pageCount - 1 + MAX_OVERSCROLL));
      }
    },
    onDeactivate: ({ velocityX }) => {
      if (transform.get().zoom > 1 || pagePosition.get() === index) return;
      const projected =
        pagePosition.get() - (velocityX * SWIPE_PROJECTION_SECONDS) / frameSize.width;
      const nextIndex = clamp(
        Math.round(projected),
        Math.max(index - 1, 0),
        Math.min(index + 1, pageCount - 1),
      );
      pagePosition.set(withTiming(nextIndex, transitionTiming));
      scheduleOnRN(onIndexChange, nextIndex);
    },
  });

  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    maxDistance: MAX_DOUBLE_TAP_DISTANCE,
    onActivate: ({ x, y }) => {
      const zoomed = zoomImage(IDENTITY_TRANSFORM, DOUBLE_TAP_ZOOM, { x, y }, frameSize);
      const target = transform.get().zoom > 1 ? IDENTITY_TRANSFORM : zoomed;
      transform.set(withTiming(clampOffset(target, imageSize, frameSize), transitionTiming));
    },
  });

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    transform,
    pagePosition,
    isZoomed,
  };
}
