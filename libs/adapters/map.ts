import type {
  CircleLayerSpecification,
  LineLayerSpecification,
  StyleSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';
import type { Feature, FeatureCollection } from 'geojson';
import type { ComponentType, Ref } from 'react';

/** The centre of the view and its zoom. The map is always north-up and flat. */
export interface MapCamera {
  lat: number;
  lng: number;
  zoom: number;
}

export type OverlayLayer =
  | Omit<CircleLayerSpecification, 'source'>
  | Omit<LineLayerSpecification, 'source'>
  | Omit<SymbolLayerSpecification, 'source'>;

/** A GeoJSON source and its layers. Only `data` may change while the overlay is mounted. */
export interface MapOverlay {
  id: string;
  data: FeatureCollection;
  layers: OverlayLayer[];
  /** Reports this overlay's features to `onPress`. At most one overlay of a map sets it. */
  isPressable?: boolean;
}

/** Keeps its identity for as long as the view is mounted. */
export interface MapViewHandle {
  /** Valid after `onLoad`. A `durationMs` of 0 moves without animation. */
  moveCamera(camera: MapCamera, durationMs: number): void;
}

/** `mapStyle`, `images` and `initialCamera` are read once: remount the view to change them. */
export interface MapViewProps {
  ref?: Ref<MapViewHandle>;
  mapStyle: StyleSpecification;
  /** Bundled image modules by the name that `icon-image` uses. */
  images: Record<string, number>;
  /** Drawn above the style, in the order in which they are first mounted. */
  overlays: MapOverlay[];
  initialCamera: MapCamera;
  maxZoom: number;
  /** Distance in points around a press within which a feature counts as hit. */
  hitSlop: number;
  onLoad(): void;
  onGestureStart(): void;
  onCameraIdle(camera: MapCamera): void;
  /** `features` is empty when the press hit no feature of the pressable overlay. */
  onPress(features: Feature[]): void;
}

export interface MapAdapter {
  MapView: ComponentType<MapViewProps>;
  /** Resolves a bundled PMTiles module to a URL that a style's source can name. */
  getArchiveUrl(archiveModule: number): Promise<string>;
  /** Resolves a bundled font module to a URL that a style's `font-faces` can name. */
  getFontUrl(fontModule: number): Promise<string>;
}
