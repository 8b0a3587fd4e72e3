import type { NameMatch } from './cities.repository.js';
import { type CityQuery, matchesQualifier } from './city-query.js';

// A whole name outranks the prefix of a city up to this many times larger, so "Bern" finds Bern
// first while "Li" does not find the town of Li. Current exhibitions give a prefix the same boost.
const BOOST_FACTOR = 10;

export interface Candidate extends NameMatch {
  isWholeName: boolean;
}

export interface RankedCity extends Candidate {
  /** Whether the query also begins another of its names, as "Colog" does Cologna and Cologne. */
  hasOtherCompletion: boolean;
}

export function computeScore(candidate: Candidate, exhibitionCount = 0): number {
  const isOwnName = candidate.alternateSpellings === '';
  const isBoosted = candidate.isWholeName || (isOwnName && exhibitionCount > 0);
  return candidate.weight * (isBoosted ? BOOST_FACTOR : 1);
}

function matchesWholeName(match: NameMatch, { searchKey, qualifiedNames }: CityQuery): boolean {
  return (
    match.searchKey === searchKey ||
    qualifiedNames.some(
      ({ nameKey, qualifierKey }) =>
        match.searchKey === nameKey && matchesQualifier(match, qualifierKey),
    )
  );
}

/** Returns each matching city once, under its best name, with the most relevant city first. */
export function rankMatches(matches: NameMatch[], query: CityQuery): RankedCity[] {
  const candidates = matches
    .map((match) => ({ ...match, isWholeName: matchesWholeName(match, query) }))
    .filter(({ isWholeName, searchKey }) => isWholeName || searchKey.startsWith(query.searchKey))
    .sort(
      (first, second) =>
        computeScore(second) - computeScore(first) ||
        first.searchKey.length - second.searchKey.length ||
        first.searchKey.localeCompare(second.searchKey) ||
        first.geoId - second.geoId,
    );
  const candidatesByCity = Map.groupBy(candidates, ({ geoId }) => geoId);
  return [...candidatesByCity.values()].flatMap(([best, ...others]) => {
    if (!best) return [];
    const hasOtherCompletion =
      !best.isWholeName && others.some(({ searchKey }) => !searchKey.startsWith(best.searchKey));
    return { ...best, hasOtherCompletion };
  });
}

/**
 * Returns the alternate name that matched, spelt as in `text` if possible; null for the city's own
 * name. The names have no language, so where several complete `text`, none of them is chosen.
 */
export function selectMatchedName(city: RankedCity, text: string): string | null {
  if (city.alternateSpellings === '') return null;
  const typedText = text.normalize().trim().toLowerCase();
  const spellings = city.alternateSpellings.split('\t');
  const typedSpelling = spellings.find((spelling) => {
    const name = spelling.toLowerCase();
    return name.startsWith(typedText) || typedText.startsWith(name);
  });
  const spelling = typedSpelling ?? spellings[0] ?? '';
  return city.hasOtherCompletion
    ? `${[...spelling].slice(0, [...typedText].length).join('')}…`
    : spelling;
}
