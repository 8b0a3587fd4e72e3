import { renderRouter } from 'expo-router/testing-library';
import { Profiler } from 'react';

import { AppProviders } from '@/bootstrap/AppProviders';
import { createAppRuntime } from '@/bootstrap/create-app-runtime';
import type { DeviceAdapters } from '@/libs/adapters/device-adapters';

import { createFakeApi, type ApiHandlers } from './fake-api';
import { createFakeLocation, type FakeLocationOptions } from './fake-location';
import { createFakeMapAdapter } from './fake-map-adapter';
import { createMemoryStorage } from './memory-storage';

interface RenderAppOptions extends FakeLocationOptions {
  api?: ApiHandlers;
  regionCode?: string;
  /** Replaces fakes; pass an earlier render's storages to simulate a restart. */
  adapters?: Partial<DeviceAdapters>;
}

/** Renders the whole app at `url` on fake adapters. It turns fake timers on. */
export async function renderApp(url: string, options: RenderAppOptions = {}) {
  const api = createFakeApi(options.api ?? {});
  const adapters = {
    apiUrl: 'http://localhost',
    editor: {},
    location: createFakeLocation(options),
    map: createFakeMapAdapter(),
    network: { fetch: api.fetch, watchConnection: () => () => {} },
    system: {
      getRegionCode: () => options.regionCode ?? 'FI',
      uses24HourClock: () => true,
      openUrl: jest.fn().mockResolvedValue(undefined),
      openSettings: jest.fn().mockResolvedValue(undefined),
      setColorScheme: jest.fn(),
      keepScreenAwake: jest.fn(() => jest.fn()),
    },
    storage: createMemoryStorage(),
    cacheStorage: createMemoryStorage(),
    secureStorage: createMemoryStorage(),
    ...options.adapters,
  };
  const runtime = createAppRuntime(adapters);
  let commitCount = 0;
  const router = await renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => (
      <Profiler id="app" onRender={() => (commitCount += 1)}>
        <AppProviders runtime={runtime}>{children}</AppProviders>
      </Profiler>
    ),
  });
  return {
    ...router,
    adapters,
    api,
    getBodies: api.getBodies,
    stores: runtime.services.stores,
    queryClient: runtime.queryClient,
    /** The number of React commits since the start. */
    getCommitCount: () => commitCount,
  };
}
