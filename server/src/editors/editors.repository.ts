import { sql } from 'kysely';
import type { Database } from '../database/connection.js';
import { selectExhibitionSummaries } from '../exhibitions/exhibitions.repository.js';
import { selectWorks } from '../works/works.repository.js';

const missingDimensions = sql<boolean>`(works.display_type <> 'unscaled'
  and (works.width_cm is null or works.height_cm is null))`;
const missingImage = sql<boolean>`(works.display_type <> 'unscaled' and works.image_name is null)`;

/** Selects works in the shape of `editorWorkSchema`, from left to right. */
export function selectEditorWorks(database: Database) {
  return selectWorks(database)
    .innerJoin('walls', 'walls.id', 'works.wallId')
    .select([
      'walls.exhibitionId',
      missingDimensions.as('missingDimensions'),
      missingImage.as('missingImage'),
    ])
    .orderBy('works.xCm')
    .orderBy('works.createdAt');
}

export function findEditorExhibitions(database: Database, venueIds: string[]) {
  return selectExhibitionSummaries(database)
    .crossJoinLateral(({ selectFrom }) =>
      selectFrom('walls')
        .innerJoin('works', 'works.wallId', 'walls.id')
        .whereRef('walls.exhibitionId', '=', 'exhibitions.id')
        .select(({ fn }) => [
          fn.countAll<number>().as('workCount'),
          fn.countAll<number>().filterWhere(missingDimensions).as('missingDimensionsCount'),
          fn.countAll<number>().filterWhere(missingImage).as('missingImageCount'),
        ])
        .as('counts'),
    )
    .selectAll('counts')
    .where('exhibitions.venueId', 'in', venueIds)
    .where('exhibitions.deletedAt', 'is', null)
    .orderBy('exhibitions.endDate', 'desc')
    .orderBy('exhibitions.title')
    .execute();
}

export async function grantEditor(database: Database, userId: string, venueId: string) {
  await database
    .insertInto('venueEditors')
    .values({ userId, venueId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Returns the number of venues that the user could edit. */
export async function revokeEditor(database: Database, userId: string): Promise<number> {
  const { numDeletedRows } = await database
    .deleteFrom('venueEditors')
    .where('userId', '=', userId)
    .executeTakeFirstOrThrow();
  return Number(numDeletedRows);
}
