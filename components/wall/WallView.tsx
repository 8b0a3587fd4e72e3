import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { gutter, spacing } from '@/constants/theme';
import { useOpenWork } from '@/hooks/exhibition/use-open-work';
import { useInsets } from '@/hooks/ui/use-insets';
import { useUnitSystem } from '@/hooks/use-formats';
import { useWallCamera } from '@/hooks/wall/use-wall-camera';
import type { Schemas } from '@/libs/api/types';
import { strings } from '@/libs/i18n/strings';
import { getInitialCamera } from '@/libs/wall/camera-framing';
import { formatWallSize } from '@/libs/wall/lengths';
import { createScene } from '@/libs/wall/scene';

import { WallOverview } from './WallOverview';
import { WallStage } from './WallStage';

/** The walls of an exhibition that has at least one. */
export function WallView({ exhibition }: { exhibition: Schemas['Exhibition'] }) {
  const insets = useInsets();
  const unitSystem = useUnitSystem();
  const openWork = useOpenWork(exhibition.id);
  const scene = useMemo(() => createScene(exhibition.walls), [exhibition.walls]);
  const wallCamera = useWallCamera(scene);
  const wallIndex = wallCamera.cameraWindow?.wallIndex ?? 0;
  const wall = scene.walls[wallIndex];

  return (
    <View style={[styles.container, { paddingBottom: insets.bottom }]}>
      <ScreenHeader
        title={exhibition.title}
        subtitle={
          wall &&
          strings.wall.position(wallIndex + 1, scene.walls.length, formatWallSize(wall, unitSystem))
        }
        trailing={
          <IconButton
            icon="scan-outline"
            label={strings.wall.resetView}
            onPress={() => wallCamera.animateCamera(getInitialCamera(scene, wallCamera.viewport))}
          />
        }
      />
      <OfflineBanner style={styles.offlineBanner} />
      <WallStage scene={scene} wallCamera={wallCamera} onWorkPress={openWork} />
      <WallOverview scene={scene} wallCamera={wallCamera} />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  offlineBanner: { marginHorizontal: gutter, marginBottom: spacing.sm },
});
