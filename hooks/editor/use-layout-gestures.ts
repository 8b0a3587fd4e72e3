import { useEffect, useMemo } from 'react';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
} from 'react-native-gesture-handler';
import { useSharedValue } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { spacing } from '@/constants/theme';
import type { WallCamera } from '@/hooks/wall/use-wall-camera';
import type { EditorWall, EditorWork } from '@/libs/editor/types';
import {
  constrainPosition,
  snapToCenterLine,
  type Drag,
  type WorkPosition,
} from '@/libs/editor/work-position';
import { unprojectPoint } from '@/libs/wall/camera';
import { findWorkAt, type Scene, type SceneWork } from '@/libs/wall/scene';

const HIT_TOLERANCE = spacing.md;
const SNAP_TOLERANCE = spacing.xxs;
const MIN_DRAG_DISTANCE = spacing.xxs;

export interface LayoutCallbacks {
  onSelect: (workId: string) => void;
  onMove: (workId: string, position: WorkPosition) => void;
}

/** Dragging a work moves it and dragging the wall scrolls, both on the UI thread. */
export function useLayoutGestures(
  { widthCm, heightCm }: EditorWall,
  scene: Scene<EditorWork>,
  { camera, viewport, panBy, zoomBy }: WallCamera,
  { onSelect, onMove }: LayoutCallbacks,
) {
  // Worklets copy what they capture to the UI thread, so they get geometry without captions.
  const targets = useMemo(
    () =>
      scene.works.map(({ work, ...rect }) => ({
        ...rect,
        work: { id: work.id, isOnFloor: work.displayType === 'floor' },
      })),
    [scene],
  );
  const touchedTarget = useSharedValue<SceneWork<{ id: string; isOnFloor: boolean }> | null>(null);
  const drag = useSharedValue<Drag | null>(null);

  // A released work keeps its dragged position until the scene has that position too.
  useEffect(() => {
    if (drag.get()?.isReleased) drag.set(null);
  }, [drag, scene]);

  const pan = usePanGesture({
    testID: 'layout-pan',
    minDistance: MIN_DRAG_DISTANCE,
    maxPointers: 1,
    onBegin: ({ x, y }) => {
      const point = unprojectPoint({ x, y }, camera.get(), viewport);
      const target = findWorkAt(targets, point, HIT_TOLERANCE / camera.get().pixelsPerCm);
      touchedTarget.set(target ?? null);
      if (target) scheduleOnRN(onSelect, target.work.id);
    },
    onUpdate: ({ changeX, changeY, translationX, translationY }) => {
      const target = touchedTarget.get();
      if (!target) return panBy(changeX, changeY);
      const { pixelsPerCm } = camera.get();
      const xCm = Math.round(target.xCm + translationX / pixelsPerCm);
      const yCm = Math.round(target.yCm - translationY / pixelsPerCm);
      const rect = snapToCenterLine({ ...target, xCm, yCm }, targets, SNAP_TOLERANCE / pixelsPerCm);
      const position = constrainPosition(rect, target.work.isOnFloor, { widthCm, heightCm });
      drag.set({ ...position, workId: target.work.id, isReleased: false });
    },
    onDeactivate: ({ canceled }) => {
      const current = drag.get();
      if (!current || current.isReleased) return;
      drag.set(canceled ? null : { ...current, isReleased: true });
      if (!canceled) scheduleOnRN(onMove, current.workId, { xCm: current.xCm, yCm: current.yCm });
    },
  });

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange, focalX, focalY }) => {
      zoomBy(scaleChange, { x: focalX, y: focalY });
    },
  });

  return { gesture: useSimultaneousGestures(pan, pinch), drag };
}
