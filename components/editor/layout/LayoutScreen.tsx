import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { useEditorExhibitionQuery } from '@/hooks/editor/use-editor-exhibition-query';
import { useLayoutDraft } from '@/hooks/editor/use-layout-draft';
import { useGoBack } from '@/hooks/ui/use-go-back';
import { useUnsavedChangesGuard } from '@/hooks/ui/use-unsaved-changes-guard';
import { getEditorErrorMessage } from '@/libs/editor/form-errors';
import type { EditorWall } from '@/libs/editor/types';
import { getWallName, getWallSizeLabel } from '@/libs/editor/wall-form';
import { strings } from '@/libs/i18n/strings';

import { EditorLoader } from '../EditorLoader';
import { FormRow } from '../form/FormRow';
import { NotEditableScreen } from '../LockedScreens';
import { EvenLayoutButton } from './EvenLayoutButton';
import { LayoutEditor } from './LayoutEditor';

const { walls: texts, form: formTexts } = strings.editorExhibition;

function WallLayout({ wall, walls }: { wall: EditorWall; walls: EditorWall[] }) {
  const goBack = useGoBack();
  const draft = useLayoutDraft(wall);
  const navigateUnguarded = useUnsavedChangesGuard(draft.hasChanges);

  return (
    <Screen>
      <ScreenHeader
        title={texts.layout.heading(getWallName(wall))}
        subtitle={getWallSizeLabel(wall)}
      />
      <LayoutEditor draft={draft} otherWalls={walls.filter(({ id }) => id !== wall.id)} />
      <ActionBar>
        {draft.saveError && (
          <Notice tone="error" message={getEditorErrorMessage(draft.saveError)} />
        )}
        <FormRow>
          <EvenLayoutButton size="large" wall={wall} onApplied={draft.discardPositions} />
          <Button
            variant="primary"
            size="large"
            label={draft.hasChanges ? texts.layout.save : formTexts.done}
            loading={draft.isSaving}
            onPress={
              draft.hasChanges ? () => draft.savePositions(() => navigateUnguarded(goBack)) : goBack
            }
          />
        </FormRow>
      </ActionBar>
    </Screen>
  );
}

export function LayoutScreen({ exhibitionId, wallId }: { exhibitionId: string; wallId: string }) {
  return (
    <EditorLoader title={texts.layout.open} query={useEditorExhibitionQuery(exhibitionId)}>
      {({ walls }) => {
        const wall = walls.find(({ id }) => id === wallId);
        if (!wall) return <NotEditableScreen title={texts.layout.open} />;
        return <WallLayout wall={wall} walls={walls} />;
      }}
    </EditorLoader>
  );
}
