import { useAppServices } from '@/hooks/use-app-services';
import type { UnitsPreference } from '@/libs/units/units';

import { useRefreshCurrentUser } from './use-current-user';

/** Changes the units on the device at once, and on a member's account as soon as it is reachable. */
export function useSetUnits(): (units: UnitsPreference) => void {
  const { session, settings } = useAppServices().stores;
  const refreshUser = useRefreshCurrentUser();
  return (units) => {
    settings.getState().setUnits(units);
    session.setState({ hasUnsyncedUnits: session.getState().user !== null });
    void refreshUser();
  };
}
