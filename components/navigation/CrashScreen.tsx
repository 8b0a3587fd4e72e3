import type { ErrorBoundaryProps } from 'expo-router';

import { strings } from '@/libs/i18n/strings';

import { RecoveryScreen } from './RecoveryScreen';

export function CrashScreen({ retry }: ErrorBoundaryProps) {
  const { title, message, action } = strings.common.crash;
  return (
    <RecoveryScreen
      isError
      icon="construct-outline"
      title={title}
      message={message}
      action={{ label: action, onPress: () => void retry() }}
    />
  );
}
