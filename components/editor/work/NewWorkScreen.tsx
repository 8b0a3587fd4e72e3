import { useState } from 'react';

import { useEditorExhibitionQuery } from '@/hooks/editor/use-editor-exhibition-query';
import type { EditorWork } from '@/libs/editor/types';
import { strings } from '@/libs/i18n/strings';

import { EditorLoader } from '../EditorLoader';
import { WorkForm } from './WorkForm';

const texts = strings.editorExhibition.work;

export function NewWorkScreen({ exhibitionId, wallId }: { exhibitionId: string; wallId?: string }) {
  const [previousWork, setPreviousWork] = useState<EditorWork>();

  return (
    <EditorLoader title={texts.newHeading} query={useEditorExhibitionQuery(exhibitionId)}>
      {(exhibition) => (
        <WorkForm
          key={previousWork?.id}
          exhibition={exhibition}
          startWallId={previousWork?.wallId ?? wallId}
          continuation={{ label: texts.saveAndAddAnother, onSaved: setPreviousWork }}
        />
      )}
    </EditorLoader>
  );
}
