import type { Command } from 'commander';
import { idSchema } from '../http/schemas.js';
import { findReportedReviews } from '../reviews/review-reports.repository.js';
import { hideReview } from '../reviews/reviews.service.js';
import { runWithContext } from './context.js';

type ReportedReview = Awaited<ReturnType<typeof findReportedReviews>>[number];

/** JSON quoting keeps control characters in a member's text from reaching the terminal. */
function formatReportedReview(review: ReportedReview): string {
  return [
    review.id,
    `  reports: ${review.reportCount}, the latest at ${review.lastReportedAt.toISOString()}`,
    `  exhibition: ${JSON.stringify(review.title)}`,
    `  thumb ${review.thumb}: ${JSON.stringify(review.text)}`,
  ].join('\n');
}

export function registerReviewCommands(program: Command): void {
  program
    .command('list-reports')
    .description('list the reported reviews that are still visible')
    .action(() =>
      runWithContext(async ({ database }) => {
        const reviews = await findReportedReviews(database);
        console.log(reviews.map(formatReportedReview).join('\n\n') || 'No reported reviews.');
      }),
    );

  program
    .command('hide-review')
    .description("hide a review from everyone else and take it out of the exhibition's tally")
    .argument('<REVIEW_ID>', 'an id from list-reports')
    .action((reviewId: string) =>
      runWithContext(async ({ database }) => {
        const { data: id } = idSchema.safeParse(reviewId.trim());
        if (!id || !(await hideReview(database, id, new Date()))) {
          throw new Error(`REVIEW_ID ${JSON.stringify(reviewId)} is not the id of a review`);
        }
        console.log(`Hid review ${id}.`);
      }),
    );
}
