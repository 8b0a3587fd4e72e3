import type { Schemas } from '@/libs/api/types';
import { sortByDistance, type Coordinate } from '@/libs/geo/coordinates';

type CityResult = Schemas['CityResult'];

/** A locked result has none. */
function hasCoordinate(city: CityResult): city is CityResult & Coordinate {
  return city.lat !== undefined && city.lng !== undefined;
}

/** Separates the cities that `guestPosition` unlocks, nearest first, from the rest in their order. */
export function groupCities(cities: CityResult[], guestPosition: Coordinate | undefined) {
  const nearbyCities: CityResult[] = guestPosition
    ? sortByDistance(cities.filter(hasCoordinate), guestPosition, (city) => city)
    : [];
  return { nearbyCities, otherCities: cities.filter((city) => !nearbyCities.includes(city)) };
}
