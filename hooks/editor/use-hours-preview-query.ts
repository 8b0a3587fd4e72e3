import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useWatch } from 'react-hook-form';

import { useAppServices } from '@/hooks/use-app-services';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { unwrapResponse } from '@/libs/api/api-client';
import { bounds } from '@/libs/api/generated/limits';
import { parseEntrance } from '@/libs/editor/entrance';
import { joinOpeningHours } from '@/libs/editor/hours-exceptions';
import { COUNTRY_CODE_PATTERN } from '@/libs/editor/venue-form';

import type { VenueForm } from './use-venue-form';

const DEBOUNCE_MS = 300;
/** Hours read the same in every time zone; without an entrance, only "today" may be a day off. */
const GREENWICH = { lat: 51.4779, lng: 0 };

/**
 * The server's reading of the form's hours, or null when they are empty or too long.
 * The last reading stays while the next loads.
 */
export function useHoursPreviewQuery({ control }: VenueForm) {
  const { api } = useAppServices();
  const [weeklyHours, closures, extraHours, entrance, countryCode] = useWatch({
    control,
    name: ['weeklyHours', 'closures', 'extraHours', 'entrance', 'countryCode'],
  });
  const typedHours = joinOpeningHours({ weeklyHours, closures, extraHours });
  const query = {
    ...(parseEntrance(useDebouncedValue(entrance, DEBOUNCE_MS)) ?? GREENWICH),
    countryCode: COUNTRY_CODE_PATTERN.test(countryCode) ? countryCode : undefined,
    openingHours: useDebouncedValue(typedHours, DEBOUNCE_MS),
  };
  const isReadable = (text: string) =>
    text !== '' && text.length <= bounds.VenueInput.openingHours.maxLength;
  const previewQuery = useQuery({
    queryKey: ['editor', 'hours-preview', query],
    queryFn: ({ signal }) =>
      unwrapResponse(api.GET('/opening-hours/preview', { params: { query }, signal })),
    enabled: isReadable(query.openingHours),
    placeholderData: keepPreviousData,
  });
  return weeklyHours.trim() !== '' && isReadable(typedHours) ? previewQuery : null;
}
