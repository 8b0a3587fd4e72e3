import { useInfiniteQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAppServices } from '@/hooks/use-app-services';
import { applyWrite } from '@/libs/visits/visit-entries';

import { useUserQueue } from './use-user-queue';
import { getVisitPagesQueryOptions } from './visit-queries';

/** The member's loaded visits, newest first, with the queued writes applied. */
export function useVisitEntries() {
  const query = useInfiniteQuery(getVisitPagesQueryOptions(useAppServices()));
  const { writes } = useUserQueue();
  const pages = query.data?.pages;

  const visits = useMemo(() => {
    const savedEntries = pages?.flatMap((page) => page.visits) ?? [];
    const entries = writes.reduce(applyWrite, savedEntries);
    const loadedCities = new Set(entries.map(({ exhibition }) => exhibition.city.toLowerCase()));
    return {
      entries,
      visitCount: (pages?.[0]?.visitCount ?? 0) + entries.length - savedEntries.length,
      cityCount: Math.max(pages?.[0]?.cityCount ?? 0, loadedCities.size),
    };
  }, [pages, writes]);

  return { ...visits, query };
}
