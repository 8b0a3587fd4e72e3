import { useEffect, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

import type { BaseMapHandle } from '@/components/map/BaseMap';
import { Text } from '@/components/ui/Text';
import { useLacksStreetTiles } from '@/hooks/map/use-lacks-street-tiles';
import type { Coordinate } from '@/libs/geo/coordinates';
import { strings } from '@/libs/i18n/strings';
import type { Viewport } from '@/libs/map/viewport';

import { ENTRANCE_ZOOM, PinnedMap } from './PinnedMap';

const PREVIEW_HEIGHT = 160;

/** It takes no gestures, so that the form scrolls over it. */
export function EntrancePreview({ lat, lng }: Coordinate) {
  const mapRef = useRef<BaseMapHandle>(null);
  const [viewport, setViewport] = useState<Viewport | null>(null);
  const lacksStreetTiles = useLacksStreetTiles(viewport);
  useEffect(() => {
    mapRef.current?.showTarget({ lat, lng, zoom: ENTRANCE_ZOOM }, { isAnimated: false });
  }, [lat, lng]);
  return (
    <>
      <PinnedMap
        ref={mapRef}
        initialTarget={{ lat, lng, zoom: ENTRANCE_ZOOM }}
        onViewportChange={setViewport}
        style={styles.preview}
      />
      {lacksStreetTiles && (
        <Text variant="caption" color="textSecondary">
          {strings.editorVenue.entrance.noStreetsInPreview}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({ preview: { height: PREVIEW_HEIGHT, pointerEvents: 'none' } });
