import { useRouter } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { strings } from '@/libs/i18n/strings';

export function NotFoundScreen() {
  const router = useRouter();
  const { title, message, action } = strings.common.notFound;
  return (
    <Screen>
      <EmptyState
        icon="help-outline"
        title={title}
        message={message}
        action={{ label: action, onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
