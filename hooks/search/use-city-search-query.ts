import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useAppServices } from '@/hooks/use-app-services';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { unwrapResponse } from '@/libs/api/api-client';
import { limits } from '@/libs/api/generated/limits';

import { useGuestPosition } from './use-guest-position';

const DEBOUNCE_MS = 120;

export function isSearchable(text: string): boolean {
  return [...text.trim()].length >= limits.minCityQueryLength;
}

/** `text` must be searchable. Earlier results stay on screen while the next ones load. */
export function useCitySearchQuery(text: string) {
  const { api } = useAppServices();
  const isMember = useCurrentUser() !== null;
  const searchedText = useDebouncedValue(text.trim(), DEBOUNCE_MS);
  const guestPosition = useGuestPosition();
  const query = { q: searchedText, ...guestPosition };
  return useQuery({
    queryKey: ['cities', query, isMember],
    async queryFn({ signal }) {
      const { cities } = await unwrapResponse(api.GET('/cities', { params: { query }, signal }));
      return { cities, searchedText };
    },
    placeholderData: keepPreviousData,
  });
}
