import { createVenueFilter } from '@/libs/map/venue-filter';

import { buildExhibition } from '../../support/fixtures';
import { buildFairPin, buildVenuePin } from '../../support/map-fixtures';

function buildGallery(id: string, fairIds: (string | null)[]) {
  return buildVenuePin({ id, exhibitions: fairIds.map((fairId) => buildExhibition({ fairId })) });
}

const fair = buildFairPin(['Atelier Arles']);
const venues = [
  fair,
  buildGallery('independent', [null]),
  buildGallery('participant', ['fair']),
  buildGallery('unknown-fair', ['another-fair']),
  { ...buildGallery('no-details', [null]), details: undefined },
];

it.each([
  ['independent', ['independent'], ['no-details']],
  ['fair', ['hall', 'participant'], ['unknown-fair', 'no-details']],
] as const)('under %s, matches %j and cannot decide %j', (filter, matchingIds, undecidedIds) => {
  const { matchingVenues, undecidedVenues } = createVenueFilter(venues, filter);

  expect(matchingVenues.map(({ id }) => id)).toEqual(matchingIds);
  expect(undecidedVenues.map(({ id }) => id)).toEqual(undecidedIds);
});

it.each([
  ['independent', null],
  ['fair', 'fair'],
] as const)("under %s, keeps only a venue's exhibition with fairId %s", (filter, fairId) => {
  const { matchingVenues } = createVenueFilter(
    [fair, buildGallery('both', [null, 'fair'])],
    filter,
  );

  expect(matchingVenues.at(-1)).toMatchObject({
    exhibitionCount: 1,
    details: { exhibitions: [{ fairId }] },
  });
});
