import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useLeaveSignIn } from '@/hooks/account/use-sign-in-navigation';
import { useAppServices } from '@/hooks/use-app-services';

import { LinkRequestSteps } from './LinkRequestSteps';

export function SignInScreen() {
  const { session } = useAppServices().stores;
  const leaveSignIn = useLeaveSignIn();
  // A link can open this screen for a member, or leave it behind the screen that signed them in.
  useFocusEffect(
    useCallback(() => {
      if (session.getState().user) leaveSignIn();
    }, [session, leaveSignIn]),
  );
  return <LinkRequestSteps />;
}
