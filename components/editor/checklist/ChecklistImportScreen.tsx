import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorState } from '@/components/ui/ErrorState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import {
  useChecklistPreview,
  type ChecklistPreviewState,
} from '@/hooks/editor/use-checklist-preview';
import { useEditorExhibitionQuery } from '@/hooks/editor/use-editor-exhibition-query';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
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

export function ChecklistImportScreen({ exhibitionId }: { exhibitionId: string }) {
  const query = useEditorExhibitionQuery(exhibitionId);
  const preview = useChecklistPreview(exhibitionId);
  return (
    <EditorLoader title={texts.title} query={query}>
      {(exhibition) =>
        preview.checklist ? (
          <ChecklistForm exhibition={exhibition} checklist={preview.checklist} preview={preview} />
        ) : (
          <ScrollScreen title={texts.title} subtitle={exhibition.title}>
            <FileChoice {...preview} />
          </ScrollScreen>
        )
      }
    </EditorLoader>
  );
}
