import { addNetworkStateListener } from 'expo-network';

import type { NetworkAdapter } from '@/libs/adapters/network';

export const nativeNetworkAdapter: NetworkAdapter = {
  fetch: (request, init) => fetch(request, init),

  watchConnection(onChange) {
    const subscription = addNetworkStateListener(({ isConnected }) =>
      onChange(isConnected !== false),
    );
    return () => subscription.remove();
  },
};
