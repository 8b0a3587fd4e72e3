import haversineDistance from 'haversine-distance';
import { LRUCache } from 'lru-cache';
import type { Dependencies } from '../dependencies.js';
import { MINUTE_MS } from '../durations.js';
import { createNotFoundError, HttpError } from '../http/problem.js';
import { type ListingView, readListingView } from '../listings/current.js';
import { type City, findCity, findNameMatches } from './cities.repository.js';
import { type CityResult, MIN_QUERY_LENGTH } from './cities.schemas.js';
import { countCityExhibitions, listExhibitionPoints } from './city-exhibitions.js';
import { parseCityQuery } from './city-query.js';
import { computeScore, type RankedCity, rankMatches, selectMatchedName } from './city-ranking.js';
import { getCountryName } from './countries.js';
import { findDensestCluster } from './densest-cluster.js';
import type { Position } from './radius-filter.js';

const MAX_RESULT_COUNT = 10;
/** The matches whose exhibitions are counted, which can raise their score into the results. */
const MAX_CANDIDATE_COUNT = 25;
const GUEST_RADIUS_METERS = 50_000;
const CLUSTER_ZOOM = 14.5;
const CITY_CENTER_ZOOM = 12;
const COUNT_CACHE_OPTIONS = { max: 20_000, ttl: MINUTE_MS };

export interface Caller {
  isMember: boolean;
  position?: Position;
}

function isLocked({ lat, lng }: City, { isMember, position }: Caller): boolean {
  if (isMember) return false;
  return !position || haversineDistance(position, { lat, lng }) > GUEST_RADIUS_METERS;
}

function toCityResult(
  match: RankedCity & Pick<CityResult, 'locked' | 'exhibitionCount'>,
  text: string,
): CityResult {
  const { geoId, name, region, countryCode, lat, lng, population, locked, exhibitionCount } = match;
  return {
    geoId,
    name,
    matchedName: selectMatchedName(match, text),
    region,
    country: getCountryName(countryCode),
    ...(!locked && { lat, lng }),
    population,
    exhibitionCount,
    locked,
  };
}

function compareUnlockedFirst(first: { locked: boolean }, second: { locked: boolean }): number {
  return Number(first.locked) - Number(second.locked);
}

export function createCityService(dependencies: Dependencies) {
  const { database } = dependencies;
  // Large cities are in most result lists, and counting one visits thousands of venues.
  const exhibitionCounts = new LRUCache<number, number, { view: ListingView; city: City }>({
    ...COUNT_CACHE_OPTIONS,
    memoMethod: (_geoId, _staleCount, { context }) =>
      countCityExhibitions(context.view, context.city),
  });

  async function searchCities(text: string, caller: Caller): Promise<CityResult[]> {
    const query = parseCityQuery(text);
    if (query.searchKey.length < MIN_QUERY_LENGTH) return [];

    const guestPosition = caller.isMember ? undefined : caller.position;
    const [view, matches] = await Promise.all([
      readListingView(dependencies),
      findNameMatches(database, {
        prefixKey: query.searchKey,
        exactKeys: [query.searchKey, ...query.qualifiedNames.map(({ nameKey }) => nameKey)],
        area: guestPosition && { ...guestPosition, radiusMeters: GUEST_RADIUS_METERS },
      }),
    ]);
    return rankMatches(matches, query)
      .map((candidate) => ({ ...candidate, locked: isLocked(candidate, caller) }))
      .sort(compareUnlockedFirst)
      .slice(0, MAX_CANDIDATE_COUNT)
      .map((candidate) => {
        const context = { view, city: candidate };
        const exhibitionCount = exhibitionCounts.memo(candidate.geoId, { context });
        return { ...candidate, exhibitionCount, score: computeScore(candidate, exhibitionCount) };
      })
      .sort((first, second) => compareUnlockedFirst(first, second) || second.score - first.score)
      .slice(0, MAX_RESULT_COUNT)
      .map((match) => toCityResult(match, text));
  }

  async function getCityFocus(geoId: number, caller: Caller) {
    const city = await findCity(database, geoId);
    if (!city) throw createNotFoundError('city', geoId);
    if (isLocked(city, caller)) {
      throw new HttpError(
        403,
        'city_locked',
        `A guest must pass a lat and lng within ${GUEST_RADIUS_METERS} m of city ${geoId}`,
      );
    }
    const view = await readListingView(dependencies);
    const cluster = findDensestCluster(listExhibitionPoints(view, city));
    return cluster
      ? { ...cluster, zoom: CLUSTER_ZOOM }
      : { lat: city.lat, lng: city.lng, exhibitionCount: 0, zoom: CITY_CENTER_ZOOM };
  }

  return { searchCities, getCityFocus };
}
