import { usePathname, useRouter } from 'expo-router';
import { useCallback } from 'react';

import { useGoBack } from '@/hooks/ui/use-go-back';
import { useAppServices } from '@/hooks/use-app-services';

export function useOpenSignInReturningTo(): (returnPath: string) => void {
  const router = useRouter();
  const { session } = useAppServices().stores;
  return (returnPath) => {
    session.setState({ returnPath });
    router.push('/sign-in');
  };
}

/** Opens Sign-in, which returns to the calling screen even if the link restarts the app. */
export function useOpenSignIn(): () => void {
  const pathname = usePathname();
  const openSignIn = useOpenSignInReturningTo();
  return () => openSignIn(pathname);
}

/** Closes every sign-in screen and shows the route that opened the first of them. */
export function useLeaveSignIn(): () => void {
  const router = useRouter();
  const goBack = useGoBack();
  const { session } = useAppServices().stores;
  return useCallback(() => {
    const { returnPath } = session.getState();
    session.setState({ returnPath: null });
    if (returnPath) router.dismissTo(returnPath);
    else goBack();
  }, [goBack, router, session]);
}
