import { ExpoRoot } from 'expo-router';
import * as SplashScreen from 'expo-splash-screen';

import type { DeviceAdapters } from '@/libs/adapters/device-adapters';

import { AppProviders } from './AppProviders';
import { createAppRuntime } from './create-app-runtime';
import { FontLoader } from './FontLoader';

const routes = require.context('../app', true, /\.tsx?$/);

/** Builds the app on the given adapters. An entry point passes the result to registerRootComponent. */
export function createAppRoot(adapters: DeviceAdapters) {
  void SplashScreen.preventAutoHideAsync();
  const runtime = createAppRuntime(adapters);

  return function AppRoot() {
    return (
      <FontLoader>
        <AppProviders runtime={runtime}>
          <ExpoRoot context={routes} />
        </AppProviders>
      </FontLoader>
    );
  };
}
