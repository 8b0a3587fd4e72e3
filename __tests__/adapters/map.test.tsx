import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';

import { nativeMapAdapter } from '@/adapters/native/map';
import type { MapViewHandle, MapViewProps } from '@/libs/adapters/map';
import { createDestinationOverlay } from '@/libs/map/pin-features';
import { createPositionOverlay } from '@/libs/map/position-overlay';

const mockCamera = { jumpTo: jest.fn(), flyTo: jest.fn() };

jest.mock('@maplibre/maplibre-react-native', () => {
  const { createElement, useImperativeHandle } = jest.requireActual('react');
  const createHost = (testID: string) => (props: { id?: string }) =>
    createElement('View', { ...props, testID: [testID, props.id].filter(Boolean).join(':') });
  return {
    Map: createHost('map'),
    GeoJSONSource: createHost('source'),
    Layer: createHost('layer'),
    Images: createHost('images'),
    Camera({ ref, ...props }: { ref: unknown }) {
      useImperativeHandle(ref, () => mockCamera);
      return createElement('View', { ...props, testID: 'camera' });
    },
  };
});

jest.mock('expo-asset', () => ({
  Asset: {
    fromModule: () => ({ downloadAsync: async () => ({ localUri: 'file:///cache/asset' }) }),
  },
}));

async function renderMapView() {
  const ref = createRef<MapViewHandle>();
  const props: MapViewProps = {
    mapStyle: { version: 8, sources: {}, layers: [] },
    images: {},
    overlays: [createDestinationOverlay({ lat: 60, lng: 25 }), createPositionOverlay(null)],
    initialCamera: { lat: 60, lng: 25, zoom: 14 },
    maxZoom: 19,
    hitSlop: 8,
    onLoad: jest.fn(),
    onGestureStart: jest.fn(),
    onCameraIdle: jest.fn(),
    onPress: jest.fn(),
  };
  await render(<nativeMapAdapter.MapView ref={ref} {...props} />);
  return { ref, props };
}

describe('nativeMapAdapter', () => {
  it('opens a bundled archive as a file on disk', async () => {
    expect(await nativeMapAdapter.getArchiveUrl(1)).toBe('pmtiles://file:///cache/asset');
  });

  it('passes the initial camera longitude first, and as uncontrolled state', async () => {
    await renderMapView();

    const cameraProps = screen.getByTestId('camera').props;
    expect(cameraProps.initialViewState).toEqual({ center: [25, 60], zoom: 14 });
    expect(cameraProps).not.toHaveProperty('center');
  });

  it('flies for a positive durationMs', async () => {
    const { ref } = await renderMapView();

    ref.current?.moveCamera({ lat: 38, lng: -9, zoom: 15 }, 700);

    expect(mockCamera.flyTo).toHaveBeenCalledWith({ center: [-9, 38], zoom: 15, duration: 700 });
  });

  it('jumps for a durationMs of 0', async () => {
    const { ref } = await renderMapView();

    ref.current?.moveCamera({ lat: 38, lng: -9, zoom: 15 }, 0);

    expect(mockCamera.jumpTo).toHaveBeenCalledWith({ center: [-9, 38], zoom: 15 });
  });

  it('reports the camera when the region has changed', async () => {
    const { props } = await renderMapView();

    const nativeEvent = { center: [-9, 38], zoom: 12 };
    await fireEvent(screen.getByTestId('map'), 'regionDidChange', { nativeEvent });

    expect(props.onCameraIdle).toHaveBeenCalledWith({ lat: 38, lng: -9, zoom: 12 });
  });

  it.each([
    [true, 1],
    [false, 0],
  ])('with userInteraction %s, reports %d gestures', async (userInteraction, expectedCount) => {
    const { props } = await renderMapView();

    await fireEvent(screen.getByTestId('map'), 'regionWillChange', {
      nativeEvent: { userInteraction },
    });

    expect(props.onGestureStart).toHaveBeenCalledTimes(expectedCount);
  });

  it('reports pressed features and keeps the press from reaching the map', async () => {
    const { props } = await renderMapView();
    const features = props.overlays[0]?.data.features;
    const stopPropagation = jest.fn();

    await fireEvent(screen.getByTestId('source:pins'), 'press', {
      nativeEvent: { features },
      stopPropagation,
    });

    expect(props.onPress).toHaveBeenCalledWith(features);
    expect(stopPropagation).toHaveBeenCalled();
  });

  it('lets a press pass through an overlay that is not pressable', async () => {
    await renderMapView();

    expect(screen.getByTestId('source:position').props.onPress).toBeUndefined();
  });
});
