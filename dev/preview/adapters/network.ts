import type { NetworkAdapter } from '@/libs/adapters/network';

import { deviceStore } from '../device-store';

export const previewNetworkAdapter: NetworkAdapter = {
  fetch: (request, init) =>
    deviceStore.getState().isConnected
      ? fetch(request, init)
      : Promise.reject(new TypeError('The simulated device is offline')),

  watchConnection: (onChange) =>
    deviceStore.subscribe((state, previous) => {
      if (state.isConnected !== previous.isConnected) onChange(state.isConnected);
    }),
};
