import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { gutter } from '@/constants/theme';
import { useLocationTracking } from '@/hooks/location/use-location-tracking';
import { useLacksStreetTiles } from '@/hooks/map/use-lacks-street-tiles';
import { useMapLayout } from '@/hooks/map/use-map-layout';
import { useMapNavigation } from '@/hooks/map/use-map-navigation';
import { useMapVenues } from '@/hooks/map/use-map-venues';
import { usePins } from '@/hooks/map/use-pins';
import { useVenueDetails } from '@/hooks/map/use-venue-details';
import { useHideTabBar } from '@/hooks/ui/use-overlays';
import { useAppStore } from '@/hooks/use-app-services';
import { useKeepEntranceFix } from '@/hooks/visits/use-keep-entrance-fix';
import type { Viewport } from '@/libs/map/viewport';

import { BaseMap, type BaseMapHandle } from './BaseMap';
import { MapBottomControls } from './MapBottomControls';
import { MapNotice } from './MapNotice';
import { MapSheets } from './MapSheets';
import { MapTopControls } from './MapTopControls';
import { MapTopFade } from './MapTopFade';

export function MapScreen() {
  const mapRef = useRef<BaseMapHandle>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const zoom = viewport?.camera.zoom ?? 0;
  const sheet = useAppStore('map', (state) => state.sheet);
  const filter = useAppStore('map', (state) => state.filter);
  const selectedVenueId = sheet?.type === 'venue' ? sheet.venueId : null;

  const venues = useMapVenues(viewport);
  const { shownVenues, gridClusters, currentVenues } = venues;
  const selection = useVenueDetails(selectedVenueId, filter, currentVenues);
  const { pins, overlays } = usePins({ venues: shownVenues, gridClusters, zoom, selectedVenueId });
  const lacksStreetTiles = useLacksStreetTiles(viewport);
  const layout = useMapLayout(sheet !== null, selection.venue?.kind === 'fair' || !selectedVenueId);
  const navigation = useMapNavigation({
    mapRef,
    viewport,
    pins,
    selectedVenue: selection.venue ?? selection.pin,
    sheetHeight: layout.sheetHeight,
  });

  useLocationTracking();
  useKeepEntranceFix(currentVenues);
  useHideTabBar(sheet !== null);

  return (
    <View style={styles.screen}>
      <BaseMap
        ref={mapRef}
        initialTarget={navigation.startTarget}
        padding={layout.mapPadding}
        overlays={overlays}
        onViewportChange={setViewport}
        onGestureStart={navigation.handleGestureStart}
        onPress={navigation.handlePress}
      />
      <MapTopFade height={layout.mapPadding.top} />
      <View style={[styles.controls, { top: layout.insets.top }]}>
        {layout.showsTopControls ? (
          <MapTopControls
            canFilterByOpenNow={gridClusters.length === 0}
            lacksStreetTiles={lacksStreetTiles}
            hasAreaData={venues.coversViewport}
          />
        ) : (
          <OfflineBanner style={styles.banner} />
        )}
      </View>
      {sheet === null && (
        <View style={[styles.controls, { bottom: layout.insets.aboveTabBar }]}>
          <MapNotice venues={venues} onZoomOut={navigation.zoomOut} />
          <MapBottomControls venues={venues} onShowPosition={navigation.showPosition} />
        </View>
      )}
      <MapSheets
        sheet={sheet}
        selection={selection}
        venues={venues}
        layout={layout}
        onZoomOut={navigation.zoomOut}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, overflow: 'hidden' },
  banner: { marginHorizontal: gutter },
  controls: { position: 'absolute', left: 0, right: 0, pointerEvents: 'box-none' },
});
