import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import { type Bind, isAnyOf, prepareQuery } from '../database/prepared-query.js';
import { selectExhibitionSummaries } from '../exhibitions/exhibitions.repository.js';
import { selectFairs } from '../fairs/fairs.repository.js';
import { selectVenues } from '../venues/venues.repository.js';

export interface Revision {
  /** The OID of `venue_revisions`, which changes when the database is recreated from a dump. */
  tableId: number;
  revision: number;
}

export const NO_REVISION: Revision = { tableId: 0, revision: 0 };

const findLatestRevisionRows = prepareQuery((database, _bind: Bind<object>) =>
  database
    .selectFrom('venueRevisions')
    .select([sql<number>`tableoid`.as('tableId'), 'revision'])
    .orderBy('revision', 'desc')
    .limit(sql.lit(1)),
);

export async function findLatestRevision(database: Database): Promise<Revision> {
  const [row] = await findLatestRevisionRows(database, {});
  return row ?? NO_REVISION;
}

/** Keeps each query within the timeout, and each pause of the event loop short. */
const BATCH_SIZE = 1000;

/** Returns the next batch of venues that changed after `revision`, in the order of their changes. */
export const findRevisionsAfter = prepareQuery((database, bind: Bind<{ revision: number }>) =>
  database
    .selectFrom('venueRevisions')
    .select(['venueId', 'revision'])
    .where('revision', '>', bind('revision'))
    .orderBy('revision')
    .limit(sql.lit(BATCH_SIZE)),
);

interface VenueSelection {
  venueIds: string[];
}

const findVenueRows = prepareQuery((database, bind: Bind<VenueSelection>) =>
  selectVenues(database).where(isAnyOf('venues.id', bind('venueIds'))),
);

const findFairRows = prepareQuery((database, bind: Bind<VenueSelection>) =>
  selectFairs(database).where(isAnyOf('fairs.venueId', bind('venueIds'))),
);

const findExhibitionRows = prepareQuery((database, bind: Bind<VenueSelection>) =>
  selectExhibitionSummaries(database)
    .where(isAnyOf('exhibitions.venueId', bind('venueIds')))
    .where('exhibitions.status', '=', sql.lit('published'))
    .where('exhibitions.deletedAt', 'is', null)
    .orderBy('exhibitions.endDate')
    .orderBy('exhibitions.title'),
);

/** Returns those of the venues that are not deleted, their fairs and their published exhibitions. */
export async function findListingRows(database: Database, venueIds: string[]) {
  const [venues, fairs, exhibitions] = await Promise.all([
    findVenueRows(database, { venueIds }),
    findFairRows(database, { venueIds }),
    findExhibitionRows(database, { venueIds }),
  ]);
  return { venues, fairs, exhibitions };
}

export type ListingRows = Awaited<ReturnType<typeof findListingRows>>;
