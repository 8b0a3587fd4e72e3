import { validateStyleMin, type StyleSpecification } from '@maplibre/maplibre-gl-style-spec';

import type { ColorScheme } from '@/constants/theme';
import { createRouteOverlay } from '@/libs/guidance/route-overlay';
import { createWaypointOverlay } from '@/libs/itinerary/itinerary-overlays';
import { createMapStyle } from '@/libs/map/map-style';
import { pinLayers, createPinNameLayer } from '@/libs/map/pin-layers';
import { createPositionOverlay } from '@/libs/map/position-overlay';

function createStyle(scheme: ColorScheme): StyleSpecification {
  return createMapStyle(scheme, 'https://api.vernimap.test', {
    worldArchive: 'pmtiles://file:///world.pmtiles',
    regularFont: 'file:///regular.ttf',
    boldFont: 'file:///bold.ttf',
  });
}

describe.each(['light', 'dark'] as const)('the %s map style', (scheme) => {
  it('is valid together with the overlay layers', () => {
    const style = createStyle(scheme);
    const { data, layers: positionLayers } = createPositionOverlay(null);
    const overlayLayers = [
      ...pinLayers,
      createPinNameLayer(scheme),
      ...positionLayers,
      ...createRouteOverlay([]).layers,
      ...createWaypointOverlay([]).layers,
    ];

    const errors = validateStyleMin({
      ...style,
      sources: { ...style.sources, overlay: { type: 'geojson', data } },
      layers: [...style.layers, ...overlayLayers.map((layer) => ({ ...layer, source: 'overlay' }))],
    });

    expect(errors).toEqual([]);
  });

  it('names the glyph endpoint, which a phone needs for text outside the bundled fonts', () => {
    expect(createStyle(scheme).glyphs).toBe('https://api.vernimap.test/glyphs/{fontstack}/{range}');
  });

  it('draws no points of interest', () => {
    expect(createStyle(scheme).layers).not.toContainEqual(
      expect.objectContaining({ 'source-layer': 'pois' }),
    );
  });
});
