import { createStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import type { ColorScheme } from '@/constants/theme';
import type { KeyValueStorage } from '@/libs/adapters/storage';
import type { UnitsPreference } from '@/libs/units/units';

interface SettingsState {
  units: UnitsPreference;
  appearance: ColorScheme | 'system';
  setUnits: (units: UnitsPreference) => void;
  setAppearance: (appearance: SettingsState['appearance']) => void;
}

export function createSettingsStore(storage: KeyValueStorage) {
  return createStore<SettingsState>()(
    persist(
      (set) => ({
        units: 'auto',
        appearance: 'system',
        setUnits: (units) => set({ units }),
        setAppearance: (appearance) => set({ appearance }),
      }),
      { name: 'settings', version: 1, storage: createJSONStorage(() => storage) },
    ),
  );
}
