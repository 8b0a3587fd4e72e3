import { useImperativeHandle, useMemo, useRef, useState, type Ref } from 'react';
import { StyleSheet, View, type LayoutChangeEvent } from 'react-native';

import { mapPalettes } from '@/constants/map-colors';
import { usePosition } from '@/hooks/location/use-position';
import { useMapCamera } from '@/hooks/map/use-map-camera';
import { useMapStyle } from '@/hooks/map/use-map-style';
import { useTheme } from '@/hooks/ui/use-theme';
import { useAppServices } from '@/hooks/use-app-services';
import type { MapOverlay, MapViewProps } from '@/libs/adapters/map';
import {
  MAX_ZOOM,
  resolveCamera,
  type BaseMapHandle,
  type CameraTarget,
  type MapPadding,
  type ViewSize,
} from '@/libs/map/camera';
import { pinImages } from '@/libs/map/pin-images';
import { createPositionOverlay } from '@/libs/map/position-overlay';
import type { Viewport } from '@/libs/map/viewport';

import { MapAttribution } from './MapAttribution';

/** Grows the 29-point venue pin to a 45-point target. */
const HIT_SLOP = 8;
const NO_PADDING: MapPadding = { top: 0, bottom: 0 };

export type { BaseMapHandle };

interface BaseMapProps {
  ref?: Ref<BaseMapHandle>;
  /** Read once. Later moves go through `ref`. */
  initialTarget: CameraTarget;
  /** Camera targets and the attribution stay clear of it. */
  padding?: MapPadding;
  /** Pass the same overlays on every render, with empty data if need be, to keep their order. */
  overlays?: MapOverlay[];
  /** Called for the first view, for each `showTarget`, and whenever the camera comes to rest. */
  onViewportChange?: (viewport: Viewport) => void;
  onGestureStart?: () => void;
  onPress?: MapViewProps['onPress'];
}

function MeasuredMap({
  ref,
  size,
  initialTarget,
  padding = NO_PADDING,
  overlays = [],
  onViewportChange,
  onGestureStart,
  onPress,
}: BaseMapProps & { size: ViewSize }) {
  const { MapView } = useAppServices().adapters.map;
  const { scheme } = useTheme();
  const mapStyle = useMapStyle();
  const position = usePosition();
  const positionOverlay = useMemo(() => createPositionOverlay(position), [position]);
  const [initialCamera] = useState(() => resolveCamera(initialTarget, size, padding));
  const { viewRef, camera, moveCamera, handleLoad, handleCameraIdle } = useMapCamera(
    initialCamera,
    size,
    onViewportChange,
  );

  useImperativeHandle(ref, () => ({
    showTarget: (target, { isAnimated = true } = {}) =>
      moveCamera(resolveCamera(target, size, padding), isAnimated),
    restoreCamera: (earlierCamera) => moveCamera(earlierCamera, true),
  }));

  return (
    <>
      {mapStyle && (
        <MapView
          // A native layer keeps its old paint across a change of style, so the view is replaced.
          key={scheme}
          ref={viewRef}
          mapStyle={mapStyle}
          images={pinImages}
          overlays={[...overlays, positionOverlay]}
          initialCamera={camera}
          maxZoom={MAX_ZOOM}
          hitSlop={HIT_SLOP}
          onLoad={handleLoad}
          onCameraIdle={handleCameraIdle}
          onGestureStart={() => onGestureStart?.()}
          onPress={(features) => onPress?.(features)}
        />
      )}
      <MapAttribution bottom={padding.bottom} />
    </>
  );
}

/** The themed base map with the user's position. It fills its parent. */
export function BaseMap({ ref, ...props }: BaseMapProps) {
  const { scheme } = useTheme();
  const measuredMapRef = useRef<BaseMapHandle>(null);
  const [size, setSize] = useState<ViewSize>();
  const [targetBeforeLayout, setTargetBeforeLayout] = useState<CameraTarget>();

  useImperativeHandle(ref, () => ({
    showTarget(target, options) {
      if (measuredMapRef.current) measuredMapRef.current.showTarget(target, options);
      else setTargetBeforeLayout(target);
    },
    restoreCamera: (camera) => measuredMapRef.current?.restoreCamera(camera),
  }));

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    const { width, height } = layout;
    if (width > 0 && height > 0) setSize({ width, height });
  }

  return (
    <View
      testID="base-map"
      onLayout={handleLayout}
      style={[StyleSheet.absoluteFill, { backgroundColor: mapPalettes[scheme].land }]}>
      {size && (
        <MeasuredMap
          {...props}
          ref={measuredMapRef}
          size={size}
          initialTarget={targetBeforeLayout ?? props.initialTarget}
        />
      )}
    </View>
  );
}
