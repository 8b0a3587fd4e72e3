import type { OsmTags } from '../../osm/osm-elements.js';

const WALKABLE_HIGHWAYS = new Set([
  ...['trunk', 'primary', 'secondary', 'tertiary'].flatMap((kind) => [kind, `${kind}_link`]),
  ...['residential', 'unclassified', 'living_street', 'service', 'road', 'track'],
  ...['pedestrian', 'footway', 'path', 'steps', 'cycleway', 'bridleway', 'elevator'],
]);
const UNBUILT_HIGHWAYS = new Set(['construction', 'proposed', 'abandoned', 'razed']);
const ALLOWING_VALUES = new Set(['yes', 'designated', 'permissive', 'destination', 'official']);
const FORBIDDING_VALUES = new Set(['no', 'private', 'military']);

/** `foot` overrides `access`. Undefined means that the tags leave it to the element's default. */
function getFootAccess(tags: OsmTags): boolean | undefined {
  if (ALLOWING_VALUES.has(tags.foot ?? '')) return true;
  const isForbidden = [tags.foot, tags.access].some((value) => FORBIDDING_VALUES.has(value ?? ''));
  return isForbidden ? false : undefined;
}

export function isWalkableWay(tags: OsmTags): boolean {
  if (!tags.highway || UNBUILT_HIGHWAYS.has(tags.highway)) return false;
  return getFootAccess(tags) ?? (WALKABLE_HIGHWAYS.has(tags.highway) && tags.motorroad !== 'yes');
}

/** Holds for a square, which can be crossed and not only walked around. */
export function isWalkableArea(tags: OsmTags): boolean {
  const isArea = tags.area === 'yes' || tags.type === 'multipolygon';
  return isArea && ['pedestrian', 'footway'].includes(tags.highway ?? '') && isWalkableWay(tags);
}

/** Holds for a node such as a private gate. */
export function isClosedBarrier(tags: OsmTags): boolean {
  const isGate = ['gate', 'door', 'turnstile', 'full-height_turnstile'].includes(
    tags.barrier ?? '',
  );
  return isGate && getFootAccess(tags) === false;
}

export function isAtGroundLevel(tags: OsmTags): boolean {
  const isEnclosed = tags.tunnel === 'yes' || tags.indoor === 'yes' || tags.highway === 'corridor';
  const isBridge = tags.bridge !== undefined && tags.bridge !== 'no';
  const isOnOtherLevel = (tags.level ?? '0') !== '0' || Number(tags.layer) < 0;
  return !isEnclosed && !isBridge && !isOnOtherLevel;
}
