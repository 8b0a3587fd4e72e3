import { IconButton } from '@/components/ui/IconButton';
import { ListGroup } from '@/components/ui/ListGroup';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useReportReview } from '@/hooks/reviews/use-report-review';
import { useConfirm } from '@/hooks/ui/use-overlays';
import type { Schemas } from '@/libs/api/types';
import { formatMonthAndYear } from '@/libs/dates/dates';
import { strings } from '@/libs/i18n/strings';

import { ReviewRow } from './ReviewRow';

export function ReviewList({
  exhibitionId,
  reviews,
}: {
  exhibitionId: string;
  reviews: Schemas['PublicReview'][];
}) {
  const user = useCurrentUser();
  const confirm = useConfirm();
  const report = useReportReview(exhibitionId);

  async function confirmReport(reviewId: string) {
    if (await confirm({ ...strings.reviews.confirmReport, isDestructive: true }))
      report.mutate(reviewId);
  }

  return (
    <ListGroup>
      {reviews.map((review) => (
        <ReviewRow
          key={review.id}
          review={review}
          caption={strings.reviews.visitedIn(formatMonthAndYear(review.visitMonth))}
          action={
            user && (
              <IconButton
                plain
                icon="flag-outline"
                color="textSecondary"
                label={strings.reviews.report}
                disabled={report.isPending}
                onPress={() => void confirmReport(review.id)}
              />
            )
          }
        />
      ))}
    </ListGroup>
  );
}
