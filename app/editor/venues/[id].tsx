import { useLocalSearchParams } from 'expo-router';

import { VenueFormScreen } from '@/components/editor/venue/VenueFormScreen';

export default function VenueFormRoute() {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <VenueFormScreen routeId={id} />;
}
