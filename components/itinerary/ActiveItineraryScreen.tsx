import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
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
      <View style={styles.buttons}>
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
      </View>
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
  buttons: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  button: { flexGrow: 1 },
});
