import type { Database } from '../database/connection.js';
import { toIndexedVenues } from './indexed-venues.js';
import { ListingIndex } from './listing-index.js';
import { findLatestRevision, findListingRows, findRevisionsAfter } from './listings.repository.js';

/**
 * Returns the function that gives this process's listing index. Each call first applies what any
 * process has committed until then, so the index is never behind the database.
 */
export function createListingReader(database: Database): () => Promise<ListingIndex> {
  let index = new ListingIndex();
  let indexedRevision = 0;
  let activeUpdate: Promise<ListingIndex> | undefined;

  async function updateIndex(): Promise<ListingIndex> {
    const latestRevision = await findLatestRevision(database);
    // An earlier state of the database was restored.
    if (latestRevision < indexedRevision) {
      index = new ListingIndex();
      indexedRevision = 0;
    }
    while (indexedRevision < latestRevision) {
      const changes = await findRevisionsAfter(database, { revision: indexedRevision });
      const venueIds = changes.map(({ venueId }) => venueId);
      const venues = toIndexedVenues(await findListingRows(database, venueIds));
      for (const venueId of venueIds) index.removeVenue(venueId);
      for (const venue of venues) index.addVenue(venue);
      indexedRevision = changes.at(-1)?.revision ?? latestRevision;
    }
    return index;
  }

  return async () => {
    // An update that began before this call can miss a commit, so callers share the next one.
    await activeUpdate;
    activeUpdate ??= updateIndex().finally(() => (activeUpdate = undefined));
    return activeUpdate;
  };
}
