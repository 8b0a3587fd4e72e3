import { useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';

import { NextWaypointBar } from '@/components/itinerary/NextWaypointBar';
import { ReviewSection } from '@/components/reviews/ReviewSection';
import { ActionBar } from '@/components/ui/ActionBar';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { VisitPanel } from '@/components/visits/VisitPanel';
import { gutter, spacing } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { usePrefetchExhibitionImages } from '@/hooks/exhibition/use-prefetch-exhibition-images';
import { useLocationTracking } from '@/hooks/location/use-location-tracking';
import { useNow } from '@/hooks/use-now';
import type { Schemas } from '@/libs/api/types';
import { hasEnded } from '@/libs/exhibition/exhibition-dates';

import { ArrivalBanner } from './ArrivalBanner';
import { ExhibitionActions } from './ExhibitionActions';
import { ExhibitionHeading } from './ExhibitionHeading';
import { ExhibitionHero, hasHero } from './ExhibitionHero';
import { ExhibitionNotice } from './ExhibitionNotice';
import { ExhibitionSummaryCard } from './ExhibitionSummaryCard';
import { ExhibitionText } from './ExhibitionText';
import { ExhibitionTopBar, useTopBarHeight } from './ExhibitionTopBar';
import { VenueSection } from './VenueSection';
import { WorkList } from './WorkList';

/** The share of the screen's height that the wall takes below the top bar. */
export const HERO_HEIGHT_RATIO = 0.26;

interface ExhibitionViewProps {
  exhibition: Schemas['Exhibition'];
  hasArrived: boolean;
}

export function ExhibitionView({ exhibition, hasArrived }: ExhibitionViewProps) {
  const now = useNow();
  const topBarHeight = useTopBarHeight();
  const wallHeight = Math.round(useWindowDimensions().height * HERO_HEIGHT_RATIO);
  const [isScrolled, setIsScrolled] = useState(false);
  const hasWall = hasHero(exhibition);
  const isEnded = hasEnded(exhibition, now);
  // To a guest who is only browsing, the panel is a sign-in offer, which comes after the works.
  const isVisitPanelFirst = useCurrentUser() !== null || hasArrived;
  useLocationTracking();
  usePrefetchExhibitionImages(exhibition);

  return (
    <>
      <ExhibitionTopBar
        exhibition={exhibition}
        isOverWall={hasWall && !isScrolled}
        showsTitle={isScrolled}

        canBookmark={exhibition.status !== 'draft' && !isEnded}
      />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > (hasWall ? wallHeight : spacing.xxxl))
        }>
        <ExhibitionHero
          exhibition={exhibition}
          height={topBarHeight + wallHeight}
          topInset={topBarHeight + spacing.xs}
        />
        {hasArrived && <ArrivalBanner />}
        <View style={styles.body}>
          <OfflineBanner />
          <ExhibitionNotice exhibition={exhibition} now={now} />
          <ExhibitionHeading exhibition={exhibition} hasArrived={hasArrived} />
          <ExhibitionSummaryCard exhibition={exhibition} now={now} />
          {isVisitPanelFirst && <VisitPanel exhibition={exhibition} />}
          <ExhibitionText text={exhibition.text} />
          <WorkList exhibition={exhibition} />
          {!isVisitPanelFirst && <VisitPanel exhibition={exhibition} />}
          <VenueSection exhibition={exhibition} />
          <ReviewSection exhibition={exhibition} />
        </View>
      </ScrollView>
      <ActionBar>
        <NextWaypointBar exhibition={exhibition} />
        <ExhibitionActions exhibition={exhibition} offersGuidance={!hasArrived && !isEnded} />
      </ActionBar>
    </>
  );
}

const styles = StyleSheet.create({
  body: {
    gap: spacing.lg,
    paddingHorizontal: gutter,
    paddingTop: spacing.lg,
    paddingBottom: spacing.xl,
  },
});
