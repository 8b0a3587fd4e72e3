import { useQuery } from '@tanstack/react-query';

import { useAppServices } from '@/hooks/use-app-services';
import { unwrapResponse } from '@/libs/api/api-client';

/** The current and upcoming fairs, earliest first. */
export function useFairsQuery() {
  const { api } = useAppServices();
  return useQuery({
    queryKey: ['editor', 'fairs'],
    queryFn: async ({ signal }) => (await unwrapResponse(api.GET('/fairs', { signal }))).fairs,
  });
}
