import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
import { useWatch } from 'react-hook-form';

import { useAppServices } from '@/hooks/use-app-services';
import { useDebouncedValue } from '@/hooks/use-debounced-value';
import { unwrapResponse } from '@/libs/api/api-client';
import { parseEntrance } from '@/libs/editor/entrance';

import type { VenueForm } from './use-venue-form';

const DEBOUNCE_MS = 400;

/**
 * Fills an empty city and country from a changed entrance. What the editor has entered is never
 * replaced: a suggestion that differs from it is returned, to be offered.
 */
export function useCitySuggestion({ control, formState, setValue }: VenueForm) {
  const { api } = useAppServices();
  const [entranceText, city, countryCode] = useWatch({
    control,
    name: ['entrance', 'city', 'countryCode'],
  });
  const debouncedText = useDebouncedValue(entranceText, DEBOUNCE_MS);
  const query =
    debouncedText === formState.defaultValues?.entrance ? null : parseEntrance(debouncedText);
  const suggestion = useQuery({
    queryKey: ['editor', 'city-suggestion', query],
    queryFn: query
      ? ({ signal }) =>
          unwrapResponse(api.GET('/editor/city-suggestion', { params: { query }, signal }))
      : skipToken,
  }).data?.suggestion;

  function setField(name: 'city' | 'countryCode') {
    if (suggestion) setValue(name, suggestion[name], { shouldDirty: true, shouldValidate: true });
  }

  const fillEmptyFields = useEffectEvent(() => {
    if (!city) setField('city');
    if (!countryCode) setField('countryCode');
  });
  useEffect(() => {
    if (suggestion) fillEmptyFields();
  }, [suggestion]);

  const isApplied =
    suggestion?.city === city && suggestion.countryCode === countryCode.toUpperCase();
  return {
    suggestion: isApplied ? null : suggestion,
    applySuggestion() {
      setField('city');
      setField('countryCode');
    },
  };
}
