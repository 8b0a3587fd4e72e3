import { Tag } from '@/components/ui/Tag';
import { useIsWaitingToSend } from '@/hooks/visits/use-user-queue';
import { strings } from '@/libs/i18n/strings';

/** Renders while the exhibition has a visit or a review in the write queue. */
export function WaitingTag({ exhibitionId }: { exhibitionId: string }) {
  return useIsWaitingToSend(exhibitionId) ? (
    <Tag accent label={strings.visits.waitingToSend} />
  ) : null;
}
