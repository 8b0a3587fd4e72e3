import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/libs/api/types';
import { strings } from '@/libs/i18n/strings';
import type { ReviewInput } from '@/libs/write-queue/write-queue';

import { ReviewRow } from './ReviewRow';

export function OwnReview({
  exhibition,
  review,
}: {
  exhibition: Schemas['Exhibition'];
  review: ReviewInput;
}) {
  return (
    <Card raised>
      <ReviewRow review={review} caption={strings.reviews.yourReview}>
        {exhibition.review?.isHidden && (
          <Text variant="small" color="accentText">
            {strings.reviews.hidden}
          </Text>
        )}
      </ReviewRow>
    </Card>
  );
}
