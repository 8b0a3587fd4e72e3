import { StyleSheet } from 'react-native';

import { Placeholder, PlaceholderGroup } from '@/components/ui/Placeholder';
import { spacing } from '@/constants/theme';

const CARD_HEIGHT = 95;

export function VisitPlaceholders({ count }: { count: number }) {
  return (
    <PlaceholderGroup style={styles.group}>
      {Array.from({ length: count }, (_, index) => (
        <Placeholder key={index} height={CARD_HEIGHT} />
      ))}
    </PlaceholderGroup>
  );
}

const styles = StyleSheet.create({ group: { gap: spacing.xs, marginTop: spacing.xs } });
