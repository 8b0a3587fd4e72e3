import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import {
  useChecklistPreview,
  type ChecklistPreviewState,
} from '@/hooks/editor/use-checklist-preview';
import { useEditorExhibitionQuery } from '@/hooks/editor/use-editor-exhibition-query';
import { useWallSizeForm } from '@/hooks/editor/use-wall-size-form';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import type { Schemas } from '@/libs/api/types';
import { getChecklistErrorMessage, isFileRejection } from '@/libs/editor/checklist';
import { strings } from '@/libs/i18n/strings';

import { EditorLoader } from '../EditorLoader';
import { FormPlaceholder } from '../FormPlaceholder';
import { ChecklistForm } from './ChecklistForm';

const texts = strings.editorVenue.checklist;

function FileChoice({ error, isReading, chooseFile, retryPreview }: ChecklistPreviewState) {
  const rejection = isFileRejection(error) ? getChecklistErrorMessage(error) : null;
  const chooseAnother = { label: texts.chooseAnother, onPress: chooseFile };
  useAnnouncement(rejection);

  if (isReading) return <FormPlaceholder />;
  if (rejection) {
    return (
      <EmptyState
        isError
        icon="document-text-outline"
        title={texts.failedTitle}
        message={rejection}
        action={chooseAnother}
      />
    );
  }
  if (error) {
    return (
      <>
        <ErrorState error={error} onRetry={retryPreview} />
        <Button variant="plain" {...chooseAnother} />
      </>
    );
  }
  return (
    <EmptyState
      icon="document-text-outline"
      title={texts.introTitle}
      message={texts.intro}
      action={{ label: texts.choose, onPress: chooseFile }}
    />
  );
}

function ChecklistImport({ exhibition }: { exhibition: Schemas['EditorExhibition'] }) {
  const preview = useChecklistPreview(exhibition.id);
  // Held here, so that the typed size stays while another file is read.
  const form = useWallSizeForm(exhibition);
  const { checklist } = preview;
  if (checklist) {
    return (
      <ChecklistForm exhibition={exhibition} checklist={checklist} preview={preview} form={form} />
    );
  }
  return (
    <ScrollScreen title={texts.title} subtitle={exhibition.title}>
      <FileChoice {...preview} />
    </ScrollScreen>
  );
}

export function ChecklistImportScreen({ exhibitionId }: { exhibitionId: string }) {
  return (
    <EditorLoader title={texts.title} query={useEditorExhibitionQuery(exhibitionId)}>
      {(exhibition) => <ChecklistImport exhibition={exhibition} />}
    </EditorLoader>
  );
}
