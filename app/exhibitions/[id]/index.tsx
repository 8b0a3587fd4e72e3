import { useLocalSearchParams } from 'expo-router';

import { ExhibitionScreen } from '@/components/exhibition/ExhibitionScreen';

export default function ExhibitionRoute() {
  const { id, arrived } = useLocalSearchParams<{ id: string; arrived?: string }>();
  return <ExhibitionScreen exhibitionId={id} hasArrived={arrived === '1'} />;
}
