import { gzipSync } from 'node:zlib';
import { GeoJSONVT, type GeoJSONVTTile } from '@maplibre/geojson-vt';
import { fromGeojsonVt } from '@maplibre/vt-pbf';
import type { Feature, Geometry } from 'geojson';
import type { ProgressListener } from '../../osm/osm-extract.js';
import { listTiles } from '../tile-coordinates.js';
import { encodeArchive, type ArchiveDescription, type EncodedTile } from './pmtiles-writer.js';

/** Property names follow the Protomaps basemap schema, version 4. */
export interface TileProperties {
  kind: string;
  /** The feature is left out of tiles below this zoom. */
  min_zoom: number;
  [name: string]: string | number | boolean;
}

export type TileFeature = Feature<Geometry, TileProperties>;
export type TileLayers = Record<string, TileFeature[]>;

export function createFeature(geometry: Geometry, properties: TileProperties): TileFeature {
  return { type: 'Feature', geometry, properties };
}

const TILE_EXTENT = 4096;

function encodeZoomLevel(layers: TileLayers, z: number, description: ArchiveDescription) {
  const indexes = Object.entries(layers).map(([name, allFeatures]) => {
    const features = allFeatures.filter(({ properties }) => properties.min_zoom <= z);
    const options = { maxZoom: description.maxZoom, indexMaxZoom: 0, extent: TILE_EXTENT };
    return { name, index: new GeoJSONVT({ type: 'FeatureCollection', features }, options) };
  });

  const tiles: EncodedTile[] = [];
  for (const { x, y } of listTiles(description.bounds, z)) {
    const tileLayers: Record<string, GeoJSONVTTile> = {};
    for (const { name, index } of indexes) {
      const layer = index.getTile(z, x, y);
      if (layer?.features.length) tileLayers[name] = layer;
    }
    if (Object.keys(tileLayers).length === 0) continue;
    const data = fromGeojsonVt(tileLayers, { version: 2, extent: TILE_EXTENT });
    tiles.push({ z, x, y, gzippedData: gzipSync(data) });
  }
  return tiles;
}

/** Cuts GeoJSON layers into vector tiles and returns them as a PMTiles archive. */
export function createArchive(
  layers: TileLayers,
  description: ArchiveDescription,
  onProgress?: ProgressListener,
): Buffer {
  const tiles: EncodedTile[] = [];
  for (let z = description.minZoom; z <= description.maxZoom; z++) {
    onProgress?.(`Cutting tiles at zoom ${z} of ${description.maxZoom}`);
    tiles.push(...encodeZoomLevel(layers, z, description));
  }
  return encodeArchive(tiles, Object.keys(layers), description);
}
