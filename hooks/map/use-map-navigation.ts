import { useIsFocused } from 'expo-router';
import type { Feature } from 'geojson';
import { useEffect, useEffectEvent, type RefObject } from 'react';

import { useAppServices, useAppStore } from '@/hooks/use-app-services';
import type { Coordinate } from '@/libs/geo/coordinates';
import { playSelectionHaptic } from '@/libs/haptics/haptics';
import type { VenueDetails, VenuePin } from '@/libs/map/area';
import { createNearbyTarget, type BaseMapHandle, type CameraTarget } from '@/libs/map/camera';
import { SINGLE_PIN_ZOOM, type Pins } from '@/libs/map/pin-index';
import type { Viewport } from '@/libs/map/viewport';

import { useListCamera } from './use-list-camera';
import { useStartTarget } from './use-start-target';

const ZOOM_OUT_STEP = 3;

interface MapNavigationOptions {
  mapRef: RefObject<BaseMapHandle | null>;
  viewport: Viewport | null;
  pins: Pins<VenuePin>;
  selectedVenue: VenueDetails | VenuePin | undefined;
  sheetHeight: number;
}

/** Everything that moves the Map screen's camera, and what a press on the map does. */
export function useMapNavigation(options: MapNavigationOptions) {
  const { mapRef, viewport, pins, selectedVenue, sheetHeight } = options;
  const mapStore = useAppServices().stores.map;
  const isFocused = useIsFocused();
  const requestedCamera = useAppStore('map', (state) => state.requestedCamera);
  const zoom = viewport?.camera.zoom ?? 0;
  const startTarget = useStartTarget((target) =>
    mapRef.current?.showTarget(target, { isAnimated: false }),
  );
  useListCamera(mapRef, viewport);

  useEffect(() => {
    if (!isFocused || !requestedCamera) return;
    mapRef.current?.showTarget(requestedCamera);
    mapStore.setState({ requestedCamera: null });
  }, [isFocused, requestedCamera, mapRef, mapStore]);

  const revealSelectedVenue = useEffectEvent(() => {
    if (!selectedVenue) return;
    const pin = pins.venues.find(({ id }) => id === selectedVenue.id);
    const { lat, lng } = pin ?? selectedVenue;
    mapRef.current?.showTarget({ lat, lng, zoom: pin ? zoom : Math.max(zoom, SINGLE_PIN_ZOOM) });
  });
  useEffect(() => revealSelectedVenue(), [selectedVenue?.id, sheetHeight]);

  function handleGestureStart() {
    mapStore.setState({ hasUserChosenView: true, focusNotice: null });
  }

  function showTarget(target: CameraTarget) {
    handleGestureStart();
    mapRef.current?.showTarget(target);
  }

  function handlePress(features: Feature[]) {
    const { openSheet, closeSheet } = mapStore.getState();
    const isPressed = ({ id }: { id: string }) =>
      features.some((feature) => feature.properties?.id === id);
    const [venueId, ...otherVenueIds] = pins.venues.filter(isPressed).map(({ id }) => id);
    const cluster = pins.clusters.find(isPressed);
    if (venueId || cluster) playSelectionHaptic();

    if (venueId && otherVenueIds.length > 0) {
      openSheet({ type: 'pressedVenues', venueIds: [venueId, ...otherVenueIds] });
    } else if (venueId) {
      openSheet({ type: 'venue', venueId });
    } else if (cluster) {
      showTarget(cluster.getExpansionTarget());
    } else {
      closeSheet();
    }
  }

  return {
    startTarget,
    handleGestureStart,
    handlePress,
    showPosition: (position: Coordinate) => showTarget(createNearbyTarget(position, zoom)),
    zoomOut() {
      if (viewport) showTarget({ ...viewport.camera, zoom: Math.max(0, zoom - ZOOM_OUT_STEP) });
    },
  };
}
