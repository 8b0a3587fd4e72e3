import Animated from 'react-native-reanimated';

import { ProjectedFloor } from '@/components/wall/ProjectedFloor';
import { Silhouette } from '@/components/wall/Silhouette';
import { WallSurface } from '@/components/wall/WallSurface';
import { spacing } from '@/constants/theme';
import { useProjectedStyle } from '@/hooks/wall/use-projected-style';
import type { EditorWork } from '@/libs/editor/types';
import type { WorkFlags } from '@/libs/editor/work-flags';
import { doRectsOverlap, type CameraWindow } from '@/libs/wall/camera-window';
import { SILHOUETTE_HEIGHT_CM, SILHOUETTE_WIDTH_CM, type Scene } from '@/libs/wall/scene';

import { DraggableWork, type DraggableProps } from './DraggableWork';
import { WorkOutline } from './WorkOutline';

export const FLOOR_HEIGHT = spacing.xl;
const SILHOUETTE_SIZE = { width: SILHOUETTE_WIDTH_CM * 2, height: SILHOUETTE_HEIGHT_CM * 2 };
/** Beside the wall's left end, where no work is dragged. */
const SILHOUETTE_RECT = {
  xCm: -SILHOUETTE_WIDTH_CM - 4,
  yCm: 0,
  widthCm: SILHOUETTE_WIDTH_CM,
  heightCm: SILHOUETTE_HEIGHT_CM,
};

interface LayoutSceneProps extends Omit<DraggableProps, 'sceneWork'> {
  scene: Scene<EditorWork>;
  cameraWindow: CameraWindow;
  flags: WorkFlags;
  selectedId: string;
}

/** Draws the part of the wall that lies in `cameraWindow`. */
export function LayoutScene({
  scene,
  cameraWindow,
  flags,
  selectedId,
  drag,
  ...projection
}: LayoutSceneProps) {
  const { camera } = projection;
  const works = scene.works.filter((rect) => doRectsOverlap(rect, cameraWindow));
  const conflictingWorks = works.filter(({ work }) =>
    ['overlap', 'beyondEdge'].includes(flags.get(work.id) ?? ''),
  );
  const selectedWork = works.find(({ work }) => work.id === selectedId);
  const draggableProps = { ...projection, drag };

  const silhouetteStyle = useProjectedStyle(projection, SILHOUETTE_SIZE, SILHOUETTE_RECT);

  return (
    <>
      {scene.walls.map((wall) => (
        <WallSurface key={wall.xCm} wall={wall} {...projection} />
      ))}
      <ProjectedFloor camera={camera} height={FLOOR_HEIGHT} />
      <Animated.View style={silhouetteStyle}>
        <Silhouette />
      </Animated.View>
      {works.map((sceneWork) => (
        <DraggableWork key={sceneWork.work.id} sceneWork={sceneWork} {...draggableProps} />
      ))}
      {conflictingWorks.map((sceneWork) => (
        <WorkOutline
          key={`conflict-${sceneWork.work.id}`}
          kind="conflict"
          sceneWork={sceneWork}
          {...draggableProps}
        />
      ))}
      {selectedWork && <WorkOutline kind="selected" sceneWork={selectedWork} {...draggableProps} />}
    </>
  );
}
