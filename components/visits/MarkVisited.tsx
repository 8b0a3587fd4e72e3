import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Notice } from '@/components/ui/Notice';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useLocationPermission } from '@/hooks/location/use-location-permission';
import { useMarkVisited } from '@/hooks/visits/use-mark-visited';
import { strings } from '@/libs/i18n/strings';
import type { ExhibitionOutline } from '@/libs/map/exhibition-outline';

export function MarkVisited({ exhibition }: { exhibition: ExhibitionOutline }) {
  const { permission, isGranted, isApproximate, action } = useLocationPermission();
  const { markVisited, isSampling, failureMessage, hasEntranceFix } = useMarkVisited(exhibition);
  const lacksLocation = permission !== null && (!isGranted || isApproximate) && !hasEntranceFix;
  const texts = strings.visits;

  function renderExplanation() {
    if (lacksLocation && isApproximate) {
      return (
        <Notice icon="location-outline" message={texts.needsPreciseLocation} actions={[action]} />
      );
    }
    if (failureMessage && !lacksLocation) return <Notice tone="warning" message={failureMessage} />;
    // Without any permission, the screen's action bar has the button that grants it.
    const hint = hasEntranceFix ? texts.markHintAfterEntrance : texts.markHint;
    return (
      <Text variant="small" color="textSecondary" centered>
        {lacksLocation ? texts.needsLocation : hint}
      </Text>
    );
  }

  return (
    <View style={styles.container}>
      <Button
        icon="checkmark-done"
        label={isSampling ? texts.checkingPosition : texts.markVisited}
        loading={isSampling}
        disabled={lacksLocation}
        onPress={markVisited}
      />
      {renderExplanation()}
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xs } });
