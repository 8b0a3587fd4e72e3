import { useState } from 'react';

import { useEditorExhibitionQuery } from '@/hooks/editor/use-editor-exhibition-query';
import { useShowToast } from '@/hooks/ui/use-overlays';
import type { EditorWork } from '@/libs/editor/types';
import { strings } from '@/libs/i18n/strings';

import { EditorLoader } from '../EditorLoader';
import { WorkForm } from './WorkForm';

const texts = strings.editorExhibition.work;

export function NewWorkScreen({ exhibitionId, wallId }: { exhibitionId: string; wallId?: string }) {
  const showToast = useShowToast();
  const [previousWork, setPreviousWork] = useState<EditorWork>();

  function startNextWork(saved: EditorWork) {
    showToast(texts.added(saved.title));
    setPreviousWork(saved);
  }

  return (
    <EditorLoader title={texts.newHeading} query={useEditorExhibitionQuery(exhibitionId)}>
      {(exhibition) => (
        <WorkForm
          key={previousWork?.id}
          exhibition={exhibition}
          wallId={previousWork?.wallId ?? wallId}
          onAddAnother={startNextWork}
        />
      )}
    </EditorLoader>
  );
}
