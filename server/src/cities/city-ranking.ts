import type { NameMatch } from './cities.repository.js';
import { type CityQuery, matchesQualifier } from './city-query.js';

// A whole name outranks a prefix of a city up to this many times larger: "Bern" is Bern, not
// Bernal, while "Li" is still Lisbon and not the town of Li.
const WHOLE_NAME_FACTOR = 10;

function computeScore(match: NameMatch, query: CityQuery): number {
  const isWholeName =
    match.searchKey === query.searchKey ||
    query.qualifiedNames.some(
      ({ nameKey, qualifierKey }) =>
        match.searchKey === nameKey && matchesQualifier(match, qualifierKey),
    );
  if (isWholeName) return match.weight * WHOLE_NAME_FACTOR;
  return match.searchKey.startsWith(query.searchKey) ? match.weight : 0;
}

/** Returns each matching city once, under its best name, with the most relevant city first. */
export function rankMatches(matches: NameMatch[], query: CityQuery): NameMatch[] {
  const sortedMatches = matches
    .map((match) => ({ ...match, score: computeScore(match, query) }))
    .filter(({ score }) => score > 0)
    .sort(
      (first, second) =>
        second.score - first.score ||
        first.searchKey.length - second.searchKey.length ||
        first.searchKey.localeCompare(second.searchKey) ||
        first.geoId - second.geoId,
    );
  const matchesByCity = Map.groupBy(sortedMatches, (match) => match.geoId);
  return [...matchesByCity.values()].flatMap((cityMatches) => cityMatches.slice(0, 1));
}
