import { DAY_MS } from '@/libs/dates/dates';
import { getCurrentVenues, mergeAreaVenues, sortVenues } from '@/libs/map/area';
import { filterFairEntries, getFairEntries } from '@/libs/map/fair-exhibitions';

import { buildExhibition } from '../../support/fixtures';
import { buildFairPin, buildVenuePin } from '../../support/map-fixtures';

const helsinki = { west: 24, south: 60, east: 26, north: 61 };
const lisbon = { west: -10, south: 38, east: -9, north: 39 };

describe('getCurrentVenues', () => {
  it('drops a venue at the instant that its last exhibition ends', () => {
    const venue = buildVenuePin();

    expect(getCurrentVenues([venue], Date.parse(venue.endsAt))).toEqual([]);
  });

  it('drops an ended exhibition from a venue that has another', () => {
    const ended = buildExhibition({
      id: 'ended',
      endsAt: new Date(Date.now() - DAY_MS).toISOString(),
    });
    const venue = buildVenuePin({ exhibitions: [ended, buildExhibition({ id: 'current' })] });

    expect(getCurrentVenues([venue], Date.now())).toMatchObject([
      { exhibitionCount: 1, details: { exhibitions: [{ id: 'current' }] } },
    ]);
  });
});

describe('mergeAreaVenues', () => {
  const venue = buildVenuePin();
  const olderArea = { bounds: helsinki, venues: [venue], clusters: [] };

  it('keeps a venue that lies outside a newer area', () => {
    expect(mergeAreaVenues([olderArea, { bounds: lisbon, venues: [], clusters: [] }])).toEqual([
      venue,
    ]);
  });

  it('drops a venue that a newer area around it no longer lists', () => {
    expect(mergeAreaVenues([olderArea, { ...olderArea, venues: [] }])).toEqual([]);
  });

  it('keeps a venue that a newer area holds only in a grid cluster', () => {
    const clusters = [{ lat: 60.2, lng: 24.9, venueCount: 2500 }];

    expect(mergeAreaVenues([olderArea, { ...olderArea, venues: [], clusters }])).toEqual([venue]);
  });

  it('keeps the details when a newer area lists the venue without them', () => {
    const newerArea = { ...olderArea, venues: [{ ...venue, details: undefined }] };

    expect(mergeAreaVenues([olderArea, newerArea])).toEqual([venue]);
  });
});

describe('sortVenues', () => {
  const far = buildVenuePin({ name: 'Ateljee', lat: 61 });
  const near = buildVenuePin({ name: 'Vitriini', lat: 60 });

  it('puts the nearest venue first', () => {
    expect(sortVenues([far, near], { lat: 60, lng: 25 })).toEqual([near, far]);
  });

  it('sorts by name without a position', () => {
    expect(sortVenues([near, far], null)).toEqual([far, near]);
  });
});

describe('filterFairEntries', () => {
  const { details } = buildFairPin(['Galerie Müller', 'Søndergaard', 'L’Atelier']);
  const entries = details ? getFairEntries(details) : [];

  it.each([
    ['MULLER', 'Galerie Müller'],
    ['  müller   galerie ', 'Galerie Müller'],
    ['sondergaard', 'Søndergaard'],
    ["l'atelier", 'L’Atelier'],
    ['hall 2, a3', 'L’Atelier'],
  ])('finds %j', (query, expectedName) => {
    expect(filterFairEntries(entries, query).map(({ exhibitor }) => exhibitor.name)).toEqual([
      expectedName,
    ]);
  });
});
