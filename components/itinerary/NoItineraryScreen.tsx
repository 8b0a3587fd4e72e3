import { useRouter } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { strings } from '@/libs/i18n/strings';

export function NoItineraryScreen() {
  const router = useRouter();
  const texts = strings.itinerary;
  return (
    <Screen>
      <ScreenHeader title={texts.title} />
      <ScrollBody>
        <EmptyState
          icon="footsteps-outline"
          message={texts.noItinerary}
          action={{ label: texts.planItinerary, onPress: () => router.replace('/itinerary') }}
        />
      </ScrollBody>
    </Screen>
  );
}
