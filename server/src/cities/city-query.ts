import type { City } from './cities.repository.js';
import { listCountryNames } from './countries.js';
import { toSearchKey } from './search-key.js';

/** One way to read a query: a whole name and then the start of its region or country. */
interface QualifiedName {
  nameKey: string;
  qualifierKey: string;
}

export interface CityQuery {
  searchKey: string;
  qualifiedNames: QualifiedName[];
}

/** The comma is optional, so every word boundary may be where the name ends. */
export function parseCityQuery(text: string): CityQuery {
  const words = text
    .split(/[\s,，、]+/)
    .map(toSearchKey)
    .filter(Boolean);
  const qualifiedNames = words.slice(1).map((_, index) => ({
    nameKey: words.slice(0, index + 1).join(''),
    qualifierKey: words.slice(index + 1).join(''),
  }));
  return { searchKey: words.join(''), qualifiedNames };
}

/** Tests whether `qualifierKey` is the start of "country", "region" or "region, country". */
export function matchesQualifier(city: City, qualifierKey: string): boolean {
  const regionKeys = ['', city.region ?? '', city.regionCode].map(toSearchKey);
  const countryKeys = listCountryNames(city.countryCode).map(toSearchKey);
  return regionKeys.some((regionKey) =>
    countryKeys.some((countryKey) => `${regionKey}${countryKey}`.startsWith(qualifierKey)),
  );
}
