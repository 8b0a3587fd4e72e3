import { METERS_PER_DEGREE, type LngLat } from '../../osm/bounds.js';
import { createFeature, type TileFeature } from './create-archive.js';
import { findLabelAnchor } from './label-anchor.js';

/** The first row that a body of water reaches gives the zoom at which its name fits inside it. */
const LABEL_ZOOMS = [
  { minClearanceMeters: 150, minZoom: 13 },
  { minClearanceMeters: 70, minZoom: 14 },
  { minClearanceMeters: 30, minZoom: 15 },
];

/** Returns a label point for a named water area, and nothing for any other feature. */
export function createWaterLabel({ geometry, properties }: TileFeature): TileFeature[] {
  if (!properties.name || (geometry.type !== 'Polygon' && geometry.type !== 'MultiPolygon'))
    return [];
  const rings = geometry.type === 'Polygon' ? geometry.coordinates : geometry.coordinates.flat();
  const { position, clearanceDegrees } = findLabelAnchor(rings as LngLat[][]);
  const zoom = LABEL_ZOOMS.find(
    (row) => clearanceDegrees * METERS_PER_DEGREE >= row.minClearanceMeters,
  );
  if (!zoom) return [];
  return [
    createFeature(
      { type: 'Point', coordinates: position },
      { ...properties, min_zoom: zoom.minZoom },
    ),
  ];
}
