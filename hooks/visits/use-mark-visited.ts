import { useNavigation } from 'expo-router';
import { useEffect, useRef, useState } from 'react';

import { useAppServices } from '@/hooks/use-app-services';
import { useUnitSystem } from '@/hooks/use-formats';
import type { LocationFix } from '@/libs/adapters/location';
import { playSuccessHaptic } from '@/libs/haptics/haptics';
import { strings } from '@/libs/i18n/strings';
import type { ExhibitionOutline } from '@/libs/map/exhibition-outline';
import { formatDistance } from '@/libs/units/units';
import { getEntrances } from '@/libs/visits/entrance-fixes';
import { sampleFixes, type SamplingResult } from '@/libs/visits/fix-sampling';
import { findDateFailure } from '@/libs/visits/visit-qualification';

import { useEntranceFix } from './use-entrance-fix';
import { useRecordArrival } from './use-record-arrival';

/** "Mark as visited": submits today's entrance fix, or else samples the position. */
export function useMarkVisited(exhibition: ExhibitionOutline) {
  const { location } = useAppServices().stores;
  const navigation = useNavigation<{ setParams: (params: { arrived: string }) => void }>();
  const unitSystem = useUnitSystem();
  const entranceFix = useEntranceFix(exhibition);
  const recordArrival = useRecordArrival();
  const [isSampling, setIsSampling] = useState(false);
  const [failureMessage, setFailureMessage] = useState<string | null>(null);
  const cancelSampling = useRef<() => void>(null);
  useEffect(() => () => cancelSampling.current?.(), []);

  function submitFix(fix: LocationFix) {
    const dateFailure = findDateFailure(exhibition, fix.timestamp);
    if (dateFailure) return setFailureMessage(strings.visits.refusalReasons[dateFailure]);
    playSuccessHaptic();
    recordArrival({ venue: exhibition.venue, exhibition, fix });
    navigation.setParams({ arrived: '1' });
  }

  function handleSamplingResult(result: SamplingResult) {
    setIsSampling(false);
    if (result.failure === null) return submitFix(result.fix);
    setFailureMessage(
      result.failure === 'too_far'
        ? strings.visits.tooFar(formatDistance(result.distanceMeters, unitSystem))
        : strings.visits.fixFailures[result.failure],
    );
  }

  function markVisited() {
    setFailureMessage(null);
    if (entranceFix) return submitFix(entranceFix);
    setIsSampling(true);
    cancelSampling.current = sampleFixes(location, getEntrances(exhibition), handleSamplingResult);
  }

  return { markVisited, isSampling, failureMessage, hasEntranceFix: entranceFix !== undefined };
}
