import type { Database } from '../database/connection.js';
import { type Bind, isAnyOf, prepareQuery } from '../database/prepared-query.js';
import { selectExhibitionSummaries } from '../exhibitions/exhibitions.repository.js';
import { selectFairs } from '../fairs/fairs.repository.js';
import { selectVenues } from '../venues/venues.repository.js';

const findLatestRevisionRows = prepareQuery((database, _bind: Bind<object>) =>
  database.selectFrom('venueRevisions').select(({ fn }) => fn.max('revision').as('revision')),
);

/** Returns 0 for a database without venues. */
export async function findLatestRevision(database: Database): Promise<number> {
  const [row] = await findLatestRevisionRows(database, {});
  return row?.revision ?? 0;
}

/** Returns up to `limit` venues that changed after `revision`, in the order of their changes. */
export function findRevisionsAfter(database: Database, revision: number, limit: number) {
  return database
    .selectFrom('venueRevisions')
    .select(['venueId', 'revision'])
    .where('revision', '>', revision)
    .orderBy('revision')
    .limit(limit)
    .execute();
}

/** Returns those of the venues that are not deleted, their fairs and their published exhibitions. */
export async function findListingRows(database: Database, venueIds: string[]) {
  const isRequested = isAnyOf('venues.id', venueIds);
  const [venues, fairs, exhibitions] = await Promise.all([
    selectVenues(database).where(isRequested).execute(),
    selectFairs(database).where(isRequested).execute(),
    selectExhibitionSummaries(database)
      .where(isAnyOf('exhibitions.venueId', venueIds))
      .where('exhibitions.status', '=', 'published')
      .where('exhibitions.deletedAt', 'is', null)
      .orderBy('exhibitions.endDate')
      .orderBy('exhibitions.title')
      .execute(),
  ]);
  return { venues, fairs, exhibitions };
}

export type ListingRows = Awaited<ReturnType<typeof findListingRows>>;
