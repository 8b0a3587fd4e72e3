import { usePreventRemove } from 'expo-router';
import { useState } from 'react';

import { useConfirm } from '@/hooks/ui/use-overlays';
import { strings } from '@/libs/i18n/strings';

/** Returns the function that asks whether to discard unsaved changes. */
export function useConfirmDiscard(): () => Promise<boolean> {
  const confirm = useConfirm();
  return () => confirm({ ...strings.common.discard, isDestructive: true });
}

/**
 * Asks before a button, a swipe or Android's back button leaves a screen with unsaved changes.
 * Returns the function that leaves without asking, for use after a save or a deletion.
 */
export function useUnsavedChangesGuard(hasChanges: boolean): (navigate: () => void) => void {
  const confirmDiscard = useConfirmDiscard();
  const [isLeaving, setIsLeaving] = useState(false);

  const disablePrevention = usePreventRemove(hasChanges && !isLeaving, async ({ repeat }) => {
    if (!(await confirmDiscard())) return;
    setIsLeaving(true);
    repeat();
  });

  return (navigate) => {
    setIsLeaving(true);
    disablePrevention();
    navigate();
  };
}
