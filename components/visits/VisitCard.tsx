import { useRouter } from 'expo-router';

import { ExhibitionCard } from '@/components/exhibition/ExhibitionCard';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import { useOpenComposer } from '@/hooks/reviews/use-open-composer';
import { strings } from '@/libs/i18n/strings';
import { formatVisitDay } from '@/libs/visits/visit-dates';
import type { VisitEntry } from '@/libs/visits/visit-entries';

import { WaitingTag } from './WaitingTag';

function RatingButton({ entry: { exhibition, review } }: { entry: VisitEntry }) {
  const openComposer = useOpenComposer(exhibition.id);
  const texts = strings.reviews;
  return review ? (
    <IconButton
      plain
      icon={`thumbs-${review.thumb}`}
      color={review.thumb === 'up' ? 'text' : 'textSecondary'}
      label={texts.editRating(exhibition.title, texts.thumbs[review.thumb])}
      onPress={openComposer}
    />
  ) : (
    <Button
      size="small"
      variant="primary"
      label={texts.rate}
      accessibilityLabel={texts.rateExhibition(exhibition.title)}
      onPress={openComposer}
    />
  );
}

export function VisitCard({ entry, now }: { entry: VisitEntry; now: number }) {
  const router = useRouter();
  const { exhibition, arrivedAt } = entry;
  const { id, venueName, city, isListed } = exhibition;
  return (
    <ExhibitionCard
      exhibition={exhibition}
      subtitle={[venueName, city].filter(Boolean).join(', ')}
      onPress={isListed ? () => router.navigate(`/exhibitions/${id}`) : undefined}
      trailing={isListed && <RatingButton entry={entry} />}>
      <Text variant="caption" color="textSecondary">
        {formatVisitDay(arrivedAt, now)}
      </Text>
      {!isListed && <Tag label={strings.visits.noLongerListed} />}
      <WaitingTag exhibitionId={id} />
    </ExhibitionCard>
  );
}
