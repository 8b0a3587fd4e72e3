import { useRouter } from 'expo-router';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { LocationExplanation } from '@/components/location/LocationExplanation';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { useLocationPermission } from '@/hooks/location/use-location-permission';
import type { Schemas } from '@/libs/api/types';
import { strings } from '@/libs/i18n/strings';

/** On a narrower screen the icons would wrap the labels. */
const MIN_WIDTH_FOR_ICONS = 350;

interface ExhibitionActionsProps {
  exhibition: Schemas['Exhibition'];
  offersGuidance: boolean;
}

export function ExhibitionActions({ exhibition, offersGuidance }: ExhibitionActionsProps) {
  const router = useRouter();
  const { isGranted } = useLocationPermission();
  const { width, fontScale } = useWindowDimensions();
  const showsIcons = width / fontScale >= MIN_WIDTH_FOR_ICONS;
  const { id, venueId } = exhibition;

  return (
    <>
      {offersGuidance && <LocationExplanation />}
      <View style={styles.buttons}>
        <Button
          size="large"
          icon={showsIcons ? 'images-outline' : undefined}
          label={strings.exhibition.viewWalls}
          onPress={() => router.navigate(`/exhibitions/${id}/walls`)}
          style={styles.button}
        />
        {offersGuidance && (
          <Button
            size="large"
            variant="primary"
            icon={showsIcons ? 'navigate' : undefined}
            label={strings.common.takeMeThere}
            disabled={!isGranted}
            onPress={() =>
              router.push({ pathname: '/guidance', params: { venueId, exhibitionId: id } })
            }
            style={styles.button}
          />
        )}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', gap: spacing.xs },
  button: { flexGrow: 1, flexShrink: 1 },
});
