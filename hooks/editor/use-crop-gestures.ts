import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { useSharedValue, type SharedValue } from 'react-native-reanimated';

import { sizes } from '@/constants/theme';
import type { CropRect } from '@/libs/adapters/editor';
import {
  CROP_CENTER,
  dragCropCorner,
  findCropCorner,
  moveCrop,
  scaleCrop,
  type Anchor,
} from '@/libs/editor/crop';
import type { Size } from '@/libs/images/size';

const CORNER_TOLERANCE = sizes.touchTarget * 0.75;

interface CropView {
  imageSize: Size;
  /** Points on screen per image pixel. */
  scale: number;
  /** From the edge of the view that detects the gestures to the edge of the image. */
  margin: number;
}

/** Dragging a corner resizes the frame, dragging elsewhere moves it, and pinching scales it. */
export function useCropGestures(
  crop: SharedValue<CropRect>,
  { imageSize, scale, margin }: CropView,
) {
  const draggedCorner = useSharedValue<Anchor | null>(null);

  const pan = usePanGesture({
    minDistance: 0,
    maxPointers: 1,
    onBegin: ({ x, y }) => {
      const point = { x: (x - margin) / scale, y: (y - margin) / scale };
      draggedCorner.set(findCropCorner(crop.get(), point, CORNER_TOLERANCE / scale));
    },
    onUpdate: ({ changeX, changeY }) => {
      const corner = draggedCorner.get();
      const delta = { x: changeX / scale, y: changeY / scale };
      crop.set(
        corner
          ? dragCropCorner(crop.get(), corner, delta, imageSize)
          : moveCrop(crop.get(), delta.x, delta.y, imageSize),
      );
    },
  });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      crop.set(scaleCrop(crop.get(), scaleChange, CROP_CENTER, imageSize));
    },
  });

  return useSimultaneousGestures(pan, pinch);
}
