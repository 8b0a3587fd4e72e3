import haversineDistance from 'haversine-distance';

export interface Coordinate {
  lat: number;
  lng: number;
}

export function getDistanceMeters(from: Coordinate, to: Coordinate): number {
  return haversineDistance(from, to);
}
