import type { EditorAdapters } from './editor';
import type { LocationAdapter } from './location';
import type { MapAdapter } from './map';
import type { NetworkAdapter } from './network';
import type { SystemAdapter } from './system';
import type { CacheStorage, KeyValueStorage, SecureStorage } from './storage';

/** Everything that the app takes from the device. Each entry point builds one. */
export interface DeviceAdapters {
  apiUrl: string;
  editor: EditorAdapters;
  location: LocationAdapter;
  map: MapAdapter;
  network: NetworkAdapter;
  system: SystemAdapter;
  /** Settings, bookmarks and the write queue: never evicted. */
  storage: KeyValueStorage;
  /** Server responses: bounded, and safe to clear. */
  cacheStorage: CacheStorage;
  secureStorage: SecureStorage;
}
