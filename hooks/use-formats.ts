import { useMemo } from 'react';

import { resolveUnitSystem, type UnitSystem } from '@/libs/units/units';

import { useAppServices, useAppStore } from './use-app-services';

export function useUnitSystem(): UnitSystem {
  const { system } = useAppServices().adapters;
  const preference = useAppStore('settings', (state) => state.units);
  return useMemo(() => resolveUnitSystem(preference, system.getRegionCode()), [preference, system]);
}

export function useUses24HourClock(): boolean {
  const { system } = useAppServices().adapters;
  return useMemo(() => system.uses24HourClock(), [system]);
}
