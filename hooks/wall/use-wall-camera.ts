import { useState } from 'react';
import {
  useAnimatedReaction,
  useDerivedValue,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { transitionTiming } from '@/constants/motion';
import {
  clampScroll,
  zoomCamera,
  type Camera,
  type ScreenPoint,
  type Viewport,
} from '@/libs/wall/camera';
import { getInitialCamera } from '@/libs/wall/camera-framing';
import { getCameraWindow, isSameWindow, type CameraWindow } from '@/libs/wall/camera-window';
import type { Scene } from '@/libs/wall/scene';

export type WallCamera = ReturnType<typeof useWallCamera>;

/** The camera lives in shared values; React sees only its coarse `cameraWindow`. */
export function useWallCamera(scene: Scene<unknown>) {
  const { bounds, walls } = scene;
  const [viewport, setViewport] = useState<Viewport>({ width: 0, height: 0 });
  const [cameraWindow, setCameraWindow] = useState<CameraWindow | null>(null);
  const pixelsPerCm = useSharedValue(1);
  const scrollX = useSharedValue(0);
  const scrollY = useSharedValue(0);

  // Gestures read this: `camera` lags behind when pan and pinch both update in one frame.
  function readCamera(): Camera {
    'worklet';
    return { pixelsPerCm: pixelsPerCm.get(), scrollX: scrollX.get(), scrollY: scrollY.get() };
  }
  const camera = useDerivedValue(readCamera);

  useAnimatedReaction(
    () => (viewport.width > 0 ? getCameraWindow(camera.get(), viewport, walls) : null),
    (current, previous) => {
      if (current && !(previous && isSameWindow(current, previous))) {
        scheduleOnRN(setCameraWindow, current);
      }
    },
  );

  /** Also cancels any animation in progress. */
  function setCamera(target: Camera) {
    'worklet';
    pixelsPerCm.set(target.pixelsPerCm);
    scrollX.set(target.scrollX);
    scrollY.set(target.scrollY);
  }

  function panBy(changeX: number, changeY: number) {
    'worklet';
    const current = readCamera();
    const target = {
      ...current,
      scrollX: current.scrollX - changeX,
      scrollY: current.scrollY + changeY,
    };
    setCamera(clampScroll(target, bounds, viewport));
  }

  function zoomBy(ratio: number, focus: ScreenPoint) {
    'worklet';
    setCamera(clampScroll(zoomCamera(readCamera(), ratio, focus, viewport), bounds, viewport));
  }

  // All three are linear in time, so the point that a zoom is about stays still.
  function animateCamera(target: Camera) {
    const clampedTarget = clampScroll(target, bounds, viewport);
    pixelsPerCm.set(withTiming(clampedTarget.pixelsPerCm, transitionTiming));
    scrollX.set(withTiming(clampedTarget.scrollX, transitionTiming));
    scrollY.set(withTiming(clampedTarget.scrollY, transitionTiming));
  }

  function resizeViewport(size: Viewport) {
    // A screen that another covers can be laid out with no size.
    if (size.width <= 0 || size.height <= 0) return;
    const target = cameraWindow
      ? clampScroll(camera.get(), bounds, size)
      : getInitialCamera(scene, size);
    setCamera(target);
    setViewport(size);
    setCameraWindow(getCameraWindow(target, size, walls));
  }

  return {
    camera,
    cameraWindow,
    viewport,
    pixelsPerCm,
    scrollX,
    scrollY,
    setCamera,
    panBy,
    zoomBy,
    animateCamera,
    resizeViewport,
  };
}
