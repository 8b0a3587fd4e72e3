import { useAppServices } from '@/hooks/use-app-services';
import { unwrapResponse } from '@/libs/api/api-client';
import type { EditorWall } from '@/libs/editor/types';
import { getWallName } from '@/libs/editor/wall-form';
import { strings } from '@/libs/i18n/strings';

import { useDeleteRecord } from './use-delete-record';

const { remove } = strings.editorExhibition.walls;

export function useDeleteWall(): (wall: EditorWall) => Promise<void> {
  const { api } = useAppServices();
  const { deleteRecord } = useDeleteRecord();
  return (wall) =>
    deleteRecord({
      title: remove.title(getWallName(wall)),
      message: remove.message(wall.works.length),
      sendRequest: () =>
        unwrapResponse(api.DELETE('/walls/{id}', { params: { path: { id: wall.id } } })),
    });
}
