import { useRouter } from 'expo-router';

import { strings } from '@/libs/i18n/strings';

import { RecoveryScreen } from './RecoveryScreen';

export function NotFoundScreen() {
  const router = useRouter();
  const { title, message, action } = strings.common.notFound;
  return (
    <RecoveryScreen
      icon="help-outline"
      title={title}
      message={message}
      action={{ label: action, onPress: () => router.dismissTo('/') }}
    />
  );
}
