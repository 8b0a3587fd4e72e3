import { Stack, useFocusEffect, useRouter } from 'expo-router';
import { useCallback } from 'react';

import { useCurrentUser } from '@/hooks/account/use-current-user';

/** These screens are for members, and close when the session ends. */
export default function AccountLayout() {
  const router = useRouter();
  const isGuest = useCurrentUser() === null;
  useFocusEffect(
    useCallback(() => {
      if (isGuest) router.dismissTo('/settings');
    }, [isGuest, router]),
  );
  return <Stack screenOptions={{ headerShown: false }} />;
}
