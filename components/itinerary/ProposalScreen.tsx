import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useItineraryActions } from '@/hooks/itinerary/use-itinerary-actions';
import { useGoBack } from '@/hooks/ui/use-go-back';
import { useAppStore } from '@/hooks/use-app-services';
import { strings } from '@/libs/i18n/strings';

import { ItineraryView } from './ItineraryView';
import { NoItineraryScreen } from './NoItineraryScreen';
import { SkippedExhibitions } from './SkippedExhibitions';

export function ProposalScreen() {
  const proposal = useAppStore('itinerary', (state) => state.proposal);
  const { startItinerary } = useItineraryActions();
  const goBack = useGoBack();
  const texts = strings.itinerary;
  if (!proposal) return <NoItineraryScreen />;

  if (proposal.waypoints.length === 0) {
    return (
      <ScrollScreen title={texts.title}>
        <EmptyState
          icon="time-outline"
          title={texts.noWaypointsTitle}
          message={texts.noWaypointsMessage}
          action={{ label: texts.editItinerary, onPress: goBack }}
        />
        <SkippedExhibitions skipped={proposal.skipped} />
      </ScrollScreen>
    );
  }

  return (
    <ItineraryView
      itinerary={proposal}
      actions={
        <Button
          variant="primary"
          size="large"
          icon="navigate"
          label={texts.startItinerary}
          onPress={() => void startItinerary(proposal)}
        />
      }
    />
  );
}
