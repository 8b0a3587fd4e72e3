import type { Schemas } from '@/libs/api/types';
import { getDistanceMeters, type Coordinate } from '@/libs/geo/coordinates';

type CityResult = Schemas['CityResult'];

/** Separates the cities that `guestPosition` unlocks, nearest first, from the rest in their order. */
export function groupCities(cities: CityResult[], guestPosition: Coordinate | undefined) {
  const nearbyCities = cities
    .flatMap((city) => {
      const { lat, lng } = city;
      if (!guestPosition || lat === undefined || lng === undefined) return [];
      return { city, distanceMeters: getDistanceMeters(guestPosition, { lat, lng }) };
    })
    .sort((first, second) => first.distanceMeters - second.distanceMeters)
    .map(({ city }) => city);
  return { nearbyCities, otherCities: cities.filter((city) => !nearbyCities.includes(city)) };
}
