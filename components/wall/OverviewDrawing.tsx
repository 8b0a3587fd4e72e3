import { memo } from 'react';
import { StyleSheet } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { ArtworkImage } from '@/components/ui/ArtworkImage';
import { useTheme } from '@/hooks/ui/use-theme';
import type { Schemas } from '@/libs/api/types';
import { projectRect, type Camera, type Viewport } from '@/libs/wall/camera';
import { SILHOUETTE_CLEARANCE_CM, type Scene } from '@/libs/wall/scene';

/** With more works than this, each is too small to recognise and is drawn as a mark. */
const MAX_THUMBNAIL_COUNT = 24;
const MIN_MARK_HEIGHT = 4;

interface OverviewDrawingProps {
  scene: Scene<Schemas['Work']>;
  camera: Camera;
  viewport: Viewport;
}

/** Every wall and work in miniature. Marks share one path, so their number hardly matters. */
export const OverviewDrawing = memo(function OverviewDrawing({
  scene,
  camera,
  viewport,
}: OverviewDrawingProps) {
  const { colors } = useTheme();
  const frames = scene.works.map((rect) => ({
    work: rect.work,
    frame: projectRect(rect, camera, viewport),
  }));
  const hasThumbnails = frames.length <= MAX_THUMBNAIL_COUNT;
  const marks = frames
    .filter(({ work }) => !hasThumbnails || !work.imageUrl)
    .map(
      ({ frame: { left, top, width, height } }) =>
        `M${left} ${top}h${width}v${Math.max(height, MIN_MARK_HEIGHT)}h${-width}z`,
    );
  const dividers = scene.walls
    .slice(1)
    .map((wall) => (wall.xCm - SILHOUETTE_CLEARANCE_CM / 2) * camera.pixelsPerCm - camera.scrollX)
    .map((x) => `M${x} 0V${viewport.height}`);

  return (
    <>
      <Svg aria-hidden {...viewport}>
        <Path d={dividers.join('')} stroke={colors.outline} />
        <Path d={marks.join('')} fill={colors.textSecondary} />
      </Svg>
      {hasThumbnails &&
        frames.map(
          ({ work, frame }) =>
            work.imageUrl && (
              <ArtworkImage
                key={work.id}
                imageUrl={work.imageUrl}
                color={work.imageColor}
                displayWidth={frame.width}
                style={[styles.thumbnail, frame]}
              />
            ),
        )}
    </>
  );
});

const styles = StyleSheet.create({ thumbnail: { position: 'absolute' } });
