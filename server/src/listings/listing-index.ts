import RBush, { type BBox } from 'rbush';
import type { Fair } from '../fairs/fairs.schemas.js';
import type { BoundingBox } from '../venues/bounding-box.js';
import type { Period } from '../venues/local-time.js';
import type { VenueRow } from '../venues/venues.repository.js';
import type { IndexedExhibition } from './indexed-exhibition.js';

export type IndexedFair = Fair & Period;

export interface IndexedVenue extends VenueRow {
  /** The published exhibitions, current or not, those that end soonest first. */
  exhibitions: readonly IndexedExhibition[];
  /** Every edition, earliest first. */
  fairs: readonly IndexedFair[];
}

const TREE_NODE_SIZE = 32;

class VenueTree extends RBush<IndexedVenue> {
  override toBBox({ lat, lng }: IndexedVenue): BBox {
    return { minX: lng, minY: lat, maxX: lng, maxY: lat };
  }

  override compareMinX(first: IndexedVenue, second: IndexedVenue): number {
    return first.lng - second.lng;
  }

  override compareMinY(first: IndexedVenue, second: IndexedVenue): number {
    return first.lat - second.lat;
  }
}

/** Holds what the map shows, in memory: every venue with its fairs and published exhibitions. */
export class ListingIndex {
  readonly #tree = new VenueTree(TREE_NODE_SIZE);
  readonly #venuesById = new Map<string, IndexedVenue>();
  readonly #fairsById = new Map<string, IndexedFair>();
  readonly #exhibitorsByFairId = new Map<string, Set<IndexedVenue>>();

  addVenue(venue: IndexedVenue): void {
    this.#tree.insert(venue);
    this.#venuesById.set(venue.id, venue);
    for (const fair of venue.fairs) this.#fairsById.set(fair.id, fair);
    for (const { fairId } of venue.exhibitions) {
      if (fairId === null) continue;
      const exhibitors = this.#exhibitorsByFairId.get(fairId) ?? new Set();
      this.#exhibitorsByFairId.set(fairId, exhibitors.add(venue));
    }
  }

  removeVenue(venueId: string): void {
    const venue = this.#venuesById.get(venueId);
    if (!venue) return;
    this.#tree.remove(venue);
    this.#venuesById.delete(venueId);
    for (const fair of venue.fairs) this.#fairsById.delete(fair.id);
    for (const { fairId } of venue.exhibitions) {
      if (fairId !== null) this.#exhibitorsByFairId.get(fairId)?.delete(venue);
    }
  }

  findVenue(venueId: string): IndexedVenue | undefined {
    return this.#venuesById.get(venueId);
  }

  findFair(fairId: string): IndexedFair | undefined {
    return this.#fairsById.get(fairId);
  }

  /** Lists the venues that have a published exhibition in the fair. */
  listExhibitors(fairId: string): IndexedVenue[] {
    return [...(this.#exhibitorsByFairId.get(fairId) ?? [])];
  }

  listVenuesIn({ west, south, east, north }: BoundingBox): IndexedVenue[] {
    const venues = this.#tree.search({ minX: west, minY: south, maxX: east, maxY: north });
    if (east < 180) return venues;
    const venuesPastAntimeridian = this.#tree
      .search({ minX: -180, minY: south, maxX: east - 360, maxY: north })
      .filter(({ lng }) => lng < west);
    return venues.concat(venuesPastAntimeridian);
  }
}
