import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import type { MapCamera, MapViewHandle } from '@/libs/adapters/map';
import type { ViewSize } from '@/libs/map/camera';
import { createViewport, type Viewport } from '@/libs/map/viewport';

const FLIGHT_DURATION_MS = 700;

/** Tracks a map view's camera, and holds back a move until the view can carry it out. */
export function useMapCamera(
  initialCamera: MapCamera,
  size: ViewSize,
  onViewportChange?: (viewport: Viewport) => void,
) {
  const isMotionReduced = useReducedMotion();
  const viewRef = useRef<MapViewHandle>(null);
  const loadedViewRef = useRef<MapViewHandle>(null);
  const pendingCameraRef = useRef<MapCamera>(null);
  const [camera, setCamera] = useState(initialCamera);

  const reportViewport = useEffectEvent((viewport: Viewport) => onViewportChange?.(viewport));
  useEffect(() => reportViewport(createViewport(camera, size)), [camera, size]);

  function moveCamera(nextCamera: MapCamera, isAnimated: boolean) {
    if (viewRef.current && viewRef.current === loadedViewRef.current) {
      const durationMs = isAnimated && !isMotionReduced ? FLIGHT_DURATION_MS : 0;
      viewRef.current.moveCamera(nextCamera, durationMs);
    } else {
      pendingCameraRef.current = nextCamera;
    }
    // The destination is reported at once, so that its data loads during the flight.
    setCamera(nextCamera);
  }

  function handleLoad() {
    loadedViewRef.current = viewRef.current;
    if (pendingCameraRef.current) moveCamera(pendingCameraRef.current, false);
    pendingCameraRef.current = null;
  }

  function handleCameraIdle(idleCamera: MapCamera) {
    // While it loads, a native view reports the default camera that it is about to leave.
    if (viewRef.current === loadedViewRef.current) setCamera(idleCamera);
  }

  return { viewRef, camera, moveCamera, handleLoad, handleCameraIdle };
}
