import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useAppServices } from '@/hooks/use-app-services';
import { unwrapResponse } from '@/libs/api/api-client';

import { useInvalidateListings } from './use-invalidate-listings';

export const EDITOR_EXHIBITIONS_KEY = ['editor', 'exhibition'] as const;

export function getEditorExhibitionKey(id: string) {
  return [...EDITOR_EXHIBITIONS_KEY, id] as const;
}

export function useEditorExhibitionQuery(id: string, enabled = true) {
  const { api } = useAppServices();
  return useQuery({
    queryKey: getEditorExhibitionKey(id),
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/editor/exhibitions/{id}', { params: { path: { id } }, signal })),
    enabled,
    meta: { private: true },
  });
}

/**
 * Returns the function to await after a write to a wall or work. The server may have moved other
 * works, so it resolves once the exhibition has been fetched again.
 */
export function useRefreshExhibition(id: string): () => Promise<void> {
  const queryClient = useQueryClient();
  const invalidateListings = useInvalidateListings();
  return () => {
    invalidateListings();
    return queryClient.refetchQueries(
      { queryKey: getEditorExhibitionKey(id) },
      { cancelRefetch: false },
    );
  };
}
