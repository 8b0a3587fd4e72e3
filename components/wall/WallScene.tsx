import { useFontScale } from '@/hooks/ui/use-font-scale';
import type { Projection } from '@/hooks/wall/use-projected-style';
import type { Schemas } from '@/libs/api/types';
import { doRectsOverlap, type CameraWindow } from '@/libs/wall/camera-window';
import { layOutCaptions } from '@/libs/wall/captions';
import { getRightCm, type Scene } from '@/libs/wall/scene';
import { findFreeSpans } from '@/libs/wall/silhouette-position';

import { ProjectedFloor } from './ProjectedFloor';
import { ScaleBar } from './ScaleBar';
import { StandingSilhouette } from './StandingSilhouette';
import { getCaptionHeight, WallCaption } from './WallCaption';
import { WallLighting } from './WallLighting';
import { WallSurface } from './WallSurface';
import { WallWork } from './WallWork';

export const FLOOR_HEIGHT = 36;

interface WallSceneProps extends Projection {
  scene: Scene<Schemas['Work']>;
  cameraWindow: CameraWindow;
  onWorkPress: (work: Schemas['Work']) => void;
}

/** Draws the part of `scene` that lies in `cameraWindow`. */
export function WallScene({ scene, cameraWindow, onWorkPress, ...projection }: WallSceneProps) {
  const { camera } = projection;
  const { minPixelsPerCm, maxPixelsPerCm } = cameraWindow;
  const fontScale = useFontScale('caption');
  const walls = scene.walls.filter((wall) => doRectsOverlap(wall, cameraWindow));
  const works = scene.works.filter((work) => doRectsOverlap(work, cameraWindow));
  const captions = layOutCaptions(works, minPixelsPerCm, getCaptionHeight(fontScale));
  const windowSpan = { startCm: cameraWindow.xCm, endCm: getRightCm(cameraWindow) };

  return (
    <>
      {walls.map((wall) => (
        <WallSurface key={wall.xCm} wall={wall} {...projection} />
      ))}
      <WallLighting />
      <ProjectedFloor camera={camera} height={FLOOR_HEIGHT} />
      {captions.map((caption) => (
        <WallCaption key={caption.sceneWork.work.id} caption={caption} {...projection} />
      ))}
      {works.map((sceneWork) => (
        <WallWork
          key={sceneWork.work.id}
          sceneWork={sceneWork}
          maxPixelsPerCm={maxPixelsPerCm}
          onActivate={onWorkPress}
          {...projection}
        />
      ))}
      <StandingSilhouette
        freeSpans={findFreeSpans([...works, ...captions], windowSpan)}
        {...projection}
      />
      <ScaleBar camera={camera} minPixelsPerCm={minPixelsPerCm} />
    </>
  );
}
