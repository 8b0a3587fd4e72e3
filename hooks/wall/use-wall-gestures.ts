import {
  useCompetingGestures,
  useExclusiveGestures,
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { withDecay } from 'react-native-reanimated';

import { sizes } from '@/constants/theme';
import { getScrollLimits, unprojectPoint, zoomCamera, type ScreenPoint } from '@/libs/wall/camera';
import { getFocusCamera, getInitialCamera } from '@/libs/wall/camera-framing';
import { findWorkAt, type Scene } from '@/libs/wall/scene';

import type { WallCamera } from './use-wall-camera';

const MAX_TAP_DISTANCE = 12;
const MAX_DOUBLE_TAP_DELAY_MS = 250;
/** A double tap that would change the factor by less than this ratio zooms back out instead. */
const FOCUSED_TOLERANCE = 0.05;

/** Pan and pinch run on the UI thread; taps run on the JavaScript thread, which has the works. */
export function useWallGestures<Work>(
  scene: Scene<Work>,
  wallCamera: WallCamera,
  onWorkPress: (work: Work) => void,
) {
  const { bounds } = scene;
  const { camera, viewport, pixelsPerCm, scrollX, scrollY, panBy, zoomBy, animateCamera } =
    wallCamera;

  const pan = usePanGesture({
    testID: 'wall-pan',
    averageTouches: true,
    // A touch stops the camera where it is.
    onBegin: () => panBy(0, 0),
    onUpdate: ({ changeX, changeY }) => panBy(changeX, changeY),
    onDeactivate: ({ velocityX, velocityY }) => {
      const { minX, maxX, maxY } = getScrollLimits(pixelsPerCm.get(), bounds, viewport);
      scrollX.set(withDecay({ velocity: -velocityX, clamp: [minX, maxX] }));
      scrollY.set(withDecay({ velocity: velocityY, clamp: [0, maxY] }));
    },
  });

  const pinch = usePinchGesture({
    testID: 'wall-pinch',
    onUpdate: ({ scaleChange, focalX, focalY }) => zoomBy(scaleChange, { x: focalX, y: focalY }),
  });

  function findTappedWork(point: ScreenPoint) {
    const current = camera.get();
    const toleranceCm = sizes.touchTarget / 2 / current.pixelsPerCm;
    return findWorkAt(scene.works, unprojectPoint(point, current, viewport), toleranceCm);
  }

  const doubleTap = useTapGesture({
    runOnJS: true,
    numberOfTaps: 2,
    maxDelay: MAX_DOUBLE_TAP_DELAY_MS,
    maxDistance: MAX_TAP_DISTANCE * 3,
    onActivate: (point) => {
      const current = camera.get();
      const sceneWork = findTappedWork(point);
      const focus = sceneWork && getFocusCamera(sceneWork, viewport);
      const zoomOutRatio = getInitialCamera(scene, viewport).pixelsPerCm / current.pixelsPerCm;
      const isNewFocus =
        focus && Math.abs(focus.pixelsPerCm / current.pixelsPerCm - 1) > FOCUSED_TOLERANCE;
      animateCamera(isNewFocus ? focus : zoomCamera(current, zoomOutRatio, point, viewport));
    },
  });

  const singleTap = useTapGesture({
    runOnJS: true,
    maxDistance: MAX_TAP_DISTANCE,
    onActivate: (point) => {
      const sceneWork = findTappedWork(point);
      if (sceneWork) onWorkPress(sceneWork.work);
    },
  });

  return useCompetingGestures(
    useSimultaneousGestures(pan, pinch),
    useExclusiveGestures(doubleTap, singleTap),
  );
}
