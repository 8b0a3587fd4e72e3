import type { Database } from '../database/connection.js';
import { toIndexedVenues } from './indexed-venues.js';
import { ListingIndex } from './listing-index.js';
import {
  findLatestRevision,
  findListingRows,
  findRevisionsAfter,
  NO_REVISION,
} from './listings.repository.js';

/**
 * Returns the function that gives this process's listing index. Each call first applies what any
 * process has committed until then, so the index is never behind the database.
 */
export function createListingReader(database: Database): () => Promise<ListingIndex> {
  let index = new ListingIndex();
  let indexed = NO_REVISION;
  let activeUpdate: Promise<ListingIndex> | undefined;

  async function updateIndex(): Promise<ListingIndex> {
    const latest = await findLatestRevision(database);
    const isDatabaseReplaced =
      latest.tableId !== indexed.tableId || latest.revision < indexed.revision;
    if (isDatabaseReplaced) {
      index = new ListingIndex();
      indexed = { ...latest, revision: 0 };
    }
    while (indexed.revision < latest.revision) {
      const changes = await findRevisionsAfter(database, indexed);
      const venueIds = changes.map(({ venueId }) => venueId);
      const venues = toIndexedVenues(await findListingRows(database, venueIds));
      for (const venueId of venueIds) index.removeVenue(venueId);
      for (const venue of venues) index.addVenue(venue);
      indexed = { ...latest, revision: changes.at(-1)?.revision ?? latest.revision };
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
