import type {
  ExpressionSpecification,
  SymbolLayerSpecification,
} from '@maplibre/maplibre-gl-style-spec';

import { mapFontSizes, type MapColors } from '@/constants/map-colors';

import { mapFonts } from './map-fonts';

type LabelLayerOptions = Omit<SymbolLayerSpecification, 'type'>;

const englishName: ExpressionSpecification = ['coalesce', ['get', 'name:en'], ['get', 'name']];

// A street keeps the name on its sign. The schema sets `script` only on names that are not Latin.
const signName: ExpressionSpecification = ['case', ['has', 'script'], englishName, ['get', 'name']];

const uppercaseLayout: SymbolLayerSpecification['layout'] = {
  'text-transform': 'uppercase',
  'text-letter-spacing': 0.12,
  'text-padding': 12,
};

function matchKinds(...kinds: string[]): ExpressionSpecification {
  return ['match', ['get', 'kind'], kinds, true, false];
}

function createLabelLayer(colors: MapColors, options: LabelLayerOptions): SymbolLayerSpecification {
  return {
    ...options,
    type: 'symbol',
    layout: {
      'text-field': signName,
      'text-font': [mapFonts.regular],
      'text-size': mapFontSizes.small,
      'text-max-width': 8,
      'symbol-sort-key': ['coalesce', ['get', 'sort_key'], ['get', 'min_zoom'], 0],
      ...options.layout,
    },
    paint: {
      'text-color': colors.label,
      'text-halo-color': colors.land,
      'text-halo-width': 1.2,
      ...options.paint,
    },
  };
}

export function createWorldLabelLayers(source: string, colors: MapColors, maxzoom: number) {
  const places = { source, 'source-layer': 'places' };
  const layers: LabelLayerOptions[] = [
    {
      ...places,
      id: 'world-cities',
      minzoom: 3,
      maxzoom,
      filter: matchKinds('locality'),
      layout: {
        'text-field': englishName,
        'text-size': mapFontSizes.regular,
        'text-font': [mapFonts.bundledRegular],
        'text-padding': 14,
      },
    },
    {
      ...places,
      id: 'world-countries',
      minzoom: 1.5,
      maxzoom: 6,
      filter: matchKinds('country'),
      layout: {
        ...uppercaseLayout,
        'text-field': englishName,
        'text-font': [mapFonts.bundledBold],
      },
    },
  ];
  return layers.map((layer) => createLabelLayer(colors, layer));
}

export function createStreetLabelLayers(source: string, colors: MapColors, minzoom: number) {
  const roads = { source, 'source-layer': 'roads' };
  const places = { source, 'source-layer': 'places' };
  const layers: LabelLayerOptions[] = [
    {
      source,
      'source-layer': 'water',
      id: 'water-names',
      minzoom: 13,
      filter: ['==', ['geometry-type'], 'Point'],
      layout: { 'text-letter-spacing': 0.1 },
      paint: { 'text-color': colors.waterLabel, 'text-halo-color': colors.water },
    },
    {
      ...roads,
      id: 'minor-road-names',
      minzoom: 15,
      filter: matchKinds('minor_road', 'other', 'path'),
      layout: { 'symbol-placement': 'line' },
    },
    {
      ...roads,
      id: 'major-road-names',
      minzoom: 13,
      filter: matchKinds('highway', 'major_road'),
      layout: { 'symbol-placement': 'line', 'text-size': mapFontSizes.regular },
    },
    {
      ...places,
      id: 'district-names',
      minzoom: 12,
      maxzoom: 16,
      filter: matchKinds('neighbourhood', 'macrohood'),
      // A district's point often lies under a cluster, so its name may move aside.
      layout: {
        ...uppercaseLayout,
        'text-padding': 2,
        'text-variable-anchor': ['top', 'bottom', 'left', 'right'],
        'text-radial-offset': 1.5,
      },
    },
    {
      ...places,
      id: 'city-names',
      minzoom,
      maxzoom: 14,
      filter: matchKinds('locality'),
      layout: { 'text-field': englishName, 'text-size': mapFontSizes.large },
    },
  ];
  return layers.map((layer) => createLabelLayer(colors, layer));
}
