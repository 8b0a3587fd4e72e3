import { useRouter } from 'expo-router';
import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import type { LayoutDraft } from '@/hooks/editor/use-layout-draft';
import { useShowToast } from '@/hooks/ui/use-overlays';
import { useWallCamera } from '@/hooks/wall/use-wall-camera';
import type { EditorWall } from '@/libs/editor/types';
import { getWallOptions } from '@/libs/editor/wall-form';
import { getWorkFlags } from '@/libs/editor/work-flags';
import { constrainPosition, createLayoutScene } from '@/libs/editor/work-position';
import { strings } from '@/libs/i18n/strings';
import { centerCamera } from '@/libs/wall/camera-framing';
import type { SceneRect } from '@/libs/wall/scene';

import { FormRow } from '../form/FormRow';
import { OptionPicker } from '../form/OptionPicker';
import { LayoutStage } from './LayoutStage';
import { WorkControls } from './WorkControls';

const texts = strings.editorExhibition.walls.layout;

interface LayoutEditorProps {
  draft: LayoutDraft;
  otherWalls: EditorWall[];
}

export function LayoutEditor({ draft, otherWalls }: LayoutEditorProps) {
  const router = useRouter();
  const showToast = useShowToast();
  const { wall, setPosition } = draft;
  const scene = useMemo(() => createLayoutScene(wall), [wall]);
  const flags = useMemo(() => getWorkFlags([wall]), [wall]);
  const wallCamera = useWallCamera(scene);
  const [selectedId, setSelectedId] = useState<string>();
  const [isPickingWall, setIsPickingWall] = useState(false);
  const selected = scene.works.find(({ work }) => work.id === selectedId) ?? scene.works[0];
  if (!selected) return <EmptyState icon="resize-outline" message={texts.empty} />;
  const { work } = selected;

  function centerOnRect(rect: SceneRect) {
    const { camera, viewport, animateCamera } = wallCamera;
    animateCamera(centerCamera(rect, camera.get().pixelsPerCm, viewport));
  }

  const selectNeighbor = (offset: number) => {
    const neighbor = scene.works.at((scene.works.indexOf(selected) + offset) % scene.works.length);
    if (!neighbor) return;
    setSelectedId(neighbor.work.id);
    centerOnRect(neighbor);
  };

  const moveBy = (rightCm: number, upCm: number) => {
    const rect = { ...selected, xCm: selected.xCm + rightCm, yCm: selected.yCm + upCm };
    // Pins the default selection, which would otherwise pass to whichever work is leftmost.
    setSelectedId(work.id);
    setPosition(work.id, constrainPosition(rect, work.displayType === 'floor', wall));
    centerOnRect(rect);
  };

  return (
    <>
      <LayoutStage
        wall={wall}
        scene={scene}
        wallCamera={wallCamera}
        flags={flags}
        selectedId={work.id}
        onSelect={setSelectedId}
        onMove={setPosition}
      />
      <ScrollBody contentStyle={styles.controls}>
        <Text variant="caption" color="textSecondary" centered>
          {texts.hint}
        </Text>
        <WorkControls
          sceneWork={selected}
          flags={flags}
          onSelectNeighbor={scene.works.length > 1 ? selectNeighbor : undefined}
          onMoveBy={moveBy}
        />
        <FormRow>
          <Button
            label={texts.editWork}
            onPress={() => router.navigate(`/editor/works/${work.id}`)}
          />
          {otherWalls.length > 0 && (
            <Button
              label={texts.moveToWall}
              disabled={draft.isSaving}
              onPress={() => setIsPickingWall(true)}
            />
          )}
        </FormRow>
      </ScrollBody>
      {isPickingWall && (
        <OptionPicker
          title={texts.moveToWall}
          options={getWallOptions(otherWalls)}
          onSelect={(wallId, wallName) =>
            draft.moveToWall(work.id, wallId, () => showToast(texts.moved(work.title, wallName)))
          }
          onClose={() => setIsPickingWall(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ controls: { gap: spacing.sm, paddingTop: spacing.sm } });
