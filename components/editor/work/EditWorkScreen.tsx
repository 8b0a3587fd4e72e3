import { useEditorExhibitionQuery } from '@/hooks/editor/use-editor-exhibition-query';
import { useEditorWorkQuery } from '@/hooks/editor/use-editor-work-query';
import type { EditorWork } from '@/libs/editor/types';
import { strings } from '@/libs/i18n/strings';

import { EditorLoader } from '../EditorLoader';
import { WorkForm } from './WorkForm';

const { editHeading } = strings.editorExhibition.work;

function WorkFormLoader({ work }: { work: EditorWork }) {
  return (
    <EditorLoader title={editHeading} query={useEditorExhibitionQuery(work.exhibitionId)}>
      {(exhibition) => <WorkForm exhibition={exhibition} work={work} />}
    </EditorLoader>
  );
}

export function EditWorkScreen({ workId }: { workId: string }) {
  return (
    <EditorLoader title={editHeading} query={useEditorWorkQuery(workId)}>
      {(work) => <WorkFormLoader work={work} />}
    </EditorLoader>
  );
}
