import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useItineraryActions } from '@/hooks/itinerary/use-itinerary-actions';
import { useAppStore } from '@/hooks/use-app-services';
import { strings } from '@/libs/i18n/strings';

import { ItineraryView } from './ItineraryView';
import { NoItineraryScreen } from './NoItineraryScreen';

export function ActiveItineraryScreen() {
  const active = useAppStore('itinerary', (state) => state.active);
  const { continueItinerary, finishItinerary, cancelItinerary } = useItineraryActions();
  const texts = strings.itinerary;
  if (!active) return <NoItineraryScreen />;

  const { itinerary, nextWaypointIndex } = active;
  const actions =
    nextWaypointIndex < itinerary.waypoints.length ? (
      <ButtonRow>
        <Button
          size="large"
          label={texts.endItinerary}
          onPress={() => void cancelItinerary()}
          style={styles.button}
        />
        <Button
          variant="primary"
          size="large"
          label={texts.continueItinerary}
          onPress={continueItinerary}
          style={styles.button}
        />
      </ButtonRow>
    ) : (
      <Button
        variant="primary"
        size="large"
        icon="flag"
        label={texts.finish}
        onPress={finishItinerary}
      />
    );
  return <ItineraryView itinerary={itinerary} passedCount={nextWaypointIndex} actions={actions} />;
}

const styles = StyleSheet.create({
  button: { flexGrow: 1 },
});
