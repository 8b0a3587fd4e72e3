import { useIsFocused } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { Sheet } from '@/components/ui/Sheet';
import { durationsMs } from '@/constants/theme';
import type { MapLayout } from '@/hooks/map/use-map-layout';
import type { MapVenues } from '@/hooks/map/use-map-venues';
import type { VenueDetailsResult } from '@/hooks/map/use-venue-details';
import { useBackButton } from '@/hooks/ui/use-back-button';
import { useDelayedNull } from '@/hooks/ui/use-delayed-null';
import { useAppServices, useAppStore } from '@/hooks/use-app-services';
import { getList, type SheetContent } from '@/stores/map-store';

import { FairSheet } from './FairSheet';
import { VenueListSheet } from './VenueListSheet';
import { VenueSheet } from './VenueSheet';

interface MapSheetsProps {
  sheet: SheetContent | null;
  selection: VenueDetailsResult;
  venues: MapVenues;
  layout: MapLayout;
  onZoomOut: () => void;
}

/** Handles a sheet's `onClose`, which also follows its sliding out to make way for another. */
function useDismissSheet(type: SheetContent['type'] | undefined): () => void {
  const mapStore = useAppServices().stores.map;
  return () => {
    const { sheet, closeSheet } = mapStore.getState();
    if (sheet?.type === type) closeSheet();
  };
}

/** While one of its venues is open, the list waits off screen and so keeps its scroll position. */
function ListLayer(props: MapSheetsProps) {
  const isOpen = getList(props.sheet) !== null;
  const shownProps = useDelayedNull(isOpen ? props : null, durationsMs.transition);
  const list = getList(shownProps?.sheet ?? null);
  const dismissSheet = useDismissSheet(list?.type);
  if (!shownProps || !list) return null;

  const { sheet, venues, layout, onZoomOut } = shownProps;
  const isCovered = sheet !== list;
  return (
    <View
      collapsable={false}
      aria-hidden={isCovered}
      style={[styles.layer, isCovered && styles.offScreen]}>
      <Sheet isExpandable isOpen={isOpen} height={layout.listHeight} onClose={dismissSheet}>
        <VenueListSheet
          venues={venues}
          venueIds={list.venueIds}
          isCovered={isCovered}
          onZoomOut={onZoomOut}
        />
      </Sheet>
    </View>
  );
}

function VenueLayer(props: MapSheetsProps) {
  const isOpen = props.sheet?.type === 'venue';
  const shownProps = useDelayedNull(isOpen ? props : null, durationsMs.transition);
  const dismissSheet = useDismissSheet('venue');
  if (shownProps?.sheet?.type !== 'venue') return null;

  const { sheet, selection, layout } = shownProps;
  const fair = selection.venue?.kind === 'fair' ? selection.venue : null;
  return (
    <Sheet
      // The library loses its position when the snap point that it rests on is removed.
      key={fair ? 'fair' : 'venue'}
      isOpen={isOpen}
      height={layout.sheetHeight}
      isExpandable={fair !== null}
      onClose={dismissSheet}>
      {fair ? (
        <FairSheet key={sheet.venueId} venue={fair} />
      ) : (
        <VenueSheet key={sheet.venueId} {...selection} onHeightChange={layout.setContentHeight} />
      )}
    </Sheet>
  );
}

/** The Map screen's list and venue sheets. Each keeps its content while it slides out. */
export function MapSheets(props: MapSheetsProps) {
  const isFocused = useIsFocused();
  const goBackInSheet = useAppStore('map', (state) => state.goBackInSheet);
  useBackButton(props.sheet && isFocused ? goBackInSheet : null);
  return (
    <>
      <ListLayer {...props} />
      <VenueLayer {...props} />
    </>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', inset: 0, pointerEvents: 'box-none' },
  offScreen: { transform: [{ translateY: '100%' }] },
});
