import { useRouter } from 'expo-router';

export function useOpenComposer(exhibitionId: string): () => void {
  const router = useRouter();
  return () => router.navigate(`/exhibitions/${exhibitionId}/review`);
}
