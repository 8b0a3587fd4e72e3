import { StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useLocationPermission } from '@/hooks/location/use-location-permission';
import { strings } from '@/libs/i18n/strings';

/** Says why "Take me there" is disabled, beside the action that enables it. Otherwise renders nothing. */
export function LocationExplanation() {
  const { permission, isGranted, action } = useLocationPermission();
  if (!permission || isGranted) return null;
  return (
    <View style={styles.row}>
      <Text variant="small" color="textSecondary" style={styles.text}>
        {strings.location.neededForGuidance}
      </Text>
      <Button size="small" {...action} style={styles.button} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flex: 1 },
  // At large text sizes the label wraps, and leaves the explanation half of the row.
  button: { maxWidth: '50%' },
});
