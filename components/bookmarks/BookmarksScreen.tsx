import { useRouter } from 'expo-router';
import { StyleSheet } from 'react-native';

import { ExhibitionCard } from '@/components/exhibition/ExhibitionCard';
import { ExhibitionFacts } from '@/components/exhibition/ExhibitionFacts';
import { OpeningStatus } from '@/components/opening-hours/OpeningStatus';
import { ActionBar } from '@/components/ui/ActionBar';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { gutter, spacing } from '@/constants/theme';
import { useBookmarks } from '@/hooks/bookmarks/use-bookmarks';
import { useDistanceLabel } from '@/hooks/location/use-distance-label';
import { useLocationTracking } from '@/hooks/location/use-location-tracking';
import { useVisitedIds } from '@/hooks/visits/use-visited-ids';
import type { Schemas } from '@/libs/api/types';
import { strings } from '@/libs/i18n/strings';

import { BookmarkButton } from './BookmarkButton';

function BookmarkCard({ exhibition }: { exhibition: Schemas['Exhibition'] }) {
  const router = useRouter();
  const distanceLabel = useDistanceLabel(exhibition.venue);
  const { exhibitionIds: visitedIds } = useVisitedIds();
  return (
    <ExhibitionCard
      exhibition={exhibition}
      subtitle={`${exhibition.venueName} · ${distanceLabel ?? exhibition.venue.city}`}
      trailing={<BookmarkButton exhibition={exhibition} />}
      onPress={() => router.push(`/exhibitions/${exhibition.id}`)}>
      <ExhibitionFacts exhibition={exhibition} isVisited={visitedIds.has(exhibition.id)} />
      <OpeningStatus
        venue={{ openingSchedule: exhibition.venue.openingSchedule }}
        variant="caption"
      />
    </ExhibitionCard>
  );
}

export function BookmarksScreen() {
  const router = useRouter();
  const exhibitions = useBookmarks();
  const texts = strings.bookmarks;
  useLocationTracking();

  return (
    <Screen>
      <ScreenHeader title={texts.title} />
      <OfflineBanner style={styles.banner} />
      {exhibitions.length === 0 ? (
        <ScrollBody>
          <EmptyState
            icon="bookmark-outline"
            title={texts.emptyTitle}
            message={texts.emptyMessage}
          />
        </ScrollBody>
      ) : (
        <ScrollBody contentStyle={styles.list}>
          {exhibitions.map((exhibition) => (
            <BookmarkCard key={exhibition.id} exhibition={exhibition} />
          ))}
        </ScrollBody>
      )}
      <ActionBar>
        <Button
          variant="primary"
          size="large"
          icon="footsteps"
          label={strings.itinerary.planItinerary}
          onPress={() => router.push('/itinerary')}
        />
      </ActionBar>
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: gutter, marginBottom: spacing.sm },
  list: { gap: spacing.xs },
});
