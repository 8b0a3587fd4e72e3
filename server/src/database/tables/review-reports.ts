import type { Generated } from 'kysely';

interface ReviewReportTable {
  reviewId: string;
  /** The member who reported the review. */
  userId: string;
  createdAt: Generated<Date>;
}

export interface ReviewReportTables {
  reviewReports: ReviewReportTable;
}
