import { useRouter } from 'expo-router';

import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { gutter, outlineWidth, spacing } from '@/constants/theme';
import { useLocationPrompt } from '@/hooks/map/use-location-prompt';
import type { MapVenues } from '@/hooks/map/use-map-venues';
import { createStyleHook } from '@/hooks/ui/use-theme';
import { useAppServices, useAppStore } from '@/hooks/use-app-services';
import { getErrorMessage } from '@/libs/i18n/error-message';
import { strings } from '@/libs/i18n/strings';

const texts = strings.map;

/** The one notice that matters most right now, if any. */
export function MapNotice({ venues, onZoomOut }: { venues: MapVenues; onZoomOut: () => void }) {
  const styles = useStyles();
  const router = useRouter();
  const mapStore = useAppServices().stores.map;
  const focusNotice = useAppStore('map', (state) => state.focusNotice);
  const isFiltered = useAppStore('map', (state) => state.filter !== 'all' || state.isOpenNowOnly);
  const isPromptDismissed = useAppStore('map', (state) => state.isLocationPromptDismissed);
  const isOffline = useAppStore('connectivity', (state) => state.isOffline);
  const locationPrompt = useLocationPrompt();
  const zoomOutAction = { label: texts.zoomOut, onPress: onZoomOut };
  const searchAction = { label: texts.search, onPress: () => router.push('/search') };
  const showAllAction = { label: texts.showAll, onPress: mapStore.getState().resetFilters };

  // Offline, the banner is enough as long as the cache has something for this view.
  const showsSavedData = isOffline && venues.coversViewport;
  if (venues.error && !showsSavedData) {
    return (
      <Notice
        tone="error"
        title={texts.loadFailed}
        message={getErrorMessage(venues.error)}
        actions={[{ label: strings.common.retry, onPress: () => void venues.refetch() }]}
        style={styles.notice}
      />
    );
  }

  if (showsSavedData && venues.undecidedCountInView > 0) {
    return (
      <Notice
        icon="cloud-offline-outline"
        message={texts.undecidedOffline(venues.undecidedCountInView)}
        actions={[showAllAction]}
        style={styles.notice}
      />
    );
  }

  if (focusNotice) {
    return (
      <Notice message={focusNotice} actions={[zoomOutAction, searchAction]} style={styles.notice} />
    );
  }

  if (locationPrompt && !isPromptDismissed) {
    const dismiss = () => mapStore.setState({ isLocationPromptDismissed: true });
    return (
      <Notice
        {...locationPrompt}
        icon="navigate-outline"
        trailing={
          <IconButton
            plain
            icon="close"
            label={texts.dismiss}
            onPress={dismiss}
            style={styles.dismiss}
          />
        }
        style={styles.notice}
      />
    );
  }

  const isAreaKnown = venues.isLoaded || (showsSavedData && isFiltered);
  if (!isAreaKnown || venues.venueCountInView > 0) return null;
  return (
    <Notice
      icon="image-outline"
      title={isFiltered ? texts.emptyArea.filteredTitle : texts.emptyArea.title}
      message={isFiltered ? texts.emptyArea.filteredMessage : texts.emptyArea.message}
      actions={isFiltered ? [showAllAction, zoomOutAction] : [zoomOutAction, searchAction]}
      style={styles.notice}
    />
  );
}

const useStyles = createStyleHook((colors) => ({
  notice: {
    marginHorizontal: gutter,
    marginBottom: spacing.xs,
    borderWidth: outlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.page,
    boxShadow: `0 2px 8px ${colors.shadow}`,
  },
  dismiss: { margin: -spacing.sm, marginLeft: -spacing.xs },
}));
