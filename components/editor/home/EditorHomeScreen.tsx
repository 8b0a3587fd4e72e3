import { FlashList } from '@shopify/flash-list';
import { StyleSheet, View } from 'react-native';

import { EmptyState } from '@/components/ui/EmptyState';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { gutter, spacing } from '@/constants/theme';
import { useCurrentUser } from '@/hooks/account/use-current-user';
import { useEditorListingsQuery } from '@/hooks/editor/use-editor-listings-query';
import { useInsets } from '@/hooks/ui/use-insets';
import type { Schemas } from '@/libs/api/types';
import { groupByPhase } from '@/libs/editor/listings';
import { strings } from '@/libs/i18n/strings';

import { EditorLoader } from '../EditorLoader';
import { NotEditableScreen } from '../LockedScreens';
import { ListingCard } from './ListingCard';
import { NewExhibitionBar } from './NewExhibitionBar';
import { VenueList } from './VenueList';

const texts = strings.editorVenue.home;

function Listings({ venues, exhibitions }: Schemas['EditorListings']) {
  const insets = useInsets();
  // An exhibition at a fair's own venue belongs to one of its editions.
  const exhibitingVenues = venues.filter(({ kind, fairs }) => kind !== 'fair' || fairs.length > 0);
  const canExhibit = exhibitingVenues.length > 0;
  return (
    <Screen>
      <ScreenHeader title={texts.title} />
      <OfflineBanner style={styles.banner} />
      <FlashList
        data={groupByPhase(exhibitions)}
        keyExtractor={(item) => (typeof item === 'string' ? item : item.id)}
        getItemType={(item) => typeof item}
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: gutter, paddingBottom: insets.bottom }}
        ListHeaderComponent={<VenueList venues={venues} />}
        ListEmptyComponent={
          <View style={styles.empty}>
            <EmptyState
              icon="images-outline"
              title={texts.emptyTitle}
              message={canExhibit ? texts.empty : texts.emptyForFair}
            />
          </View>
        }
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionLabel style={styles.label}>{texts.phases[item]}</SectionLabel>
          ) : (
            <View style={styles.item}>
              <ListingCard exhibition={item} showsVenue={venues.length > 1} />
            </View>
          )
        }
      />
      {canExhibit && <NewExhibitionBar venues={exhibitingVenues} />}
    </Screen>
  );
}

export function EditorHomeScreen() {
  const user = useCurrentUser();
  const query = useEditorListingsQuery();
  // Cached listings outlive revoked rights and the deletion of the last venue.
  if (user?.editorVenueIds.length === 0) return <NotEditableScreen title={texts.title} />;
  return (
    <EditorLoader title={texts.title} query={query}>
      {(listings) => <Listings {...listings} />}
    </EditorLoader>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: gutter, marginBottom: spacing.xs },
  empty: { marginTop: spacing.xl },
  label: { paddingTop: spacing.xl },
  item: { paddingTop: spacing.xs },
});
