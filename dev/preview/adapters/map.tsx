import 'maplibre-gl/dist/maplibre-gl.css';

import { Asset } from 'expo-asset';
import { addProtocol, type GeoJSONSource, Map as MapLibreMap, setWorkerUrl } from 'maplibre-gl';
import { FileSource, PMTiles, Protocol } from 'pmtiles';
import { useEffect, useEffectEvent, useImperativeHandle, useRef, useState } from 'react';

import type { MapAdapter, MapOverlay, MapViewProps } from '@/libs/adapters/map';

/** The `maplibre-map` element. Browser tests query rendered features through its `map`. */
export type MapElement = HTMLDivElement & { map?: MapLibreMap };

const archiveProtocol = new Protocol();
addProtocol('pmtiles', archiveProtocol.tile);
setWorkerUrl('/maplibre-gl-worker.mjs');

async function addImages(map: MapLibreMap, images: MapViewProps['images']) {
  await Promise.all(
    Object.entries(images).map(async ([name, imageModule]) => {
      const { data } = await map.loadImage(Asset.fromModule(imageModule).uri);
      map.addImage(name, data);
    }),
  );
}

function Overlay({ map, overlay }: { map: MapLibreMap; overlay: MapOverlay }) {
  const { id, data } = overlay;
  const [layers] = useState(overlay.layers);

  useEffect(() => {
    map.addSource(id, { type: 'geojson', data: { type: 'FeatureCollection', features: [] } });
    layers.forEach((layer) => map.addLayer({ ...layer, source: id }));
    return () => {
      // The parent's cleanup runs first and removes the whole map.
      if (!map.getStyle()) return;
      layers.forEach((layer) => map.removeLayer(layer.id));
      map.removeSource(id);
    };
  }, [map, id, layers]);

  useEffect(() => {
    void map.getSource<GeoJSONSource>(id)?.setData(data);
  }, [map, id, data]);

  return null;
}

function PreviewMapView({ ref, ...props }: MapViewProps) {
  const elementRef = useRef<MapElement>(null);
  const [loadedMap, setLoadedMap] = useState<MapLibreMap>();
  const getProps = useEffectEvent(() => props);

  useImperativeHandle(
    ref,
    () => ({
      moveCamera({ lat, lng, zoom }, durationMs) {
        elementRef.current?.map?.flyTo({ center: [lng, lat], zoom, duration: durationMs });
      },
    }),
    [],
  );

  useEffect(() => {
    const element = elementRef.current;
    if (!element) return;
    const { mapStyle, images, initialCamera, maxZoom } = getProps();
    const map = new MapLibreMap({
      container: element,
      style: mapStyle,
      center: initialCamera,
      zoom: initialCamera.zoom,
      maxZoom,
      maxPitch: 0,
      dragRotate: false,
      attributionControl: false,
      trackResize: false,
    });
    map.touchZoomRotate.disableRotation();
    map.keyboard.disableRotation();
    element.map = map;

    // A screen under another has no size in the browser, whereas a phone's map keeps its own.
    const resizeObserver = new ResizeObserver(() => {
      if (element.clientWidth > 0) map.resize();
    });
    resizeObserver.observe(element);

    map.once('style.load', async () => {
      await addImages(map, images);
      setLoadedMap(map);
      getProps().onLoad();
    });
    // Without a listener, MapLibre logs the error object, which prints as its minified class name.
    map.on('error', ({ error }) => console.error(`MapLibre: ${error.message}`));
    map.on('movestart', (event) => {
      if (event.originalEvent) getProps().onGestureStart();
    });
    map.on('moveend', () => {
      const { lat, lng } = map.getCenter();
      getProps().onCameraIdle({ lat, lng, zoom: map.getZoom() });
    });
    map.on('click', ({ point: { x, y } }) => {
      const { overlays, hitSlop, onPress } = getProps();
      const pressableId = overlays.find((overlay) => overlay.isPressable)?.id;
      const features = map.queryRenderedFeatures([
        [x - hitSlop, y - hitSlop],
        [x + hitSlop, y + hitSlop],
      ]);
      onPress(features.filter((feature) => feature.source === pressableId));
    });

    return () => {
      resizeObserver.disconnect();
      map.remove();
    };
  }, []);

  return (
    <div ref={elementRef} data-testid="maplibre-map" style={{ flex: 1, isolation: 'isolate' }}>
      {loadedMap &&
        props.overlays.map((overlay) => (
          <Overlay key={overlay.id} map={loadedMap} overlay={overlay} />
        ))}
    </div>
  );
}

export const previewMapAdapter: MapAdapter = {
  MapView: PreviewMapView,
  getFontUrl: async (fontModule) => new URL(Asset.fromModule(fontModule).uri, location.href).href,

  // Metro does not answer range requests, so the whole archive is read into memory.
  async getArchiveUrl(archiveModule) {
    const asset = Asset.fromModule(archiveModule);
    const response = await fetch(asset.uri);
    const file = new File([await response.blob()], `archive-${archiveProtocol.tiles.size}`);
    archiveProtocol.add(new PMTiles(new FileSource(file)));
    return `pmtiles://${file.name}`;
  },
};
