import type { FillLayerSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { layers, LIGHT, type Flavor } from '@protomaps/basemaps';

import { mapPalettes, type MapColors } from '@/constants/map-colors';
import type { ColorScheme } from '@/constants/theme';

/** Dark buildings are close to the roads' colour, so they are drawn fainter. */
const BUILDING_OPACITIES: Record<ColorScheme, number> = { light: 0.7, dark: 0.4 };

/** The first pattern that matches a flavour key gives its colour. All other keys are land. */
const colorNamesByKeyPattern: [RegExp, keyof MapColors][] = [
  [/^tunnel/, 'path'],
  [/casing/, 'roadCasing'],
  [/other$/, 'path'],
  [/^(minor|link|major|highway|bridges|runway)/, 'road'],
  [/^(park|wood|scrub|zoo)/, 'park'],
  [/^pedestrian$/, 'plaza'],
  [/^water$/, 'water'],
  [/^buildings$/, 'building'],
  [/^railway$/, 'railway'],
  [/^boundaries$/, 'boundary'],
];

function createFlavor(colors: MapColors): Flavor {
  const colorEntries = Object.keys(LIGHT).map((key) => {
    const colorName = colorNamesByKeyPattern.find(([pattern]) => pattern.test(key))?.[1];
    return [key, colors[colorName ?? 'land']];
  });
  return { ...LIGHT, ...Object.fromEntries(colorEntries), pois: undefined, landcover: undefined };
}

/** The Protomaps base layers without their background, labels and points of interest. */
export function createStreetLayers(source: string, scheme: ColorScheme): LayerSpecification[] {
  const fillPaintByLayerId: Record<string, FillLayerSpecification['paint']> = {
    // Antialiasing draws a seam wherever two water polygons meet at a tile's edge.
    water: { 'fill-antialias': false },
    buildings: { 'fill-opacity': BUILDING_OPACITIES[scheme] },
  };
  return layers(source, createFlavor(mapPalettes[scheme]))
    .filter((layer) => layer.type !== 'background')
    .map((layer) =>
      layer.type === 'fill'
        ? { ...layer, paint: { ...layer.paint, ...fillPaintByLayerId[layer.id] } }
        : layer,
    );
}
