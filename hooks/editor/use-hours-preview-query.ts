import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useAppServices } from '@/hooks/use-app-services';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { unwrapResponse } from '@/libs/api/api-client';
import type { Coordinate } from '@/libs/geo/coordinates';

const DEBOUNCE_MS = 300;

/** The server's reading of typed hours. The last one stays while the next loads. */
export function useHoursPreviewQuery(
  typedHours: string,
  venue: Coordinate & { countryCode: string | undefined },
) {
  const { api } = useAppServices();
  const query = { ...venue, openingHours: useDebouncedValue(typedHours, DEBOUNCE_MS) };
  return useQuery({
    queryKey: ['editor', 'hours-preview', query],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/opening-hours/preview', { params: { query }, signal })),
    placeholderData: keepPreviousData,
  });
}
