import { resolveCamera } from '@/libs/map/camera';
import { getWorldSize, projectCoordinate } from '@/libs/map/mercator';
import { createPinIndex } from '@/libs/map/pin-index';

const METERS_PER_DEGREE = 111_320;
const origin = { lat: 0, lng: 25 };

function createVenueGrid(venueCount: number, spacingMeters: number) {
  return Array.from({ length: venueCount }, (_, index) => ({
    id: `venue-${index}`,
    lat: origin.lat + (Math.floor(index / 6) * spacingMeters) / METERS_PER_DEGREE,
    lng: origin.lng + ((index % 6) * spacingMeters) / METERS_PER_DEGREE,
  }));
}

describe('createPinIndex', () => {
  it('merges a district of 30 venues into one cluster at city zoom', () => {
    const pins = createPinIndex(createVenueGrid(30, 21), []).getPins(12);

    expect(pins).toMatchObject({ venues: [], clusters: [{ venueCount: 30 }] });
  });

  it('draws the same clusters whatever the order of the venues', () => {
    const venues = createVenueGrid(30, 300);
    const listCounts = (orderedVenues: typeof venues) =>
      createPinIndex(orderedVenues, [])
        .getPins(12)
        .clusters.map(({ lat, lng, venueCount }) => ({ lat, lng, venueCount }));

    expect(listCounts([...venues].reverse())).toEqual(listCounts(venues));
  });

  it.each([16, 15.999999, 18])(
    'shows 30 venues that are 21 m apart as 30 pins at zoom %d',
    (zoom) => {
      const pins = createPinIndex(createVenueGrid(30, 21), []).getPins(zoom);

      expect(pins.venues).toHaveLength(30);
      expect(pins.clusters).toEqual([]);
    },
  );

  it.each([16, 19])('draws 3 venues at one coordinate a touch target apart at zoom %d', (zoom) => {
    const { venues } = createPinIndex(createVenueGrid(3, 0), []).getPins(zoom);

    const points = venues.map(projectCoordinate);
    const distances = points.flatMap((first, index) =>
      points
        .slice(index + 1)
        .map((second) => Math.hypot(first.x - second.x, first.y - second.y) * getWorldSize(zoom)),
    );
    expect(new Set(venues.map((venue) => venue.id)).size).toBe(3);
    expect(Math.min(...distances)).toBeGreaterThanOrEqual(44);
  });

  it('leaves a venue that is alone at its coordinate', () => {
    const venues = createVenueGrid(1, 0);

    expect(createPinIndex(venues, []).getPins(16).venues).toEqual(venues);
  });

  it('adds up the counts of grid clusters and venues', () => {
    const gridClusters = [
      { lat: 0.5, lng: 25, venueCount: 2500 },
      { lat: 0, lng: 25.5, venueCount: 40 },
    ];

    const { clusters } = createPinIndex(createVenueGrid(2, 21), gridClusters).getPins(2);

    expect(clusters).toMatchObject([{ venueCount: 2542 }]);
  });

  it('zooms in on a lone grid cluster when it is expanded', () => {
    const { clusters } = createPinIndex([], [{ ...origin, venueCount: 2500 }]).getPins(2);

    expect(clusters[0]?.getExpansionTarget()).toMatchObject({ zoom: 5 });
  });

  it('expands venues at one coordinate to a zoom where each has a pin', () => {
    const index = createPinIndex(createVenueGrid(3, 0), []);

    const zooms = index
      .getPins(10)
      .clusters.map((cluster) => cluster.getExpansionTarget())
      .map((target) => resolveCamera(target, { width: 390, height: 844 }, { top: 0, bottom: 0 }));

    expect(zooms.map(({ zoom }) => index.getPins(zoom).venues.length)).toEqual([3]);
  });
});
