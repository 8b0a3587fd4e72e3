import { sql, type SqlBool } from 'kysely';
import type { Database } from '../database/connection.js';
import {
  buildCursor,
  FIRST_CURSOR,
  isPastCursor,
  PAGE_SIZE,
  splitPage,
} from '../database/pagination.js';
import { type Bind, prepareQuery } from '../database/prepared-query.js';

interface ReviewQuery {
  exhibitionId: string;
  /** The reader, whose own review and reported reviews are left out; null for a guest. */
  userId: string | null;
  /** The venue's, in which the month of each visit is given. */
  timeZone: string;
}

function selectPublicReviews(database: Database, bind: Bind<ReviewQuery>) {
  // The subquery hides the value from the planner, so that guests and members share one plan.
  const userId = sql`(select ${bind('userId')}::uuid)`;
  return database
    .selectFrom('reviews')
    .where('reviews.exhibitionId', '=', bind('exhibitionId'))
    .where('reviews.hiddenAt', 'is', null)
    .where(sql<SqlBool>`reviews.text <> ''`)
    .where(sql<SqlBool>`reviews.user_id is distinct from ${userId}`)
    .where(
      sql<SqlBool>`reviews.id not in (select review_id from review_reports where user_id = ${userId})`,
    );
}

const findCountRows = prepareQuery((database, bind: Bind<ReviewQuery>) =>
  selectPublicReviews(database, bind).select(sql<number>`count(*)`.as('reviewCount')),
);

const findPageRows = prepareQuery((database, bind: Bind<ReviewQuery & { cursor: string }>) =>
  selectPublicReviews(database, bind)
    .innerJoin('visits', 'visits.id', 'reviews.visitId')
    .select([
      'reviews.id',
      'reviews.thumb',
      'reviews.text',
      sql<string>`to_char(visits.arrived_at at time zone ${bind('timeZone')}, 'YYYY-MM')`.as(
        'visitMonth',
      ),
      buildCursor('reviews.createdAt', 'reviews.id').as('cursor'),
    ])
    .where(isPastCursor('reviews.createdAt', 'reviews.id', bind('cursor')))
    .orderBy('reviews.createdAt', 'desc')
    .orderBy('reviews.id', 'desc')
    .limit(sql.lit(PAGE_SIZE + 1)),
);

export async function findReviewPage(
  database: Database,
  query: ReviewQuery,
  cursor = FIRST_CURSOR,
) {
  const [pageRows, [countRow]] = await Promise.all([
    findPageRows(database, { ...query, cursor }),
    findCountRows(database, query),
  ]);
  const { rows, nextCursor } = splitPage(pageRows);
  return { reviews: rows, nextCursor, reviewCount: countRow?.reviewCount ?? 0 };
}
