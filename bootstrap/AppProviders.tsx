import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { useStore } from 'zustand';

import { palettes } from '@/constants/theme';
import { ColorSchemeContext } from '@/hooks/ui/use-theme';
import { AppServicesContext } from '@/hooks/use-app-services';

import type { AppRuntime } from './create-app-runtime';

export function AppProviders({ runtime, children }: { runtime: AppRuntime; children: ReactNode }) {
  const { services, queryClient } = runtime;
  const appearance = useStore(services.stores.settings, (state) => state.appearance);
  const systemScheme = useColorScheme() ?? 'light';
  const scheme = appearance === 'system' ? systemScheme : appearance;

  useEffect(() => runtime.start(), [runtime]);
  useEffect(() => services.adapters.system.setColorScheme(appearance), [services, appearance]);

  return (
    <AppServicesContext value={services}>
      <QueryClientProvider client={queryClient}>
        <ColorSchemeContext value={scheme}>
          <GestureHandlerRootView style={{ flex: 1, backgroundColor: palettes[scheme].page }}>
            <KeyboardProvider>{children}</KeyboardProvider>
          </GestureHandlerRootView>
        </ColorSchemeContext>
      </QueryClientProvider>
    </AppServicesContext>
  );
}
