import { useLocalSearchParams } from 'expo-router';

import { WallScreen } from '@/components/wall/WallScreen';

export default function WallsRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <WallScreen exhibitionId={id} />;
}
