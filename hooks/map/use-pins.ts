import { useMemo } from 'react';

import { useTheme } from '@/hooks/ui/use-theme';
import { useVisitedIds } from '@/hooks/visits/use-visited-ids';
import type { MapOverlay } from '@/libs/adapters/map';
import type { Schemas } from '@/libs/api/types';
import { getDisplayName, type VenuePin } from '@/libs/map/area';
import { createFeatureCollection } from '@/libs/map/geojson';
import { createClusterPin, createPinOverlay, createVenuePin } from '@/libs/map/pin-features';
import { createPinIndex, showsSinglePins } from '@/libs/map/pin-index';
import { createPinNameLayer } from '@/libs/map/pin-layers';

interface PinOptions {
  venues: VenuePin[];
  gridClusters: Schemas['VenueCluster'][];
  zoom: number;
  selectedVenueId: string | null;
}

/** Clusters the venues for `zoom`, and builds the overlays that draw them. */
export function usePins({ venues, gridClusters, zoom, selectedVenueId }: PinOptions) {
  const { scheme } = useTheme();
  const { venueIds: visitedVenueIds } = useVisitedIds();
  const index = useMemo(() => createPinIndex(venues, gridClusters), [venues, gridClusters]);
  const pins = useMemo(() => index.getPins(zoom), [index, zoom]);

  const overlays = useMemo((): MapOverlay[] => {
    const venuePins = pins.venues.map((venue) =>
      createVenuePin(
        { ...venue, name: getDisplayName(venue) },
        {
          isSelected: venue.id === selectedVenueId,
          isVisited: visitedVenueIds.has(venue.id),
        },
      ),
    );
    return [
      // Names have their own source, so that pins still draw when a name's glyphs cannot load.
      {
        id: 'pin-names',
        data: createFeatureCollection(showsSinglePins(zoom) ? venuePins : []),
        layers: [createPinNameLayer(scheme)],
      },
      createPinOverlay([...pins.clusters.map(createClusterPin), ...venuePins]),
    ];
  }, [pins, zoom, selectedVenueId, visitedVenueIds, scheme]);

  return { pins, overlays };
}
