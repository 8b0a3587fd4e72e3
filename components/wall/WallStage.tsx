import { StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';

import { IconButton } from '@/components/ui/IconButton';
import { gutter, palettes, spacing } from '@/constants/theme';
import { ColorSchemeContext } from '@/hooks/ui/use-theme';
import type { WallCamera } from '@/hooks/wall/use-wall-camera';
import { useWallGestures } from '@/hooks/wall/use-wall-gestures';
import type { Schemas } from '@/libs/api/types';
import { strings } from '@/libs/i18n/strings';
import { zoomCamera } from '@/libs/wall/camera';
import type { Scene } from '@/libs/wall/scene';

import { FLOOR_HEIGHT, WallScene } from './WallScene';

const ZOOM_BUTTON_RATIO = 1.6;

interface WallStageProps {
  scene: Scene<Schemas['Work']>;
  wallCamera: WallCamera;
  onWorkPress: (work: Schemas['Work']) => void;
}

/** The lit area of Wall View, with its gestures and zoom buttons. */
export function WallStage({ scene, wallCamera, onWorkPress }: WallStageProps) {
  const { camera, cameraWindow, viewport, animateCamera, resizeViewport } = wallCamera;
  const gesture = useWallGestures(scene, wallCamera, onWorkPress);

  function animateZoom(ratio: number) {
    const center = { x: viewport.width / 2, y: viewport.height / 2 };
    animateCamera(zoomCamera(camera.get(), ratio, center, viewport));
  }

  return (
    <ColorSchemeContext value="light">
      <View style={styles.stage}>
        <View style={styles.backdrop} />
        <GestureDetector gesture={gesture}>
          <View
            testID="wall-stage"
            collapsable={false}
            style={StyleSheet.absoluteFill}
            onLayout={({ nativeEvent: { layout } }) =>
              resizeViewport({ width: layout.width, height: layout.height - FLOOR_HEIGHT })
            }>
            {cameraWindow && (
              <WallScene
                scene={scene}
                camera={camera}
                cameraWindow={cameraWindow}
                viewport={viewport}
                onWorkPress={onWorkPress}
              />
            )}
          </View>
        </GestureDetector>
        <View style={styles.zoomButtons}>
          <IconButton
            icon="remove"
            label={strings.wall.zoomOut}
            onPress={() => animateZoom(1 / ZOOM_BUTTON_RATIO)}
          />
          <IconButton
            icon="add"
            label={strings.wall.zoomIn}
            onPress={() => animateZoom(ZOOM_BUTTON_RATIO)}
          />
        </View>
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  stage: { flex: 1, overflow: 'hidden', backgroundColor: palettes.light.wall },
  // Shows above and between the walls.
  backdrop: { position: 'absolute', inset: 0, opacity: 0.7, backgroundColor: palettes.light.floor },
  zoomButtons: {
    position: 'absolute',
    top: spacing.sm,
    right: gutter,
    flexDirection: 'row',
    gap: spacing.xs,
  },
});
