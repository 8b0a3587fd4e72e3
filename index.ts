import { registerRootComponent } from 'expo';

import { getApiUrl } from '@/adapters/native/api-url';
import { nativeEditorAdapters } from '@/adapters/native/editor';
import { nativeLocationAdapter } from '@/adapters/native/location';
import { nativeMapAdapter } from '@/adapters/native/map';
import { nativeNetworkAdapter } from '@/adapters/native/network';
import { nativeCacheStorage, nativeSecureStorage, nativeStorage } from '@/adapters/native/storage';
import { nativeSystemAdapter } from '@/adapters/native/system';
import { createAppRoot } from '@/bootstrap/create-app-root';

registerRootComponent(
  createAppRoot({
    apiUrl: getApiUrl(),
    editor: nativeEditorAdapters,
    location: nativeLocationAdapter,
    map: nativeMapAdapter,
    network: nativeNetworkAdapter,
    system: nativeSystemAdapter,
    storage: nativeStorage,
    cacheStorage: nativeCacheStorage,
    secureStorage: nativeSecureStorage,
  }),
);
