import { useRouter } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { strings } from '@/libs/i18n/strings';

export function NoItineraryScreen() {
  const router = useRouter();
  const texts = strings.itinerary;
  return (
    <ScrollScreen title={texts.title}>
      <EmptyState
        icon="footsteps-outline"
        message={texts.noItinerary}
        action={{ label: texts.planItinerary, onPress: () => router.replace('/itinerary') }}
      />
    </ScrollScreen>
  );
}
