import { useMutation } from '@tanstack/react-query';
import { useRouter } from 'expo-router';
import { useState } from 'react';

import { useShowToast } from '@/hooks/ui/use-overlays';
import { useAppServices, useAppStore } from '@/hooks/use-app-services';
import { useNow } from '@/hooks/use-now';
import { unwrapResponse } from '@/libs/api/api-client';
import { bounds } from '@/libs/api/generated/limits';
import type { Schemas } from '@/libs/api/types';
import { getDeviceUtcOffsetMinutes } from '@/libs/dates/dates';
import { strings } from '@/libs/i18n/strings';
import type { Candidate } from '@/libs/itinerary/candidates';
import { suggestStartTime, toTimestamp, type StartTime } from '@/libs/itinerary/start-time';

export const MAX_EXHIBITION_COUNT = bounds.ItineraryRequest.exhibitionIds.maxItems;

const DEFAULT_MINUTES_PER_EXHIBITION = 20;

/** The choices of "Plan a walk", and the request that turns them into a proposal. */
export function useItineraryForm(initialSelection: Candidate[]) {
  const { api, stores } = useAppServices();
  const router = useRouter();
  const showToast = useShowToast();
  const now = useNow();
  const hasFix = useAppStore('location', (state) => state.fix !== null);
  const [selection, setSelection] = useState(initialSelection.slice(0, MAX_EXHIBITION_COUNT));
  const [prefersStartHere, setStartsHere] = useState(true);
  // Null is "now". Until the user chooses, the start time follows the selection.
  const [chosenStartTime, setStartTime] = useState<StartTime | null>();
  const [minutesPerExhibition, setMinutesPerExhibition] = useState(DEFAULT_MINUTES_PER_EXHIBITION);

  const startsHere = prefersStartHere && hasFix;
  // The start time is the venues' wall-clock time, also for a trip that is planned from home.
  const utcOffsetMinutes = selection[0]?.venue.utcOffsetMinutes ?? getDeviceUtcOffsetMinutes(now);
  const venues = selection.map(({ venue }) => venue);
  const startTime =
    chosenStartTime === undefined
      ? suggestStartTime(venues, now, utcOffsetMinutes)
      : chosenStartTime;
  const isSelected = (exhibitionId: string) =>
    selection.some(({ exhibition }) => exhibition.id === exhibitionId);

  function toggleCandidate(candidate: Candidate) {
    const { id } = candidate.exhibition;
    if (isSelected(id)) setSelection(selection.filter(({ exhibition }) => exhibition.id !== id));
    else if (selection.length < MAX_EXHIBITION_COUNT) setSelection([...selection, candidate]);
    else showToast(strings.itinerary.limitReached(MAX_EXHIBITION_COUNT));
  }

  const planning = useMutation({
    mutationFn() {
      const { fix } = stores.location.getState();
      const body = {
        exhibitionIds: selection.map(({ exhibition }) => exhibition.id),
        start: startsHere && fix ? { lat: fix.lat, lng: fix.lng } : null,
        startAt: startTime
          ? new Date(toTimestamp(startTime, utcOffsetMinutes)).toISOString()
          : undefined,
        minutesPerExhibition,
      };
      // openapi-fetch widens the [lng, lat] tuples to arrays.
      return unwrapResponse(api.POST('/itineraries', { body })) as Promise<Schemas['Itinerary']>;
    },
    onSuccess: (proposal) => stores.itinerary.setState({ proposal }),
  });

  return {
    selectedCount: selection.length,
    isSelected,
    toggleCandidate,
    canStartHere: hasFix,
    startsHere,
    setStartsHere,
    startTime,
    setStartTime,
    utcOffsetMinutes,
    minutesPerExhibition,
    setMinutesPerExhibition,
    isPlanning: planning.isPending,
    error: planning.error,
    submit: () =>
      planning.mutate(undefined, { onSuccess: () => router.push('/itinerary/proposal') }),
  };
}

export type ItineraryForm = ReturnType<typeof useItineraryForm>;
