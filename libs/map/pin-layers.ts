import type { SymbolLayerSpecification } from '@maplibre/maplibre-gl-style-spec';

import { mapFontSizes, mapPalettes, PIN_IMAGE_SCALE, pinColors } from '@/constants/map-colors';
import { palettes, type ColorScheme } from '@/constants/theme';
import type { OverlayLayer } from '@/libs/adapters/map';
import { strings } from '@/libs/i18n/strings';

import { mapFonts } from './map-fonts';

// Pins always draw, but still take part in collision so that base labels give way to them.
const pinLayout: SymbolLayerSpecification['layout'] = {
  'icon-image': ['get', 'image'],
  'icon-size': 1 / PIN_IMAGE_SCALE,
  'icon-allow-overlap': true,
  'symbol-sort-key': ['get', 'sortKey'],
};

const countLayout: SymbolLayerSpecification['layout'] = {
  'text-field': ['get', 'countLabel'],
  'text-font': [mapFonts.bundledBold],
  'text-size': mapFontSizes.count,
  'text-allow-overlap': true,
};

export const pinLayers: OverlayLayer[] = [
  {
    id: 'cluster-pins',
    type: 'symbol',
    filter: ['==', ['get', 'type'], 'cluster'],
    layout: { ...pinLayout, ...countLayout },
    paint: { 'text-color': pinColors.ink },
  },
  {
    id: 'venue-pins',
    type: 'symbol',
    filter: ['==', ['get', 'type'], 'venue'],
    layout: { ...pinLayout, 'icon-anchor': 'bottom' },
  },
  {
    id: 'fair-pins',
    type: 'symbol',
    filter: ['==', ['get', 'type'], 'fair'],
    layout: { ...pinLayout, ...countLayout, 'icon-anchor': 'bottom', 'text-offset': [0, -1.4] },
    paint: { 'text-color': ['case', ['get', 'isSelected'], pinColors.ink, pinColors.paper] },
  },
  {
    id: 'fair-captions',
    type: 'symbol',
    filter: ['==', ['get', 'type'], 'fair'],
    layout: {
      ...countLayout,
      'text-field': strings.map.fairPinCaption,
      'text-size': mapFontSizes.tiny,
      'text-letter-spacing': 0.15,
      'text-offset': [0, -4.3],
    },
    paint: { 'text-color': ['case', ['get', 'isSelected'], pinColors.ink, pinColors.accent] },
  },
];

export function createPinNameLayer(scheme: ColorScheme): OverlayLayer {
  return {
    id: 'pin-names',
    type: 'symbol',
    layout: {
      'text-field': ['get', 'name'],
      'text-font': [mapFonts.bold],
      'text-size': mapFontSizes.regular,
      'text-anchor': 'top',
      'text-offset': [0, 0.35],
      'text-max-width': 8,
      'text-padding': 1,
      // The lowest key is placed first, whereas the highest is drawn on top.
      'symbol-sort-key': ['*', ['get', 'sortKey'], -1],
    },
    paint: {
      'text-color': palettes[scheme].text,
      'text-halo-color': mapPalettes[scheme].land,
      'text-halo-width': 1.5,
    },
  };
}
