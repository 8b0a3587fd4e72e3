import type { ErrorBoundaryProps } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { strings } from '@/libs/i18n/strings';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { title, message, action } = strings.common.crash;
  return (
    <Screen>
      <EmptyState
        isError
        icon="construct-outline"
        title={title}
        message={message}
        action={{ label: action, onPress: () => void retry() }}
      />
    </Screen>
  );
}
