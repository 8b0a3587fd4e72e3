import { useRouter } from 'expo-router';
import { StyleSheet, View } from 'react-native';

import { LocationExplanation } from '@/components/location/LocationExplanation';
import { Button } from '@/components/ui/Button';
import { spacing } from '@/constants/theme';
import { useLocationPermission } from '@/hooks/location/use-location-permission';
import { useShowDialog } from '@/hooks/ui/use-overlays';
import { strings } from '@/libs/i18n/strings';
import type { VenueDetails } from '@/libs/map/area';

export function TakeMeThereButton({ venue }: { venue: VenueDetails }) {
  const router = useRouter();
  const showDialog = useShowDialog();
  const { isGranted } = useLocationPermission();
  const isFair = venue.kind === 'fair';

  async function chooseExhibition() {
    const { exhibitions } = venue;
    if (exhibitions.length === 1) return exhibitions[0];
    const index = await showDialog({
      title: strings.map.sheet.chooseExhibition,
      actions: exhibitions.map(({ title }) => ({ label: title })),
    });
    return index === null ? undefined : exhibitions[index];
  }

  async function startGuidance() {
    // Guidance to a fair leads to its entrance, not to one exhibitor.
    if (isFair) return router.push({ pathname: '/guidance', params: { venueId: venue.id } });
    const exhibition = await chooseExhibition();
    if (!exhibition) return;
    router.push({
      pathname: '/guidance',
      params: { venueId: venue.id, exhibitionId: exhibition.id },
    });
  }

  return (
    <View style={styles.container}>
      <LocationExplanation />
      <Button
        variant="primary"
        size={isFair ? 'medium' : 'large'}
        icon="navigate"
        label={strings.common.takeMeThere}
        disabled={!isGranted}
        onPress={() => void startGuidance()}
      />
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.xs } });
