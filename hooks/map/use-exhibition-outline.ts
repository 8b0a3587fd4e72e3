import { useQueryClient } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useExhibitionQuery } from '@/hooks/exhibition/use-exhibition-query';
import { useAppStore } from '@/hooks/use-app-services';
import { isNotFoundError } from '@/libs/api/api-error';
import { findExhibitionOutline } from '@/libs/map/exhibition-outline';

import { getCachedVenueDetails } from './map-queries';

/** A saved sheet's outline of the exhibition, for as long as the exhibition itself cannot be loaded. */
export function useExhibitionOutline(exhibitionId: string) {
  const queryClient = useQueryClient();
  const { data, error, refetch } = useExhibitionQuery(exhibitionId);
  const isOffline = useAppStore('connectivity', (state) => state.isOffline);
  const isUnavailable = !data && (error ? !isNotFoundError(error) : isOffline);
  const outline = useMemo(
    () =>
      isUnavailable
        ? findExhibitionOutline(getCachedVenueDetails(queryClient), exhibitionId)
        : undefined,
    [isUnavailable, queryClient, exhibitionId],
  );
  return { outline, retry: () => void refetch() };
}
