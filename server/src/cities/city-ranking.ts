import type { NameMatch } from './cities.repository.js';
import { type CityQuery, matchesQualifier } from './city-query.js';

// A whole name outranks the prefix of a city up to this many times larger, so "Bern" finds Bern
// first while "Li" does not find the town of Li. Current exhibitions give a prefix the same boost.
const BOOST_FACTOR = 10;

export interface Candidate extends NameMatch {
  isWholeName: boolean;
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
export function rankMatches(matches: NameMatch[], query: CityQuery): Candidate[] {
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
  return [...candidatesByCity.values()].flatMap((cityCandidates) => cityCandidates.slice(0, 1));
}

/** The alternate name that matched, spelt as in `text` if possible; null for the city's own name. */
export function selectMatchedName({ alternateSpellings }: NameMatch, text: string): string | null {
  const typedText = text.normalize().toLowerCase();
  const spellings = alternateSpellings.split('\t');
  const typedSpelling = spellings.find((spelling) => {
    const name = spelling.toLowerCase();
    return name.startsWith(typedText) || typedText.startsWith(name);
  });
  return typedSpelling || spellings[0] || null;
}
