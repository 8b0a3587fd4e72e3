import { createContext, use } from 'react';
import { useStore, type ExtractState } from 'zustand';

import type { DeviceAdapters } from '@/libs/adapters/device-adapters';
import type { ApiClient } from '@/libs/api/api-client';
import type { AppStores } from '@/stores/create-stores';

export interface AppServices {
  adapters: DeviceAdapters;
  api: ApiClient;
  stores: AppStores;
}

export const AppServicesContext = createContext<AppServices | null>(null);

export function useAppServices(): AppServices {
  const services = use(AppServicesContext);
  if (!services) throw new Error('useAppServices was called outside AppProviders');
  return services;
}

/** Subscribes to part of one store: `useAppStore('settings', (state) => state.units)`. */
export function useAppStore<Name extends keyof AppStores, Selection>(
  name: Name,
  select: (state: ExtractState<AppStores[Name]>) => Selection,
): Selection {
  return useStore(useAppServices().stores[name], select);
}
