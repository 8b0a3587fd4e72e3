import { useMutation } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';

import { useAppServices } from '@/hooks/use-app-services';
import { unwrapResponse } from '@/libs/api/api-client';
import { hasStatus } from '@/libs/api/api-error';
import { getDistanceMeters, type Coordinate } from '@/libs/geo/coordinates';
import { getRouteProgress, OFF_ROUTE_METERS, type Route } from '@/libs/guidance/route-progress';

const REROUTE_INTERVAL_MS = 15_000;

function formatCoordinate({ lat, lng }: Coordinate): string {
  return `${lat.toFixed(6)},${lng.toFixed(6)}`;
}

interface WalkingRouteOptions {
  position: Coordinate | null;
  destination: Coordinate;
  isEnabled: boolean;
  /** A route that is known already; it is used for as long as the user is on it. */
  plannedRoute?: Route;
}

/** Follows the user along a route, and requests a new one, at most every 15 s, while there is none to follow. */
export function useWalkingRoute({
  position,
  destination,
  isEnabled,
  plannedRoute,
}: WalkingRouteOptions) {
  const { api } = useAppServices();
  const [route, setRoute] = useState(plannedRoute);
  // Kept here because a mutation clears its own error on each new attempt, which would flicker.
  const [error, setError] = useState<Error | null>(null);
  const {
    mutate: requestRoute,
    variables: lastOrigin,
    submittedAt,
    isPending,
  } = useMutation({
    mutationFn(origin: Coordinate) {
      const query = { from: formatCoordinate(origin), to: formatCoordinate(destination) };
      // openapi-fetch widens the [lng, lat] tuples to arrays.
      return unwrapResponse(api.GET('/route', { params: { query } })) as Promise<Route>;
    },
    onSuccess: (nextRoute) => {
      setRoute(nextRoute);
      setError(null);
    },
    onError: setError,
  });

  const progress = useMemo(
    () => (route && position ? getRouteProgress(route, position) : null),
    [route, position],
  );
  const isRefused = hasStatus(error, 404) || hasStatus(error, 422);

  useEffect(() => {
    if (!isEnabled || !position || progress || isPending) return;
    // The same origin would be refused again.
    if (isRefused && lastOrigin && getDistanceMeters(lastOrigin, position) <= OFF_ROUTE_METERS)
      return;
    const delayMs = Math.max(0, submittedAt + REROUTE_INTERVAL_MS - Date.now());
    const timer = setTimeout(() => requestRoute(position), delayMs);
    return () => clearTimeout(timer);
  }, [isEnabled, position, progress, isPending, isRefused, lastOrigin, submittedAt, requestRoute]);

  return {
    progress,
    error: progress ? null : error,
    retry: position && !isRefused ? () => requestRoute(position) : null,
  };
}
