import { useRouter } from 'expo-router';

import { useEditorExhibitionQuery } from '@/hooks/editor/use-editor-exhibition-query';
import { useEditorWorkQuery } from '@/hooks/editor/use-editor-work-query';
import type { EditorWork } from '@/libs/editor/types';
import { findNextIncompleteWork } from '@/libs/editor/work-flags';
import { strings } from '@/libs/i18n/strings';

import { EditorLoader } from '../EditorLoader';
import { WorkForm } from './WorkForm';

const { editHeading, saveAndEditNext } = strings.editorExhibition.work;

function WorkFormLoader({ work }: { work: EditorWork }) {
  const router = useRouter();
  return (
    <EditorLoader title={editHeading} query={useEditorExhibitionQuery(work.exhibitionId)}>
      {(exhibition) => {
        const nextWork = findNextIncompleteWork(exhibition.walls, work.id);
        const continuation = nextWork && {
          label: saveAndEditNext,
          onSaved: () => router.setParams({ id: nextWork.id }),
        };
        return (
          <WorkForm key={work.id} exhibition={exhibition} work={work} continuation={continuation} />
        );
      }}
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
