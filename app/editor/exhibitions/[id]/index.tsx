import { useLocalSearchParams } from 'expo-router';

import { ExhibitionFormScreen } from '@/components/editor/exhibition/ExhibitionFormScreen';

export default function ExhibitionFormRoute() {
  const { id, venueId } = useLocalSearchParams<{ id: string; venueId?: string }>();
  return <ExhibitionFormScreen routeId={id} venueId={venueId} />;
}
