import { useRouter } from 'expo-router';

import { ExhibitionCard } from '@/components/exhibition/ExhibitionCard';
import { Tag } from '@/components/ui/Tag';
import { Text } from '@/components/ui/Text';
import type { Schemas } from '@/libs/api/types';
import { formatDateRange } from '@/libs/dates/dates';
import { strings } from '@/libs/i18n/strings';

const texts = strings.editorVenue.home;

interface ListingCardProps {
  exhibition: Schemas['EditorExhibitionSummary'];
  showsVenue: boolean;
}

export function ListingCard({ exhibition, showsVenue }: ListingCardProps) {
  const router = useRouter();
  const { id, venueName, workCount, missingDimensionsCount, missingImageCount } = exhibition;
  const dates = formatDateRange(exhibition.startDate, exhibition.endDate);
  return (
    <ExhibitionCard
      exhibition={exhibition}
      subtitle={showsVenue ? `${dates} · ${venueName}` : dates}
      onPress={() => router.push(`/editor/exhibitions/${id}`)}>
      <Text variant="caption" color="textSecondary">
        {texts.workCount(workCount)}
      </Text>
      {missingDimensionsCount > 0 && (
        <Tag accent label={texts.missingDimensions(missingDimensionsCount)} />
      )}
      {missingImageCount > 0 && <Tag accent label={texts.missingImage(missingImageCount)} />}
    </ExhibitionCard>
  );
}
