import { useLocalSearchParams } from 'expo-router';

import { FairFormScreen } from '@/components/editor/venue/FairFormScreen';

export default function FairFormRoute() {
  const { id, venueId } = useLocalSearchParams<{ id: string; venueId?: string }>();
  return <FairFormScreen routeId={id} venueId={venueId} />;
}
