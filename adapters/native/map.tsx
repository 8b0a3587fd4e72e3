import {
  Camera,
  type CameraRef,
  GeoJSONSource,
  Images,
  Layer,
  Map,
  type PressEventWithFeatures,
} from '@maplibre/maplibre-react-native';
import { Asset } from 'expo-asset';
import { useImperativeHandle, useRef } from 'react';
import type { NativeSyntheticEvent } from 'react-native';

import type { MapAdapter, MapViewProps } from '@/libs/adapters/map';

function NativeMapView({
  ref,
  mapStyle,
  images,
  overlays,
  initialCamera,
  maxZoom,
  hitSlop,
  onLoad,
  onGestureStart,
  onCameraIdle,
  onPress,
}: MapViewProps) {
  const cameraRef = useRef<CameraRef>(null);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera({ lat, lng, zoom }, durationMs) {
        if (durationMs === 0) cameraRef.current?.jumpTo({ center: [lng, lat], zoom });
        else cameraRef.current?.flyTo({ center: [lng, lat], zoom, duration: durationMs });
      },
    }),
    [],
  );

  function handleOverlayPress(event: NativeSyntheticEvent<PressEventWithFeatures>) {
    // A source's press bubbles to the map, which would report it again without features.
    event.stopPropagation();
    onPress(event.nativeEvent.features);
  }

  return (
    <Map
      mapStyle={mapStyle}
      attribution={false}
      logo={false}
      compass={false}
      touchRotate={false}
      touchPitch={false}
      onDidFinishLoadingStyle={() => onLoad()}
      onRegionWillChange={({ nativeEvent }) => {
        if (nativeEvent.userInteraction) onGestureStart();
      }}
      onRegionDidChange={({ nativeEvent: { center, zoom } }) =>
        onCameraIdle({ lng: center[0], lat: center[1], zoom })
      }
      onPress={() => onPress([])}>
      <Camera
        ref={cameraRef}
        maxZoom={maxZoom}
        initialViewState={{
          center: [initialCamera.lng, initialCamera.lat],
          zoom: initialCamera.zoom,
        }}
      />
      <Images images={images} />
      {overlays.map(({ id, data, layers, isPressable }) => (
        <GeoJSONSource
          key={id}
          id={id}
          data={data}
          hitbox={{ top: hitSlop, right: hitSlop, bottom: hitSlop, left: hitSlop }}
          onPress={isPressable ? handleOverlayPress : undefined}>
          {layers.map((layer) => (
            <Layer key={layer.id} {...layer} />
          ))}
        </GeoJSONSource>
      ))}
    </Map>
  );
}

// MapLibre reads an archive by byte range, so it must be a file on disk. The path is resolved at
// each launch because iOS moves the app's container on update.
async function getFileUrl(assetModule: number): Promise<string> {
  const { localUri, name } = await Asset.fromModule(assetModule).downloadAsync();
  if (!localUri) throw new Error(`Asset ${name} has no localUri after downloadAsync`);
  return localUri;
}

export const nativeMapAdapter: MapAdapter = {
  MapView: NativeMapView,
  getArchiveUrl: async (archiveModule) => `pmtiles://${await getFileUrl(archiveModule)}`,
  getFontUrl: getFileUrl,
};
