import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { useOpenComposer } from '@/hooks/reviews/use-open-composer';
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
  const openComposer = useOpenComposer(exhibition.id);
  return (
    <Card raised>
      <ReviewRow
        review={review}
        caption={strings.reviews.yourReview}
        action={
          <IconButton
            plain
            icon="create-outline"
            label={strings.reviews.editOwn}
            onPress={openComposer}
          />
        }>
        {exhibition.review?.isHidden && (
          <Text variant="small" color="accentText">
            {strings.reviews.hidden}
          </Text>
        )}
      </ReviewRow>
    </Card>
  );
}
