import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { ExhibitionCard } from '@/components/exhibition/ExhibitionCard';
import { ExhibitionFacts } from '@/components/exhibition/ExhibitionFacts';
import { Button } from '@/components/ui/Button';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { spacing } from '@/constants/theme';
import { useVenueDetails } from '@/hooks/map/use-venue-details';
import { useRecordArrival } from '@/hooks/visits/use-record-arrival';
import { useVisitedIds } from '@/hooks/visits/use-visited-ids';
import type { LocationFix } from '@/libs/adapters/location';
import type { Schemas } from '@/libs/api/types';
import { playSuccessHaptic } from '@/libs/haptics/haptics';
import { strings } from '@/libs/i18n/strings';
import type { ExhibitionOutline } from '@/libs/map/exhibition-outline';

interface OtherExhibitionsProps {
  exhibition: ExhibitionOutline;
  entranceFix: LocationFix;
}

/** The venue's other current exhibitions, each marked as visited with one tap. */
export function OtherExhibitions({
  exhibition: { id, venue },
  entranceFix,
}: OtherExhibitionsProps) {
  const router = useRouter();
  const recordArrival = useRecordArrival();
  const { exhibitionIds: visitedIds } = useVisitedIds();
  const { venue: details } = useVenueDetails(venue.id, 'all');
  const exhibitions = details?.exhibitions.filter((other) => other.id !== id) ?? [];
  if (exhibitions.length === 0) return null;

  function markVisited(exhibition: Schemas['ExhibitionSummary']) {
    playSuccessHaptic();
    recordArrival({ venue, exhibition, fix: entranceFix });
  }

  return (
    <View style={styles.section}>
      <SectionLabel>{strings.visits.alsoHere}</SectionLabel>
      {exhibitions.map((exhibition) => (
        <ExhibitionCard
          key={exhibition.id}
          exhibition={exhibition}
          onPress={() => router.push(`/exhibitions/${exhibition.id}`)}
          trailing={
            !visitedIds.has(exhibition.id) && (
              <Button
                size="small"
                label={strings.visits.markOtherVisited}
                accessibilityLabel={strings.visits.markOtherVisitedLabel(exhibition.title)}
                onPress={() => markVisited(exhibition)}
              />
            )
          }>
          <ExhibitionFacts exhibition={exhibition} isVisited={visitedIds.has(exhibition.id)} />
        </ExhibitionCard>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ section: { gap: spacing.xs, marginTop: spacing.xs } });
