import type { FillLayerSpecification, LayerSpecification } from '@maplibre/maplibre-gl-style-spec';
import { layers, LIGHT, type Flavor } from '@protomaps/basemaps';

import type { MapColors } from '@/constants/map-colors';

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

const fillPaintByLayerId: Record<string, FillLayerSpecification['paint']> = {
  // Antialiasing draws a seam wherever two water polygons meet at a tile's edge.
  water: { 'fill-antialias': false },
  buildings: { 'fill-opacity': 0.7 },
};

function overrideFillPaint(layer: LayerSpecification): LayerSpecification {
  if (layer.type !== 'fill') return layer;
  return { ...layer, paint: { ...layer.paint, ...fillPaintByLayerId[layer.id] } };
}

/** The Protomaps base layers without their background, labels and points of interest. */
export function createStreetLayers(source: string, colors: MapColors): LayerSpecification[] {
  return layers(source, createFlavor(colors))
    .filter((layer) => layer.type !== 'background')
    .map(overrideFillPaint);
}
