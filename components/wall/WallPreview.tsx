import { useMemo } from 'react';
import { StyleSheet, View } from 'react-native';

import { palettes, spacing } from '@/constants/theme';
import { ColorSchemeContext } from '@/hooks/ui/use-theme';
import type { Schemas } from '@/libs/api/types';
import { projectRect } from '@/libs/wall/camera';
import { getFirstViewStartCm, getOverviewCamera, getWorksCamera } from '@/libs/wall/camera-framing';
import { createScene, getRightCm, type WallGeometry } from '@/libs/wall/scene';
import { findFreeSpans, positionSilhouette } from '@/libs/wall/silhouette-position';

import { Floor } from './Floor';
import { Silhouette } from './Silhouette';
import { WallLighting } from './WallLighting';
import { WorkFace } from './WorkFace';

const FLOOR_HEIGHT = spacing.xl;
/** Keeps a wall of hundreds of small works cheap to draw. */
const MAX_WORK_COUNT = 40;

interface WallPreviewProps {
  wall: WallGeometry<Schemas['Work']>;
  width: number;
  /** Includes the floor band and `topInset`. */
  height: number;
  /** 'wall' shows the whole wall with its edges; 'works' moves in on the first works. */
  framing?: 'wall' | 'works';
  /** Height at the top that is kept free of works, for controls drawn over the preview. */
  topInset?: number;
}

/** A static, decorative picture of one wall at true scale, with the silhouette. */
export function WallPreview({
  wall,
  width,
  height,
  framing = 'wall',
  topInset = 0,
}: WallPreviewProps) {
  const scene = useMemo(() => createScene([wall]), [wall]);
  const viewport = { width, height: height - FLOOR_HEIGHT - topInset };
  const camera = (framing === 'wall' ? getOverviewCamera : getWorksCamera)(scene, viewport);
  const startCm = camera.scrollX / camera.pixelsPerCm;
  const visibleSpan = { startCm, endCm: startCm + width / camera.pixelsPerCm };
  const works = scene.works
    .filter((rect, index) => index === 0 || getRightCm(rect) <= visibleSpan.endCm + 1)
    .slice(0, MAX_WORK_COUNT);
  const silhouette = positionSilhouette(
    findFreeSpans(works, { ...visibleSpan, startCm: getFirstViewStartCm(scene) }),
    visibleSpan,
  );

  return (
    <ColorSchemeContext value="light">
      <View aria-hidden style={[styles.preview, { width, height }]}>
        <WallLighting />
        <View style={viewport}>
          {framing === 'wall' &&
            scene.walls.map((rect) => (
              <View
                key={rect.xCm}
                style={[styles.wallEdges, projectRect(rect, camera, viewport)]}
              />
            ))}
          {works.map((sceneWork) => {
            const { left, top, ...size } = projectRect(sceneWork, camera, viewport);
            return (
              <View key={sceneWork.work.id} style={[styles.item, { left, top }]}>
                <WorkFace work={sceneWork.work} size={size} />
              </View>
            );
          })}
          <View style={[styles.item, projectRect(silhouette.rect, camera, viewport)]}>
            <Silhouette isOutlined={!silhouette.freeSpan} />
          </View>
        </View>
        <Floor height={FLOOR_HEIGHT} />
      </View>
    </ColorSchemeContext>
  );
}

const styles = StyleSheet.create({
  preview: {
    justifyContent: 'flex-end',
    overflow: 'hidden',
    pointerEvents: 'none',
    backgroundColor: palettes.light.wall,
  },
  item: { position: 'absolute' },
  wallEdges: {
    position: 'absolute',
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: palettes.light.outline,
  },
});
