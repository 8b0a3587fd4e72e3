import { useIsFocused } from 'expo-router';

import { Sheet } from '@/components/ui/Sheet';
import { durationsMs } from '@/constants/theme';
import type { MapLayout } from '@/hooks/map/use-map-layout';
import type { MapVenues } from '@/hooks/map/use-map-venues';
import type { VenueDetailsResult } from '@/hooks/map/use-venue-details';
import { useBackButton } from '@/hooks/ui/use-back-button';
import { useDelayedNull } from '@/hooks/ui/use-delayed-null';
import { useAppStore } from '@/hooks/use-app-services';
import type { SheetContent } from '@/stores/map-store';

import { FairSheet } from './FairSheet';
import { VenueListSheet } from './VenueListSheet';
import { VenueSheet } from './VenueSheet';

interface MapSheetProps {
  sheet: SheetContent | null;
  selection: VenueDetailsResult;
  venues: MapVenues;
  layout: MapLayout;
  onZoomOut: () => void;
}

function SheetBody({ sheet, selection, venues, layout, onZoomOut }: MapSheetProps) {
  if (sheet?.type !== 'venue') {
    return <VenueListSheet venues={venues} venueIds={sheet?.venueIds} onZoomOut={onZoomOut} />;
  }
  return selection.venue?.kind === 'fair' ? (
    <FairSheet key={sheet.venueId} venue={selection.venue} />
  ) : (
    <VenueSheet key={sheet.venueId} {...selection} onHeightChange={layout.setContentHeight} />
  );
}

/** The Map screen's one sheet. Its content stays while it slides out. */
export function MapSheet(props: MapSheetProps) {
  const isOpen = props.sheet !== null;
  const isFocused = useIsFocused();
  const closeSheet = useAppStore('map', (state) => state.closeSheet);
  const goBackInSheet = useAppStore('map', (state) => state.goBackInSheet);
  const shownProps = useDelayedNull(isOpen ? props : null, durationsMs.transition);
  useBackButton(isOpen && isFocused ? goBackInSheet : null);
  if (!shownProps) return null;

  const { sheetHeight, isListSheet } = shownProps.layout;
  return (
    <Sheet
      // The library loses its position when the snap point that it rests on is removed.
      key={`${shownProps.sheet?.type}-${isListSheet}`}
      isOpen={isOpen}
      height={sheetHeight}
      isExpandable={isListSheet}
      onClose={closeSheet}>
      <SheetBody {...shownProps} />
    </Sheet>
  );
}
