import { useRouter } from 'expo-router';
import { Keyboard } from 'react-native';

import { ExhibitionCard } from '@/components/exhibition/ExhibitionCard';
import { ExhibitionFacts } from '@/components/exhibition/ExhibitionFacts';
import { Text } from '@/components/ui/Text';
import { useVisitedIds } from '@/hooks/visits/use-visited-ids';
import type { Schemas } from '@/libs/api/types';

interface SheetExhibitionCardProps {
  exhibition: Schemas['ExhibitionSummary'];
  subtitle: string;
  /** Where an exhibitor is: its booth, or its address in town. */
  location?: string;
  hideDates?: boolean;
}

export function SheetExhibitionCard({
  exhibition,
  subtitle,
  location,
  hideDates,
}: SheetExhibitionCardProps) {
  const router = useRouter();
  const { exhibitionIds: visitedIds } = useVisitedIds();

  function openExhibition() {
    Keyboard.dismiss();
    router.push(`/exhibitions/${exhibition.id}`);
  }

  return (
    <ExhibitionCard exhibition={exhibition} subtitle={subtitle} onPress={openExhibition}>
      {Boolean(location) && (
        <Text variant="caption" bold>
          {location}
        </Text>
      )}
      <ExhibitionFacts
        hideDates={hideDates}
        exhibition={exhibition}
        isVisited={visitedIds.has(exhibition.id)}
      />
    </ExhibitionCard>
  );
}
