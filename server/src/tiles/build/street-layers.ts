import { bboxClip } from '@turf/bbox-clip';
import type { MultiLineString, MultiPolygon, Polygon } from 'geojson';
import convertToGeoJson from 'osm2geojson-lite';
import { containsPosition, listCorners, toBbox, type LngLat } from '../../osm/bounds.js';
import type { OsmElementType, OsmRelation, OsmTags } from '../../osm/osm-elements.js';
import {
  getMemberWays,
  getWayLines,
  getWayPositions,
  isClosedWay,
  type OsmExtract,
} from '../../osm/osm-extract.js';
import { closeRing } from '../../osm/rings.js';
import {
  classifyArea,
  classifyLine,
  classifyPoint,
  type Classification,
  type LayerName,
} from './classify-tags.js';
import { createSeaPolygons } from './coastline.js';
import { createFeature, type TileFeature } from './create-archive.js';
import { createWaterLabel } from './water-labels.js';

function isCoastline(tags: OsmTags | undefined): boolean {
  return tags?.natural === 'coastline';
}

export function isDrawnElement(tags: OsmTags, type: OsmElementType): boolean {
  if (type === 'node') return !!classifyPoint(tags);
  if (type === 'relation') return tags.type === 'multipolygon' && !!classifyArea(tags);
  return isCoastline(tags) || !!classifyArea(tags) || !!classifyLine(tags);
}

function assembleMultipolygon(extract: OsmExtract, relation: OsmRelation) {
  const members = getMemberWays(extract, relation).map(({ way, role }) => {
    const positions = getWayPositions(extract, way);
    const line = isClosedWay(way) ? closeRing(positions) : positions;
    const geometry = line.map(([lon, lat]) => ({ lon, lat }));
    return { type: 'way', ref: way.id, role: role || 'outer', geometry };
  });
  const result = convertToGeoJson(
    { elements: [{ ...relation, members }] },
    { completeFeature: true },
  );
  const features = result?.type === 'FeatureCollection' ? result.features : [];
  return features
    .map(({ geometry }) => geometry)
    .find((geometry) => geometry.type === 'Polygon' || geometry.type === 'MultiPolygon');
}

/** Converts an extract to the Protomaps layers that the app's style draws. */
export function createStreetLayers(extract: OsmExtract): Record<LayerName, TileFeature[]> {
  const { bounds } = extract;
  const coastlines = extract.ways
    .filter(({ tags }) => isCoastline(tags))
    .flatMap((way) => getWayLines(extract, way));
  const layers: Record<LayerName, TileFeature[]> = {
    earth: [
      createFeature(
        { type: 'Polygon', coordinates: [closeRing(listCorners(bounds))] },
        { kind: 'earth', min_zoom: 0 },
      ),
    ],
    water: createSeaPolygons(coastlines, bounds).map((coordinates) =>
      createFeature({ type: 'Polygon', coordinates }, { kind: 'ocean', min_zoom: 0 }),
    ),
    landuse: [],
    buildings: [],
    roads: [],
    places: [],
  };

  // Complete ways and relations can reach far beyond the area that the extract covers.
  function addClipped(
    { layer, properties }: Classification,
    shape: MultiLineString | Polygon | MultiPolygon,
  ) {
    const { geometry } = bboxClip(shape, toBbox(bounds));
    if (geometry.type === 'MultiPolygon') {
      geometry.coordinates = geometry.coordinates.filter((rings) => rings.length > 0);
    }
    if (geometry.coordinates.length > 0) layers[layer].push(createFeature(geometry, properties));
  }

  for (const { lon, lat, tags = {} } of extract.nodes) {
    const point = classifyPoint(tags);
    const coordinates: LngLat = [lon, lat];
    if (point && containsPosition(bounds, coordinates)) {
      layers[point.layer].push(createFeature({ type: 'Point', coordinates }, point.properties));
    }
  }
  for (const way of extract.ways) {
    const area = isClosedWay(way) ? classifyArea(way.tags ?? {}) : undefined;
    const line = classifyLine(way.tags ?? {});
    if (area) {
      addClipped(area, {
        type: 'Polygon',
        coordinates: [closeRing(getWayPositions(extract, way))],
      });
    }
    if (line) addClipped(line, { type: 'MultiLineString', coordinates: getWayLines(extract, way) });
  }
  for (const relation of extract.relations) {
    const area = classifyArea(relation.tags ?? {});
    const geometry = assembleMultipolygon(extract, relation);
    if (area && geometry) addClipped(area, geometry);
  }
  layers.water.push(...layers.water.flatMap(createWaterLabel));
  return layers;
}
