import { useRouter } from 'expo-router';
import { useCallback } from 'react';

/** A screen opened by a deep link has nothing behind it, so it falls back to the map. */
export function useGoBack(): () => void {
  const router = useRouter();
  return useCallback(() => (router.canGoBack() ? router.back() : router.replace('/')), [router]);
}
