import { useConfirm, useShowToast } from '@/hooks/ui/use-overlays';
import { useAppServices } from '@/hooks/use-app-services';
import { usePendingWrites } from '@/hooks/visits/use-pending-writes';
import { unwrapResponse } from '@/libs/api/api-client';
import { strings } from '@/libs/i18n/strings';

import { useProtectedMutation } from './use-protected-mutation';

/** Signs out at once, also offline, after a warning if that would discard queued writes. */
export function useSignOut(): () => Promise<void> {
  const { api, stores } = useAppServices();
  const { pendingWriteCount, discardUserWrites } = usePendingWrites();
  const confirm = useConfirm();
  const texts = strings.account.signOut;

  return async () => {
    const isConfirmed =
      pendingWriteCount === 0 ||
      (await confirm({
        title: texts.title,
        message: texts.message(pendingWriteCount),
        confirmLabel: texts.confirm,
        isDestructive: true,
      }));
    if (!isConfirmed) return;

    const { token, endSession } = stores.session.getState();
    discardUserWrites();
    endSession();
    // Offline, the forgotten session is left to expire on the server.
    const headers = { Authorization: `Bearer ${token}` };
    await api.POST('/auth/sign-out', { headers }).catch(() => null);
  };
}

export function useAccountDeletion() {
  const { api, stores } = useAppServices();
  const { discardUserWrites } = usePendingWrites();
  const showToast = useShowToast();
  return useProtectedMutation(async () => {
    await unwrapResponse(api.DELETE('/me'));
    discardUserWrites();
    stores.session.getState().endSession();
    showToast(strings.account.deletion.done);
  });
}
