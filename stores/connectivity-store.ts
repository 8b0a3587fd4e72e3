import { createStore } from 'zustand';

interface ConnectivityState {
  /** True after the connection dropped or a request got no answer, until the server next answers. */
  isOffline: boolean;
}

export function createConnectivityStore() {
  return createStore<ConnectivityState>()(() => ({ isOffline: false }));
}
