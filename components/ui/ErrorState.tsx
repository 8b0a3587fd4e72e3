import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { getErrorMessage } from '@/libs/i18n/error-message';
import { strings } from '@/libs/i18n/strings';

import { EmptyState } from './EmptyState';

export function ErrorState({ error, onRetry }: { error: unknown; onRetry: () => unknown }) {
  const message = getErrorMessage(error);
  useAnnouncement(message);
  return (
    <EmptyState
      isError
      icon="cloud-offline-outline"
      title={strings.common.errorTitle}
      message={message}
      action={{ label: strings.common.retry, onPress: () => void onRetry() }}
    />
  );
}
