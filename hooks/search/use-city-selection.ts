import { useMutation } from '@tanstack/react-query';
import { useLocalSearchParams, useRouter } from 'expo-router';
import { useEffect, useEffectEvent } from 'react';
import { Keyboard } from 'react-native';

import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useOpenSignInReturningTo } from '@/hooks/account/use-sign-in-navigation';
import { useAppServices } from '@/hooks/use-app-services';
import { unwrapResponse } from '@/libs/api/api-client';
import { hasStatus } from '@/libs/api/api-error';
import { playSelectionHaptic } from '@/libs/haptics/haptics';
import { strings } from '@/libs/i18n/strings';
import { buildCityPath, parseCityParams, type CitySummary } from '@/libs/search/city-params';

import { useGuestPosition } from './use-guest-position';

/** Flies the map to a city. A locked city leads to Sign-in, which returns here and selects it. */
export function useCitySelection() {
  const { api, stores } = useAppServices();
  const router = useRouter();
  const position = useGuestPosition();
  const openSignIn = useOpenSignInReturningTo();
  const focus = useMutation({
    mutationFn: ({ geoId }: CitySummary) =>
      unwrapResponse(
        api.GET('/cities/{geoId}/focus', { params: { path: { geoId }, query: position } }),
      ),
  });

  function selectCity(city: CitySummary & { locked?: boolean }) {
    playSelectionHaptic();
    Keyboard.dismiss();
    if (city.locked) return openSignIn(buildCityPath(city));
    // Callbacks passed to mutate run only for the latest call, and not after the user has left.
    focus.mutate(city, {
      onSuccess({ exhibitionCount, ...camera }) {
        const notice = exhibitionCount === 0 ? strings.search.noExhibitions(city.name) : undefined;
        stores.recentSearches.getState().addCity(city);
        stores.map.getState().focusOn(camera, notice);
        router.dismissTo('/');
      },
      onError(error) {
        if (hasStatus(error, 403)) openSignIn(buildCityPath(city));
      },
    });
  }

  const linkedCity = parseCityParams(useLocalSearchParams());
  const isMember = useCurrentUser() !== null;
  const selectLinkedCity = useEffectEvent(() => linkedCity && selectCity(linkedCity));
  useEffect(() => {
    if (isMember) selectLinkedCity();
  }, [isMember, linkedCity?.geoId]);

  return {
    selectCity,
    pendingGeoId: focus.isPending ? focus.variables.geoId : undefined,
    failure:
      focus.isError && !hasStatus(focus.error, 403)
        ? { error: focus.error, retry: () => selectCity(focus.variables) }
        : undefined,
  };
}

export type CitySelection = ReturnType<typeof useCitySelection>;
