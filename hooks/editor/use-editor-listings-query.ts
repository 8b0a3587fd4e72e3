import { useQuery } from '@tanstack/react-query';

import { useAppServices } from '@/hooks/use-app-services';
import { unwrapResponse } from '@/libs/api/api-client';

/** The editor's venues, and their exhibitions of every status. */
export function useEditorListingsQuery() {
  const { api } = useAppServices();
  return useQuery({
    queryKey: ['editor', 'listings'],
    queryFn: ({ signal }) => unwrapResponse(api.GET('/editor/listings', { signal })),
    meta: { private: true },
  });
}
