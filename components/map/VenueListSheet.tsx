import { useMemo } from 'react';

import { EmptyState } from '@/components/ui/EmptyState';
import type { MapVenues } from '@/hooks/map/use-map-venues';
import { usePausableValue } from '@/hooks/map/use-pausable-value';
import { useAppServices, useAppStore } from '@/hooks/use-app-services';
import { strings } from '@/libs/i18n/strings';
import { sortVenues } from '@/libs/map/area';

import { SheetHeader } from './SheetHeader';
import { SheetList } from './SheetList';
import { VenueCard } from './VenueCard';

const texts = strings.map.list;

interface VenueListSheetProps {
  venues: MapVenues;
  /** The pins that one press hit. Without it, the sheet lists the venues in view. */
  venueIds?: string[];
  /** True while one of its venues is open, and the map shows that venue instead of the list's. */
  isCovered: boolean;
  onZoomOut: () => void;
}

export function VenueListSheet({ venues, venueIds, isCovered, onZoomOut }: VenueListSheetProps) {
  const locationStore = useAppServices().stores.location;
  const hasFix = useAppStore('location', (state) => state.fix !== null);
  const { venuesInView, shownVenues, venueCountInView } = venues;

  // The position is read once per list, so that rows do not reorder under a walking user's finger.
  const sortedVenues = useMemo(() => {
    const listed = venueIds ? shownVenues.filter(({ id }) => venueIds.includes(id)) : venuesInView;
    return sortVenues(listed, hasFix ? locationStore.getState().fix : null);
  }, [venueIds, shownVenues, venuesInView, hasFix, locationStore]);
  const listedVenues = usePausableValue(sortedVenues, isCovered);
  const hasGridClusters = venues.gridClusters.length > 0 && listedVenues.length === 0;

  const inViewLabel = hasFix ? texts.nearestFirst : texts.inView;
  return (
    <SheetList
      items={listedVenues}
      getKey={({ id }) => id}
      renderItem={(venue) => <VenueCard venue={venue} />}
      header={
        <SheetHeader
          label={venueIds ? texts.pressed : inViewLabel}
          title={strings.map.venueCount(hasGridClusters ? venueCountInView : listedVenues.length)}
          isCovered={isCovered}
        />
      }
      empty={
        hasGridClusters ? (
          <EmptyState icon="earth-outline" message={texts.tooMany} />
        ) : (
          <EmptyState
            icon="map-outline"
            message={texts.empty}
            action={{ label: strings.map.zoomOut, onPress: onZoomOut }}
          />
        )
      }
    />
  );
}
