import { useBottomSheet } from '@gorhom/bottom-sheet';
import { useMemo, useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { OpeningStatus } from '@/components/opening-hours/OpeningStatus';
import { Field } from '@/components/ui/Field';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useIsAtEntrance } from '@/hooks/location/use-is-at-entrance';
import { useVenueLabel } from '@/hooks/map/use-venue-label';
import { formatDateRange } from '@/libs/dates/dates';
import { strings } from '@/libs/i18n/strings';
import type { VenueDetails } from '@/libs/map/area';
import { filterFairEntries, getFairEntries, type FairEntry } from '@/libs/map/fair-exhibitions';

import { NoExhibitionsNotice } from './NoExhibitionsNotice';
import { SheetExhibitionCard } from './SheetExhibitionCard';
import { SheetHeader } from './SheetHeader';
import { SheetList } from './SheetList';
import { TakeMeThereButton } from './TakeMeThereButton';

const texts = strings.map.sheet;
const MAX_QUERY_LENGTH = 100;

function renderEntry({ exhibition, exhibitor }: FairEntry) {
  return (
    <SheetExhibitionCard
      exhibition={exhibition}
      subtitle={exhibitor.name}
      hideDates={exhibitor.parentFairId !== null}
      location={exhibitor.parentFairId ? exhibitor.address : texts.inTown(exhibitor.address)}
    />
  );
}

function FairFacts({ venue }: { venue: VenueDetails }) {
  const { fair, exhibitors } = venue;
  return (
    <>
      {fair && (
        <Text color="textSecondary">
          {`${formatDateRange(fair.startDate, fair.endDate)} · ${strings.map.exhibitorCount(exhibitors.length)}`}
        </Text>
      )}
      <OpeningStatus venue={venue} suffix={fair ? venue.name : venue.address} />
    </>
  );
}

export function FairSheet({ venue }: { venue: VenueDetails }) {
  const { expand } = useBottomSheet();
  const [query, setQuery] = useState('');
  // While the user filters, the header shrinks so that results fit above the keyboard.
  const [isFiltering, setIsFiltering] = useState(false);
  const entries = useMemo(() => getFairEntries(venue), [venue]);
  const venueLabel = useVenueLabel(venue);
  const isAtEntrance = useIsAtEntrance(venue);
  const label = isAtEntrance ? texts.atFair : venueLabel;

  function startFiltering() {
    setIsFiltering(true);
    expand();
  }

  function stopFiltering() {
    setQuery('');
    setIsFiltering(false);
    Keyboard.dismiss();
  }

  const header = (
    <View style={styles.header}>
      <SheetHeader label={label} title={venue.fair?.name ?? venue.name}>
        {!isFiltering && <FairFacts venue={venue} />}
      </SheetHeader>
      {!isFiltering && !isAtEntrance && <TakeMeThereButton venue={venue} />}
      {entries.length > 0 && (
        <Field
          hideLabel
          icon="search"
          label={texts.findExhibitor}
          placeholder={texts.findExhibitor}
          value={query}
          maxLength={MAX_QUERY_LENGTH}
          autoCorrect={false}
          autoCapitalize="none"
          returnKeyType="search"
          onChangeText={setQuery}
          onFocus={startFiltering}
          trailing={
            isFiltering && (
              <IconButton
                plain
                icon="close-circle"
                label={strings.common.clear}
                onPress={stopFiltering}
              />
            )
          }
        />
      )}
    </View>
  );

  return (
    <SheetList
      items={filterFairEntries(entries, query)}
      getKey={({ exhibition }) => exhibition.id}
      renderItem={renderEntry}
      header={header}
      empty={
        entries.length > 0 ? (
          <Notice icon="search" message={texts.noExhibitor(query.trim())} />
        ) : (
          <NoExhibitionsNotice />
        )
      }
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: spacing.xs },
});
