import { useRouter } from 'expo-router';
import { Pressable, ScrollView, View } from 'react-native';

import { ActiveItineraryBar } from '@/components/itinerary/ActiveItineraryBar';
import { Chip } from '@/components/ui/Chip';
import { ChipGroup } from '@/components/ui/ChipGroup';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { OfflineBanner } from '@/components/ui/OfflineBanner';
import { Text } from '@/components/ui/Text';
import { gutter, maxBarFontScale, outlineWidth, radii, sizes, spacing } from '@/constants/theme';
import { MaxFontScaleContext } from '@/hooks/ui/use-font-scale';
import { createStyleHook } from '@/hooks/ui/use-theme';
import { useAppServices, useAppStore } from '@/hooks/use-app-services';
import { strings } from '@/libs/i18n/strings';

const FILTER_OPTIONS = (['all', 'fair', 'independent'] as const).map((value) => ({
  value,
  label: strings.map.filters[value],
}));

interface MapTopControlsProps {
  /** False where the server sends grid clusters, which have no opening hours. */
  canFilterByOpenNow: boolean;
  lacksStreetTiles: boolean;
  /** False where nothing is loaded or cached, so the offline banner would be untrue. */
  hasAreaData: boolean;
}

export function MapTopControls({
  canFilterByOpenNow,
  lacksStreetTiles,
  hasAreaData,
}: MapTopControlsProps) {
  const styles = useStyles();
  const router = useRouter();
  const mapStore = useAppServices().stores.map;
  const isSheetOpen = useAppStore('map', (state) => state.sheet !== null);
  const filter = useAppStore('map', (state) => state.filter);
  const isOpenNowOnly = useAppStore('map', (state) => state.isOpenNowOnly);

  return (
    <MaxFontScaleContext value={maxBarFontScale}>
      <View style={styles.searchRow}>
        <Pressable
          role="button"
          aria-label={strings.map.search}
          onPress={() => router.push('/search')}
          style={({ pressed }) => [styles.searchBar, styles.floating, pressed && styles.pressed]}>
          <Icon name="search" color="textSecondary" />
          <Text variant="large" color="textSecondary" numberOfLines={1} style={styles.text}>
            {strings.map.search}
          </Text>
        </Pressable>
        <IconButton
          icon="bookmark-outline"
          label={strings.bookmarks.title}
          onPress={() => router.push('/bookmarks')}
          style={[styles.bookmarks, styles.floating]}
        />
      </View>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.chips}>
        <ChipGroup
          compact
          label={strings.map.filterLabel}
          options={FILTER_OPTIONS}
          value={filter}
          onChange={(value) => mapStore.setState({ filter: value })}
        />
        {canFilterByOpenNow && (
          <Chip
            compact
            role="checkbox"
            label={strings.map.openNow}
            selected={isOpenNowOnly}
            onPress={() => mapStore.setState({ isOpenNowOnly: !isOpenNowOnly })}
          />
        )}
      </ScrollView>
      {hasAreaData && <OfflineBanner style={styles.banner} />}
      {lacksStreetTiles && (
        <View style={[styles.banner, styles.hint]}>
          <Icon name="map-outline" size={sizes.iconSmall} color="textSecondary" />
          <Text variant="small" color="textSecondary" style={styles.text}>
            {strings.map.noStreetTiles}
          </Text>
        </View>
      )}
      {!isSheetOpen && (
        <View style={styles.itinerary}>
          <ActiveItineraryBar />
        </View>
      )}
    </MaxFontScaleContext>
  );
}

const useStyles = createStyleHook((colors) => ({
  searchRow: { flexDirection: 'row', gap: spacing.xs, marginHorizontal: gutter },
  searchBar: {
    flex: 1,
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    borderWidth: outlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  bookmarks: { width: sizes.field, height: 'auto' },
  floating: { boxShadow: `0 2px 8px ${colors.shadow}` },
  pressed: { backgroundColor: colors.raised },
  text: { flexShrink: 1 },
  chips: {
    flexGrow: 1,
    justifyContent: 'space-between',
    gap: spacing.xxs,
    paddingHorizontal: gutter,
    paddingVertical: spacing.xs,
  },
  banner: { marginHorizontal: gutter, marginBottom: spacing.xs },
  itinerary: { marginHorizontal: gutter },
  hint: {
    alignSelf: 'flex-start',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.control,
    backgroundColor: colors.page,
    pointerEvents: 'none',
  },
}));
