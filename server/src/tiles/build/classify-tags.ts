import type { OsmTags } from '../../osm/osm-elements.js';
import type { TileProperties } from './create-archive.js';

export type LayerName = 'earth' | 'water' | 'landuse' | 'buildings' | 'roads' | 'places';

export interface Classification {
  layer: LayerName;
  properties: TileProperties;
}

type KindTable = Partial<Record<string, [kind: string, minZoom: number]>>;

const ROAD_KINDS: KindTable = {
  motorway: ['highway', 9],
  trunk: ['major_road', 9],
  primary: ['major_road', 9],
  secondary: ['major_road', 10],
  tertiary: ['major_road', 11],
  residential: ['minor_road', 12],
  unclassified: ['minor_road', 12],
  living_street: ['minor_road', 12],
  road: ['minor_road', 12],
  service: ['minor_road', 14],
  pedestrian: ['path', 13],
  track: ['path', 13],
  path: ['path', 14],
  footway: ['path', 14],
  cycleway: ['path', 14],
  bridleway: ['path', 14],
  steps: ['path', 15],
};

const RAILWAY_KINDS: KindTable = {
  rail: ['rail', 11],
  light_rail: ['rail', 14],
  narrow_gauge: ['rail', 14],
  funicular: ['rail', 14],
};

const WATERWAY_KINDS: KindTable = {
  river: ['river', 10],
  canal: ['river', 12],
  stream: ['stream', 14],
};

const PLACE_KINDS: KindTable = {
  city: ['locality', 9],
  town: ['locality', 9],
  village: ['locality', 11],
  suburb: ['neighbourhood', 12],
  quarter: ['macrohood', 12],
  neighbourhood: ['neighbourhood', 13],
};

/** The first of these keys whose value is listed gives a landuse area its kind. */
const LANDUSE_VALUES = Object.entries({
  leisure: ['park', 'garden', 'nature_reserve', 'golf_course', 'playground', 'pitch'],
  landuse: ['forest', 'grass', 'meadow', 'cemetery', 'allotments', 'village_green', 'industrial'],
  natural: ['wood', 'scrub', 'grassland', 'sand', 'beach'],
  amenity: ['hospital', 'school', 'university', 'college'],
  tourism: ['zoo'],
  aeroway: ['aerodrome'],
  man_made: ['pier'],
});
const MINOR_LANDUSE_KINDS = ['garden', 'playground', 'pitch', 'grass', 'scrub', 'school', 'pier'];

function isTagSet(value: string | undefined): boolean {
  return value !== undefined && value !== 'no';
}

function isUnderground(tags: OsmTags): boolean {
  return tags.location === 'underground' || Number(tags.layer) < 0;
}

function getNames(tags: OsmTags): Record<string, string> {
  return {
    ...(tags.name && { name: tags.name }),
    // The style shows the English name where the schema marks the local one as not Latin.
    ...(tags.name && !/\p{Script=Latin}/u.test(tags.name) && { script: 'Generic' }),
    ...(tags['name:en'] && { 'name:en': tags['name:en'] }),
  };
}

function lookUpKind(table: KindTable, value: string | undefined, tags: OsmTags) {
  if (value === undefined || !Object.hasOwn(table, value)) return undefined;
  const entry = table[value];
  return entry && { kind: entry[0], kind_detail: value, min_zoom: entry[1], ...getNames(tags) };
}

export function classifyPoint(tags: OsmTags): Classification | undefined {
  const properties = lookUpKind(PLACE_KINDS, tags.place, tags);
  if (!properties || !tags.name) return undefined;
  const populationRank = properties.kind_detail === 'city' ? 12 : 7;
  return { layer: 'places', properties: { ...properties, population_rank: populationRank } };
}

export function classifyLine(tags: OsmTags): Classification | undefined {
  const isTunnel = isTagSet(tags.tunnel) && tags.tunnel !== 'building_passage';
  if (tags.waterway) {
    const properties = lookUpKind(WATERWAY_KINDS, tags.waterway, tags);
    return properties && !isTunnel ? { layer: 'water', properties } : undefined;
  }
  if (tags.railway && !tags.highway) {
    const properties = lookUpKind(RAILWAY_KINDS, tags.railway, tags);
    if (!properties || isTunnel) return undefined;
    return { layer: 'roads', properties: { ...properties, ...(tags.service && { min_zoom: 14 }) } };
  }

  const road = lookUpKind(ROAD_KINDS, tags.highway?.replace(/_link$/, ''), tags);
  // Sidewalks and crossings repeat the street beside them and would triple every line.
  const isRoadside = tags.footway === 'sidewalk' || tags.footway === 'crossing';
  if (!road || isRoadside || tags.area === 'yes' || isTagSet(tags.indoor)) return undefined;
  const properties = {
    ...road,
    ...(tags.highway?.endsWith('_link') && { is_link: true, min_zoom: 12 }),
    ...(isTagSet(tags.bridge) && { is_bridge: true }),
    ...(isTunnel && { is_tunnel: true }),
  };
  return { layer: 'roads', properties };
}

export function classifyArea(tags: OsmTags): Classification | undefined {
  if (isTagSet(tags.building)) {
    if (isUnderground(tags)) return undefined;
    return { layer: 'buildings', properties: { kind: 'building', min_zoom: 14 } };
  }
  if (tags.natural === 'water' || tags.waterway === 'riverbank' || tags.waterway === 'dock') {
    return { layer: 'water', properties: { kind: 'water', min_zoom: 9, ...getNames(tags) } };
  }
  if (tags.highway === 'pedestrian' && (tags.area === 'yes' || tags.type === 'multipolygon')) {
    if (isUnderground(tags)) return undefined;
    return { layer: 'landuse', properties: { kind: 'pedestrian', min_zoom: 14 } };
  }
  for (const [key, values] of LANDUSE_VALUES) {
    const kind = tags[key];
    if (kind === undefined || !values.includes(kind)) continue;
    const minZoom = MINOR_LANDUSE_KINDS.includes(kind) ? 14 : 10;
    return { layer: 'landuse', properties: { kind, min_zoom: minZoom } };
  }
  return undefined;
}
