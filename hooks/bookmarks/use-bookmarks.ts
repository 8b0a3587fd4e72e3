import { useQueries } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';

import { getExhibitionQueryOptions } from '@/hooks/exhibition/use-exhibition-query';
import { useSortOrigin } from '@/hooks/location/use-sort-origin';
import { useAppServices, useAppStore } from '@/hooks/use-app-services';
import { useNow } from '@/hooks/use-now';
import { hasStatus } from '@/libs/api/api-error';
import { hasEnded } from '@/libs/exhibition/exhibition-dates';
import { sortByDistance } from '@/libs/geo/coordinates';

/** The bookmarked exhibitions that are still on, nearest first. Refreshes the stored copies. */
export function useBookmarks() {
  const { api, stores } = useAppServices();
  const exhibitionsById = useAppStore('bookmarks', (state) => state.exhibitions);
  const origin = useSortOrigin();
  const now = useNow();

  const exhibitionIds = Object.keys(exhibitionsById);
  const { loaded, unlistedIds } = useQueries({
    queries: exhibitionIds.map((id) => getExhibitionQueryOptions(api, id)),
    combine: (results) => ({
      loaded: results.flatMap(
        // A failed request also counts as fetched, and keeps its cached data.
        ({ data, isSuccess, isFetchedAfterMount }) =>
          isSuccess && isFetchedAfterMount ? data : [],
      ),
      unlistedIds: exhibitionIds.filter((_, index) => hasStatus(results[index]?.error, 404)),
    }),
  });

  useEffect(() => {
    const { putBookmark, removeBookmark } = stores.bookmarks.getState();
    // Only a fresh response removes a bookmark: the stored copy may predate an extension.
    loaded.forEach((exhibition) =>
      hasEnded(exhibition, Date.now()) ? removeBookmark(exhibition.id) : putBookmark(exhibition),
    );
  }, [loaded, stores]);

  return useMemo(() => {
    const listed = Object.values(exhibitionsById).filter(
      (exhibition) => !hasEnded(exhibition, now) && !unlistedIds.includes(exhibition.id),
    );
    return origin ? sortByDistance(listed, origin, ({ venue }) => venue) : listed;
  }, [exhibitionsById, unlistedIds, origin, now]);
}
