import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { gutter, maxBarFontScale, radii, sizes, spacing } from '@/constants/theme';
import { useLocationPermission } from '@/hooks/location/use-location-permission';
import type { MapVenues } from '@/hooks/map/use-map-venues';
import { MaxFontScaleContext, useFontScale } from '@/hooks/ui/use-font-scale';
import { useShowToast } from '@/hooks/ui/use-overlays';
import { createStyleHook } from '@/hooks/ui/use-theme';
import { useAppServices } from '@/hooks/use-app-services';
import type { Coordinate } from '@/libs/geo/coordinates';
import { strings } from '@/libs/i18n/strings';

interface MapBottomControlsProps {
  venues: MapVenues;
  onShowPosition: (position: Coordinate) => void;
}

export function MapBottomControls({ venues, onShowPosition }: MapBottomControlsProps) {
  const styles = useStyles();
  const { stores } = useAppServices();
  const { permission, isGranted, action } = useLocationPermission();
  const showToast = useShowToast();
  const hasLargeText = useFontScale() > 1;
  const { venueCountInView } = venues;
  const isLoading = !venues.isLoaded && !venues.error && venueCountInView === 0;

  function locateUser() {
    const { fix } = stores.location.getState();
    if (fix) return onShowPosition(fix);
    if (permission?.status === 'denied' && stores.map.getState().isLocationPromptDismissed) {
      return stores.map.setState({ isLocationPromptDismissed: false });
    }
    // The first fix centres the map when it comes.
    stores.map.setState({ hasUserChosenView: false });
    if (isGranted) showToast(strings.map.locating);
    else action.onPress();
  }

  return (
    <MaxFontScaleContext value={maxBarFontScale}>
      <View style={styles.row}>
        {isLoading && (
          <Button
            size="small"
            loading
            label={strings.common.loading}
            onPress={venues.refetch}
            style={styles.floating}
          />
        )}
        {venueCountInView > 0 && (
          <Button
            size="small"
            icon={hasLargeText ? undefined : 'list'}
            label={strings.map.venueCount(venueCountInView)}
            accessibilityLabel={strings.map.list.open(venueCountInView)}
            onPress={() => stores.map.getState().openSheet({ type: 'venuesInView' })}
            style={styles.floating}
          />
        )}
        <IconButton
          icon="locate"
          label={strings.map.locate}
          onPress={locateUser}
          style={styles.floating}
        />
      </View>
    </MaxFontScaleContext>
  );
}

/** The attribution shares this row. */
const ATTRIBUTION_WIDTH = 112;

const useStyles = createStyleHook((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    paddingLeft: gutter + ATTRIBUTION_WIDTH,
    paddingRight: gutter,
    pointerEvents: 'box-none',
  },
  floating: {
    flexShrink: 1,
    minHeight: sizes.touchTarget,
    borderRadius: radii.control,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
}));
