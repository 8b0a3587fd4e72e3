import { useEffect, useMemo } from 'react';

import { useAppServices, useAppStore } from '@/hooks/use-app-services';
import { useNow } from '@/hooks/use-now';
import type { Coordinate } from '@/libs/geo/coordinates';
import { getCurrentVenues } from '@/libs/map/area';
import { STREET_MIN_ZOOM } from '@/libs/map/map-style';
import { createVenueFilter } from '@/libs/map/venue-filter';
import { containsCoordinate, type Viewport } from '@/libs/map/viewport';
import { isOpenAt } from '@/libs/opening-hours/opening-status';

import { useAreaQuery } from './use-area-query';

/** The loaded venues that are still current, narrowed by the "Open now" toggle and the viewport. */
export function useMapVenues(viewport: Viewport | null) {
  const mapStore = useAppServices().stores.map;
  const filter = useAppStore('map', (state) => state.filter);
  const isOpenNowOnly = useAppStore('map', (state) => state.isOpenNowOnly);
  const now = useNow();
  const {
    venues: loadedVenues,
    clusters,
    needsFiltering,
    ...status
  } = useAreaQuery(viewport, filter);

  const loadedCamera = status.isLoaded ? viewport?.camera : undefined;
  useEffect(() => {
    if (loadedCamera && loadedCamera.zoom >= STREET_MIN_ZOOM) {
      mapStore.setState({ lastCamera: loadedCamera });
    }
  }, [loadedCamera, mapStore]);

  const { matchingVenues: currentVenues, undecidedVenues } = useMemo(() => {
    const venues = getCurrentVenues(loadedVenues, now);
    return needsFiltering
      ? createVenueFilter(venues, filter)
      : { matchingVenues: venues, undecidedVenues: [] };
  }, [loadedVenues, now, needsFiltering, filter]);
  const shownVenues = useMemo(
    () =>
      isOpenNowOnly
        ? currentVenues.filter((venue) => isOpenAt(venue.openingSchedule, now))
        : currentVenues,
    [currentVenues, isOpenNowOnly, now],
  );

  const inView = useMemo(() => {
    const isInView = (coordinate: Coordinate) =>
      viewport !== null && containsCoordinate(viewport.bounds, coordinate);
    const venuesInView = shownVenues.filter(isInView);
    const venueCountInView = clusters
      .filter(isInView)
      .reduce((total, cluster) => total + cluster.venueCount, venuesInView.length);
    const undecidedCountInView = undecidedVenues.filter(isInView).length;
    return { venuesInView, venueCountInView, undecidedCountInView };
  }, [shownVenues, undecidedVenues, clusters, viewport]);

  return { ...status, ...inView, currentVenues, shownVenues, gridClusters: clusters };
}

export type MapVenues = ReturnType<typeof useMapVenues>;
