import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useLocationTracking } from '@/hooks/location/use-location-tracking';
import { usePosition } from '@/hooks/location/use-position';
import { useAppServices } from '@/hooks/use-app-services';
import { getDistanceMeters, type Coordinate } from '@/libs/geo/coordinates';
import type { Route } from '@/libs/guidance/route-progress';

import { useWalkingRoute } from './use-walking-route';

/** Beyond this straight-line distance, the maps app is offered before the walking route. */
const LONG_WALK_METERS = 2000;

/** The walker's position and route on the way to `destination`. Keeps the screen awake. */
export function useGuidance(destination: Coordinate, plannedRoute?: Route) {
  const { system } = useAppServices().adapters;
  const position = usePosition();
  const [isLongWalkAccepted, setIsLongWalkAccepted] = useState(plannedRoute !== undefined);
  useLocationTracking();
  useFocusEffect(useCallback(() => system.keepScreenAwake(), [system]));

  const straightLineMeters = position && getDistanceMeters(position, destination);
  const isLongWalk = straightLineMeters !== null && straightLineMeters > LONG_WALK_METERS;
  const isRouting = !isLongWalk || isLongWalkAccepted;
  const route = useWalkingRoute({ position, destination, isEnabled: isRouting, plannedRoute });

  return {
    position,
    straightLineMeters,
    isLongWalk,
    isRouting,
    route,
    acceptLongWalk: () => setIsLongWalkAccepted(true),
  };
}

export type Guidance = ReturnType<typeof useGuidance>;
