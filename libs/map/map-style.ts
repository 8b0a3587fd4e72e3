import type {
  ExpressionSpecification,
  LayerSpecification,
  StyleSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { mapPalettes, type MapColors } from '@/constants/map-colors';
import type { ColorScheme } from '@/constants/theme';

import { createStreetLabelLayers, createWorldLabelLayers } from './label-layers';
import { mapFonts } from './map-fonts';
import { createStreetLayers } from './street-layers';

export const STREET_MIN_ZOOM = 9;
const STREET_MAX_ZOOM = 15;
const LATIN_RANGE = 'U+0020-017E';

export interface BundledMapUrls {
  worldArchive: string;
  regularFont: string;
  boldFont: string;
}

function createWorldLayers(colors: MapColors): LayerSpecification[] {
  // Close up, the world's coarse coast puts whole districts in the sea, so land and sea merge.
  const fadeColor = (color: string): ExpressionSpecification => [
    'interpolate',
    ['linear'],
    ['zoom'],
    STREET_MIN_ZOOM - 2,
    color,
    STREET_MIN_ZOOM,
    colors.uncovered,
  ];
  const world = { source: 'world', maxzoom: STREET_MIN_ZOOM };
  return [
    { id: 'world-sea', type: 'background', paint: { 'background-color': fadeColor(colors.water) } },
    {
      ...world,
      id: 'world-land',
      type: 'fill',
      'source-layer': 'earth',
      paint: { 'fill-color': fadeColor(colors.land) },
    },
    {
      ...world,
      id: 'world-lakes',
      type: 'fill',
      'source-layer': 'water',
      paint: { 'fill-color': fadeColor(colors.water) },
    },
    {
      ...world,
      id: 'world-borders',
      type: 'line',
      'source-layer': 'boundaries',
      paint: { 'line-color': fadeColor(colors.boundary), 'line-width': 0.6 },
    },
  ];
}

export function createMapStyle(
  scheme: ColorScheme,
  apiUrl: string,
  bundledUrls: BundledMapUrls,
): StyleSpecification {
  const colors = mapPalettes[scheme];
  return {
    version: 8,
    // For counts and world labels, which must stay readable without the server.
    'font-faces': {
      [mapFonts.bundledRegular]: [{ url: bundledUrls.regularFont, 'unicode-range': [LATIN_RANGE] }],
      [mapFonts.bundledBold]: [{ url: bundledUrls.boldFont, 'unicode-range': [LATIN_RANGE] }],
    },
    glyphs: `${apiUrl}/glyphs/{fontstack}/{range}`,
    sources: {
      world: { type: 'vector', url: bundledUrls.worldArchive },
      // A phone draws no layer of a tile whose glyphs fail to load, so labels get their own source.
      'world-labels': { type: 'vector', url: bundledUrls.worldArchive },
      streets: {
        type: 'vector',
        tiles: [`${apiUrl}/tiles/{z}/{x}/{y}`],
        minzoom: STREET_MIN_ZOOM,
        maxzoom: STREET_MAX_ZOOM,
      },
    },
    layers: [
      ...createWorldLayers(colors),
      ...createStreetLayers('streets', scheme),
      ...createWorldLabelLayers('world-labels', colors, STREET_MIN_ZOOM + 2),
      ...createStreetLabelLayers('streets', colors, STREET_MIN_ZOOM),
    ],
  };
}
