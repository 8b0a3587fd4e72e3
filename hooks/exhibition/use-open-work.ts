import { useRouter } from 'expo-router';
import { useCallback } from 'react';

export function useOpenWork(exhibitionId: string): (work: { id: string }) => void {
  const router = useRouter();
  return useCallback(
    (work) => router.navigate(`/exhibitions/${exhibitionId}/works/${work.id}`),
    [router, exhibitionId],
  );
}
