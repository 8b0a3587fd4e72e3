import { useLocalSearchParams, usePathname } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useOpenSignInReturningTo } from '@/hooks/account/use-sign-in-navigation';
import { useGoBack } from '@/hooks/ui/use-go-back';
import { strings } from '@/libs/i18n/strings';

function LockedScreen({
  title,
  reason,
  onPress,
}: {
  title: string;
  reason: 'unavailable' | 'signedOut';
  onPress: () => void;
}) {
  const { action, ...texts } = strings.editorExhibition[reason];
  return (
    <ScrollScreen title={title}>
      <EmptyState icon="lock-closed-outline" {...texts} action={{ label: action, onPress }} />
    </ScrollScreen>
  );
}

/** For a record that is deleted or belongs to another editor's venue. */
export function NotEditableScreen({ title }: { title: string }) {
  return <LockedScreen title={title} reason="unavailable" onPress={useGoBack()} />;
}

export function SignedOutScreen({ title }: { title: string }) {
  const openSignIn = useOpenSignInReturningTo();
  // A new record's parent is in the query, so the return path keeps it. `id` is in the path.
  const query = new URLSearchParams(useLocalSearchParams<Record<string, string>>());
  query.delete('id');
  const returnPath = `${usePathname()}?${query}`;
  return <LockedScreen title={title} reason="signedOut" onPress={() => openSignIn(returnPath)} />;
}
