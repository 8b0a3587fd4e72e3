interface CityTable {
  geoId: number;
  name: string;
  /** The first-level administrative division; null where a country has none. */
  region: string | null;
  /** The division's GeoNames code, which is the postal abbreviation in the United States. */
  regionCode: string;
  countryCode: string;
  lat: number;
  lng: number;
  population: number;
}

/** A city's own name or one of its alternate names. */
interface CityNameTable {
  geoId: number;
  searchKey: string;
  /** The alternate names that have this key, separated by tabs. Empty for the city's own name. */
  alternateSpellings: string;
  /** Orders matches: the population, reduced for an alternate name. */
  weight: number;
}

export interface CityTables {
  cities: CityTable;
  cityNames: CityNameTable;
}
