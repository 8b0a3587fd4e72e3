import { useRouter } from 'expo-router';

import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { strings } from '@/libs/i18n/strings';

export function NoItineraryScreen() {
  const router = useRouter();
  const text = strings.itinerary;
  return (
    <Screen>
      <ScreenHeader title={text.title} />
      <ScrollBody>
        <EmptyState
          icon="footsteps-outline"
          message={text.noWalk}
          action={{ label: text.planWalk, onPress: () => router.replace('/itinerary') }}
        />
      </ScrollBody>
    </Screen>
  );
}
