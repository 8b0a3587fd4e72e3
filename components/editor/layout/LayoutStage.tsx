import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { palettes } from '@/constants/theme';
import { useLayoutGestures, type LayoutCallbacks } from '@/hooks/editor/use-layout-gestures';
import { ColorSchemeContext } from '@/hooks/ui/use-theme';
import type { WallCamera } from '@/hooks/wall/use-wall-camera';
import type { EditorWall, EditorWork } from '@/libs/editor/types';
import type { WorkFlags } from '@/libs/editor/work-flags';
import { clampPixelsPerCm, clampScroll } from '@/libs/wall/camera';
import { getOverviewCamera } from '@/libs/wall/camera-framing';
import type { Scene } from '@/libs/wall/scene';

import { FLOOR_HEIGHT, LayoutScene } from './LayoutScene';

const HEIGHT_FRACTION = 0.4;
/** Leaves room for the controls, which large text makes taller. */
const LARGE_TEXT_HEIGHT_FRACTION = 0.28;
const LARGE_FONT_SCALE = 1.5;

interface LayoutStageProps extends LayoutCallbacks {
  wall: EditorWall;
  scene: Scene<EditorWork>;
  wallCamera: WallCamera;
  flags: WorkFlags;
  selectedId: string;
}

/** The wall that works are dragged on. Screen readers use the controls under it instead. */
export function LayoutStage({
  wall,
  scene,
  wallCamera,
  flags,
  selectedId,
  ...callbacks
}: LayoutStageProps) {
  const { camera, cameraWindow, viewport, resizeViewport, setCamera } = wallCamera;
  const { gesture, drag } = useLayoutGestures(wall, scene, wallCamera, callbacks);
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const height =
    windowHeight * (fontScale >= LARGE_FONT_SCALE ? LARGE_TEXT_HEIGHT_FRACTION : HEIGHT_FRACTION);

  /** Opens on the whole wall, or on its left end if it is too long for that. */
  function fitCamera(width: number) {
    const size = { width, height: height - FLOOR_HEIGHT };
    resizeViewport(size);
    if (cameraWindow) return;
    const pixelsPerCm = clampPixelsPerCm(getOverviewCamera(scene, size).pixelsPerCm);
    setCamera(clampScroll({ pixelsPerCm, scrollX: -Infinity, scrollY: 0 }, scene.bounds, size));
  }

  return (
    <ColorSchemeContext value="light">
      <GestureDetector gesture={gesture}>
        <View
          aria-hidden
          testID="layout-stage"
          collapsable={false}
          style={[styles.stage, { height }]}
          onLayout={({ nativeEvent }) => fitCamera(nativeEvent.layout.width)}>
          <View style={styles.backdrop} />
          {cameraWindow && (
            <LayoutScene
              scene={scene}
              camera={camera}
              cameraWindow={cameraWindow}
              viewport={viewport}
              flags={flags}
              selectedId={selectedId}
              drag={drag}
            />
          )}
        </View>
      </GestureDetector>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden', backgroundColor: palettes.light.wall },
  backdrop: { position: 'absolute', inset: 0, backgroundColor: palettes.light.shadow },
});
