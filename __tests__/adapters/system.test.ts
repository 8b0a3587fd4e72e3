import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';
import { addNetworkStateListener } from 'expo-network';
import { Linking } from 'react-native';

import { getApiUrl } from '@/adapters/native/api-url';
import { nativeNetworkAdapter } from '@/adapters/native/network';
import { nativeSystemAdapter } from '@/adapters/native/system';

jest.mock('expo-constants', () => ({ expoConfig: { hostUri: 'laptop.test:8081' } }));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(),
  deactivateKeepAwake: jest.fn(),
}));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ regionCode: 'US' }],
  getCalendars: () => [{ uses24hourClock: false }],
}));
jest.mock('expo-network', () => ({ addNetworkStateListener: jest.fn() }));

it('reads the region from the device settings', () => {
  expect(nativeSystemAdapter.getRegionCode()).toBe('US');
});

it('reads the clock style from the device settings', () => {
  expect(nativeSystemAdapter.uses24HourClock()).toBe(false);
});

it('opens a maps link although canOpenURL answers false', async () => {
  jest.spyOn(Linking, 'canOpenURL').mockResolvedValue(false);
  const openUrl = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  await nativeSystemAdapter.openUrl('geo:60,25');
  expect(openUrl).toHaveBeenCalledWith('geo:60,25');
});

it('releases only its own keep-awake lock', () => {
  const releaseFirst = nativeSystemAdapter.keepScreenAwake();
  nativeSystemAdapter.keepScreenAwake();
  releaseFirst();
  const [firstCall, secondCall] = jest.mocked(activateKeepAwakeAsync).mock.calls;
  expect(deactivateKeepAwake).toHaveBeenCalledWith(...firstCall);
  expect(deactivateKeepAwake).not.toHaveBeenCalledWith(...secondCall);
});

it('reports a lost connection', () => {
  const onChange = jest.fn();
  nativeNetworkAdapter.watchConnection(onChange);
  jest.mocked(addNetworkStateListener).mock.calls[0][0]({ isConnected: false });
  expect(onChange).toHaveBeenCalledWith(false);
});

it("finds the development API on Metro's host", () => {
  expect(getApiUrl()).toBe('http://laptop.test:4000');
});
