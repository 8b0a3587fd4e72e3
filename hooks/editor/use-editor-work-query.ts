import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAppServices } from '@/hooks/use-app-services';
import { unwrapResponse } from '@/libs/api/api-client';
import type { EditorExhibition } from '@/libs/editor/types';

import { EDITOR_EXHIBITIONS_KEY } from './use-editor-exhibition-query';

/** Starts from the copy in the work's exhibition, so the form opens at once from there. */
export function useEditorWorkQuery(id: string) {
  const { api } = useAppServices();
  const queryClient = useQueryClient();
  return useQuery({
    queryKey: ['editor', 'work', id],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/editor/works/{id}', { params: { path: { id } }, signal })),
    initialData: () =>
      queryClient
        .getQueriesData<EditorExhibition>({ queryKey: EDITOR_EXHIBITIONS_KEY })
        .flatMap(([, exhibition]) => exhibition?.walls ?? [])
        .flatMap((wall) => wall.works)
        .find((work) => work.id === id),
    initialDataUpdatedAt: 0,
    gcTime: 0,
    meta: { private: true },
  });
}
