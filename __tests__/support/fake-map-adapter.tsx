import { act, fireEvent, screen } from '@testing-library/react-native';
import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';

import type { MapCamera, MapViewProps } from '@/libs/adapters/map';

/** Draws nothing. It records what the most recently rendered map was given, and plays the user. */
export function createFakeMapAdapter() {
  let latestProps: MapViewProps | undefined;
  let camera: MapCamera | undefined;

  function MapView({ ref, ...props }: MapViewProps) {
    useImperativeHandle(ref, () => ({ moveCamera: (next) => void (camera = next) }), []);
    const load = useEffectEvent(() => {
      camera = props.initialCamera;
      props.onLoad();
    });
    useEffect(() => load(), []);
    useEffect(() => {
      latestProps = props;
    });
    return <View testID="map-view" />;
  }

  const getFeatures = (overlayId: string) =>
    latestProps?.overlays.find(({ id }) => id === overlayId)?.data.features ?? [];

  return {
    MapView,
    getArchiveUrl: async () => 'pmtiles://world',
    getFontUrl: async () => 'file:///font.ttf',
    getCamera: () => camera,
    getFeatures,

    /** Jest has no layout, and a map appears only once it has a size. */
    async layOut() {
      const layout = { x: 0, y: 0, width: 390, height: 844 };
      await fireEvent(await screen.findByTestId('base-map'), 'layout', { nativeEvent: { layout } });
      await screen.findByTestId('map-view');
    },

    panTo: (next: MapCamera) =>
      act(() => {
        camera = next;
        latestProps?.onGestureStart();
        latestProps?.onCameraIdle(next);
      }),

    /** With no ids, presses the bare map. */
    pressPins: (...ids: string[]) =>
      act(() => {
        const pins = getFeatures('pins').filter((pin) => ids.includes(pin.properties?.id));
        latestProps?.onPress(pins);
      }),
  };
}
