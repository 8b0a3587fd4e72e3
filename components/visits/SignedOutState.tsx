import { EmptyState } from '@/components/ui/EmptyState';
import { useOpenSignIn } from '@/hooks/account/use-sign-in-navigation';
import { strings } from '@/libs/i18n/strings';

export function SignedOutState() {
  const openSignIn = useOpenSignIn();
  return (
    <EmptyState
      icon="checkmark-done-outline"
      {...strings.visits.signedOut}
      action={{ label: strings.account.signIn, onPress: openSignIn }}
    />
  );
}
