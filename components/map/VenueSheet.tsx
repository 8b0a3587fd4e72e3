import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useEffect, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { OpeningStatus } from '@/components/opening-hours/OpeningStatus';
import { Notice } from '@/components/ui/Notice';
import { Placeholder, PlaceholderGroup } from '@/components/ui/Placeholder';
import { SHEET_HANDLE_HEIGHT } from '@/components/ui/Sheet';
import { gutter, sizes, spacing } from '@/constants/theme';
import type { VenueDetailsResult } from '@/hooks/map/use-venue-details';
import { useVenueLabel } from '@/hooks/map/use-venue-label';
import { useInsets } from '@/hooks/ui/use-insets';
import { getErrorMessage } from '@/libs/i18n/error-message';
import { strings } from '@/libs/i18n/strings';
import type { VenueDetails, VenuePin } from '@/libs/map/area';

import { NoExhibitionsNotice } from './NoExhibitionsNotice';
import { SheetExhibitionCard } from './SheetExhibitionCard';
import { SheetHeader } from './SheetHeader';
import { TakeMeThereButton } from './TakeMeThereButton';

const CARD_HEIGHT = 95;

function VenueHeader({ venue, address }: { venue: VenuePin | VenueDetails; address?: string }) {
  const label = useVenueLabel(venue);
  return (
    <SheetHeader label={label} title={venue.name}>
      <OpeningStatus venue={venue} suffix={address} />
    </SheetHeader>
  );
}

function VenueExhibitions({ venue }: { venue: VenueDetails }) {
  return (
    <>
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

interface VenueSheetProps extends VenueDetailsResult {
  /** Reports the height at which the sheet needs no scrolling. */
  onHeightChange: (height: number) => void;
}

export function VenueSheet({ venue, pin, error, refetch, onHeightChange }: VenueSheetProps) {
  const insets = useInsets();
  const [bodyHeight, setBodyHeight] = useState(0);
  const [footerHeight, setFooterHeight] = useState(0);

  useEffect(() => {
    if (bodyHeight && footerHeight) onHeightChange(SHEET_HANDLE_HEIGHT + bodyHeight + footerHeight);
  }, [bodyHeight, footerHeight, onHeightChange]);

  function renderExhibitions() {
    if (venue) return <VenueExhibitions venue={venue} />;
    if (error) {
      const retryAction = { label: strings.common.retry, onPress: () => void refetch() };
      return <Notice tone="error" message={getErrorMessage(error)} actions={[retryAction]} />;
    }
    return (
      <PlaceholderGroup>
        <Placeholder height={CARD_HEIGHT} />
        <Placeholder height={sizes.buttonLarge} />
      </PlaceholderGroup>
    );
  }

  // The pin names the venue while its details are loading.
  const knownVenue = venue ?? pin;
  return (
    <>
      <BottomSheetScrollView
        contentContainerStyle={styles.body}
        onContentSizeChange={(_width: number, height: number) => setBodyHeight(height)}>
        {knownVenue && <VenueHeader venue={knownVenue} address={venue?.address} />}
        {renderExhibitions()}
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
