import { useQueryClient } from '@tanstack/react-query';
import { useCallback } from 'react';

/**
 * Returns the function to call after an editor's write. A listing shows on the map, in sheets, in
 * visits and in itineraries, so every query goes stale; only those in use are fetched again.
 */
export function useInvalidateListings(): () => void {
  const queryClient = useQueryClient();
  return useCallback(() => void queryClient.invalidateQueries(), [queryClient]);
}
