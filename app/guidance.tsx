import { useLocalSearchParams } from 'expo-router';

import { GuidanceScreen } from '@/components/guidance/GuidanceScreen';
import { NotFoundScreen } from '@/components/navigation/NotFoundScreen';

export default function GuidanceRoute() {
  const { venueId, exhibitionId } = useLocalSearchParams<{
    venueId?: string;
    exhibitionId?: string;
  }>();
  if (!venueId) return <NotFoundScreen />;
  return <GuidanceScreen venueId={venueId} exhibitionId={exhibitionId || undefined} />;
}
