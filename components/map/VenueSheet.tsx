import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OpeningStatus } from '@/components/opening-hours/OpeningStatus';
import { ErrorState } from '@/components/ui/ErrorState';
import { Placeholder, PlaceholderGroup } from '@/components/ui/Placeholder';
import { SHEET_HANDLE_HEIGHT } from '@/components/ui/Sheet';
import { gutter, spacing, typography } from '@/constants/theme';
import type { VenueDetailsResult } from '@/hooks/map/use-venue-details';
import { useVenueLabel } from '@/hooks/map/use-venue-label';
import { useInsets } from '@/hooks/ui/use-insets';
import type { VenueDetails } from '@/libs/map/area';

import { NoExhibitionsNotice } from './NoExhibitionsNotice';
import { SheetExhibitionCard } from './SheetExhibitionCard';
import { SheetHeader } from './SheetHeader';
import { TakeMeThereButton } from './TakeMeThereButton';

const CARD_HEIGHT = 95;

function VenueContent({ venue }: { venue: VenueDetails }) {
  return (
    <>
      <SheetHeader label={useVenueLabel(venue)} title={venue.name}>
        <OpeningStatus venue={venue} suffix={venue.address} />
      </SheetHeader>
      {venue.exhibitions.map((exhibition) => (
        <SheetExhibitionCard
          key={exhibition.id}
          exhibition={exhibition}
          subtitle={exhibition.artistNames}
        />
      ))}
      {venue.exhibitions.length === 0 && <NoExhibitionsNotice />}
    </>
  );
}

function VenuePlaceholder() {
  return (
    <PlaceholderGroup>
      <Placeholder width="35%" height={typography.label.lineHeight} />
      <Placeholder width="70%" height={typography.title.lineHeight} />
      <Placeholder width="55%" height={typography.body.lineHeight} />
      <Placeholder height={CARD_HEIGHT} />
    </PlaceholderGroup>
  );
}

interface VenueSheetProps extends VenueDetailsResult {
  /** Reports the height at which the sheet needs no scrolling. */
  onHeightChange: (height: number) => void;
}

export function VenueSheet({ venue, error, refetch, onHeightChange }: VenueSheetProps) {
  const insets = useInsets();
  const [bodyHeight, setBodyHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);

  useEffect(() => {
    if (bodyHeight && footerHeight) onHeightChange(SHEET_HANDLE_HEIGHT + bodyHeight + footerHeight);
  }, [bodyHeight, footerHeight, onHeightChange]);

  return (
    <>
      <BottomSheetScrollView
        contentContainerStyle={styles.body}
        onContentSizeChange={(_width: number, height: number) => setBodyHeight(height)}>
        {venue && <VenueContent venue={venue} />}
        {!venue && (error ? <ErrorState error={error} onRetry={refetch} /> : <VenuePlaceholder />)}
      </BottomSheetScrollView>
      <View
        style={[styles.footer, { paddingBottom: insets.bottom }]}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
        {venue && venue.exhibitions.length > 0 && <TakeMeThereButton venue={venue} />}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  body: { gap: spacing.xs, paddingHorizontal: gutter },
  footer: { paddingHorizontal: gutter, paddingTop: spacing.sm },
});
