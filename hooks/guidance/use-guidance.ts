import { useFocusEffect } from 'expo-router';
import { useCallback, useState } from 'react';

import { useLocationTracking } from '@/hooks/location/use-location-tracking';
import { usePosition } from '@/hooks/location/use-position';
import { useAppServices } from '@/hooks/use-app-services';
import { getDistanceMeters, type Coordinate } from '@/libs/geo/coordinates';
import type { Route } from '@/libs/guidance/route-progress';

import { useWalkingRoute } from './use-walking-route';

/** Beyond this straight-line distance, the maps app is offered before the walking route. */
const LONG_ROUTE_METERS = 2000;

/** The user's position and route on the way to `destination`. Keeps the screen awake. */
export function useGuidance(destination: Coordinate, plannedRoute?: Route) {
  const { system } = useAppServices().adapters;
  const position = usePosition();
  const [isLongRouteAccepted, setIsLongRouteAccepted] = useState(plannedRoute !== undefined);
  useLocationTracking();
  useFocusEffect(useCallback(() => system.keepScreenAwake(), [system]));

  const straightLineMeters = position && getDistanceMeters(position, destination);
  const isLongRoute = straightLineMeters !== null && straightLineMeters > LONG_ROUTE_METERS;
  const isRouting = !isLongRoute || isLongRouteAccepted;
  const route = useWalkingRoute({ position, destination, isEnabled: isRouting, plannedRoute });

  return {
    position,
    straightLineMeters,
    isLongRoute,
    isRouting,
    route,
    acceptLongRoute: () => setIsLongRouteAccepted(true),
  };
}

export type Guidance = ReturnType<typeof useGuidance>;
