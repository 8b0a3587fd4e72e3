import haversineDistance from 'haversine-distance';

export interface Coordinate {
  lat: number;
  lng: number;
}

export function getDistanceMeters(from: Coordinate, to: Coordinate): number {
  return haversineDistance(from, to);
}

/** Returns a copy of `items`, nearest to `origin` first. */
export function sortByDistance<Item>(
  items: readonly Item[],
  origin: Coordinate,
  getCoordinate: (item: Item) => Coordinate,
): Item[] {
  return items
    .map((item) => ({ item, distanceMeters: getDistanceMeters(origin, getCoordinate(item)) }))
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .map(({ item }) => item);
}
