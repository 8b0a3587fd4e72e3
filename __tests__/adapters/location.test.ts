import * as Location from 'expo-location';

import { nativeLocationAdapter } from '@/adapters/native/location';

jest.mock('expo-location', () => ({
  Accuracy: { High: 4 },
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
  hasServicesEnabledAsync: jest.fn(async () => true),
  enableNetworkProviderAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(async () => null),
  watchPositionAsync: jest.fn(),
  watchHeadingAsync: jest.fn(),
}));

function mockWatcher(watch, event) {
  jest.mocked(watch).mockImplementation(async (...args) => {
    args.at(-1)(event);
    return { remove: jest.fn() };
  });
}

function readFix(location) {
  mockWatcher(Location.watchPositionAsync, { timestamp: 1, ...location });
  return new Promise((resolve) => nativeLocationAdapter.watchPosition(resolve));
}

it.each([{ ios: { accuracy: 'reduced' } }, { android: { accuracy: 'coarse' } }])(
  'reads %j as an approximate permission',
  async (details) => {
    jest
      .mocked(Location.getForegroundPermissionsAsync)
      .mockResolvedValue({ status: 'granted', canAskAgain: true, ...details });
    expect(await nativeLocationAdapter.getPermission()).toEqual({
      status: 'granted',
      canAskAgain: true,
      isPrecise: false,
    });
  },
);

describe('with the permission granted and location switched off', () => {
  beforeEach(() => {
    const response = { status: 'granted', canAskAgain: true };
    jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(response);
    jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(response);
    jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(false);
  });

  afterEach(() => jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(true));

  it('reports a denial that a prompt can change', async () => {
    expect(await nativeLocationAdapter.getPermission()).toMatchObject({
      status: 'denied',
      canAskAgain: true,
    });
  });

  it('grants a request once the user switches location on', async () => {
    jest.mocked(Location.enableNetworkProviderAsync).mockImplementation(async () => {
      jest.mocked(Location.hasServicesEnabledAsync).mockResolvedValue(true);
    });
    expect(await nativeLocationAdapter.requestPermission()).toMatchObject({ status: 'granted' });
  });

  it('denies a request when the user leaves location off', async () => {
    jest.mocked(Location.enableNetworkProviderAsync).mockRejectedValue(new Error('Declined'));
    expect(await nativeLocationAdapter.requestPermission()).toMatchObject({ status: 'denied' });
  });
});

it('starts a watcher without a system dialog', async () => {
  await readFix({ coords: { latitude: 60, longitude: 25, accuracy: 8 } });
  expect(Location.watchPositionAsync).toHaveBeenLastCalledWith(
    expect.objectContaining({ mayShowUserSettingsDialog: false }),
    expect.any(Function),
  );
});

it('passes on a fix with its mocked flag', async () => {
  const fix = await readFix({ coords: { latitude: 60, longitude: 25, accuracy: 8 }, mocked: true });
  expect(fix).toEqual({ lat: 60, lng: 25, accuracyM: 8, timestamp: 1, isMocked: true });
});

it.each([null, -1])('treats an accuracy of %s as unknown', async (accuracy) => {
  expect(await readFix({ coords: { latitude: 60, longitude: 25, accuracy } })).toMatchObject({
    accuracyM: Infinity,
  });
});

it('removes a watcher that resolves after unsubscribing', async () => {
  const watcher = Promise.withResolvers();
  const removal = Promise.withResolvers();
  jest.mocked(Location.watchPositionAsync).mockReturnValue(watcher.promise);

  nativeLocationAdapter.watchPosition(jest.fn())();
  watcher.resolve({ remove: () => removal.resolve('removed') });

  expect(await removal.promise).toBe('removed');
});

it.each([
  [-1, 80],
  [-20, -20],
  [90, 90],
])('reads a trueHeading of %d with a magHeading of 80 as %d', async (trueHeading, expected) => {
  mockWatcher(Location.watchHeadingAsync, { trueHeading, magHeading: 80 });
  expect(await new Promise((resolve) => nativeLocationAdapter.watchHeading(resolve))).toBe(
    expected,
  );
});
