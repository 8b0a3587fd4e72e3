import { createStore } from 'zustand';

import { DEFAULT_DEVICE_STATE, DEVICE_STATE_KEY, type DeviceState } from './device-state';

function readDeviceState(): DeviceState {
  const stored = JSON.parse(localStorage.getItem(DEVICE_STATE_KEY) ?? '{}') as Partial<DeviceState>;
  return { ...DEFAULT_DEVICE_STATE, ...stored };
}

/** The simulated device. The control panel and the app's frame share it through localStorage. */
export const deviceStore = createStore<DeviceState>()(readDeviceState);

export function updateDevice(changes: Partial<DeviceState>): void {
  localStorage.setItem(DEVICE_STATE_KEY, JSON.stringify({ ...readDeviceState(), ...changes }));
  deviceStore.setState(changes);
}

window.addEventListener('storage', ({ key }) => {
  if (key === DEVICE_STATE_KEY) deviceStore.setState(readDeviceState());
});
