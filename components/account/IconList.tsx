import { StyleSheet, View } from 'react-native';

import type { IconName } from '@/components/ui/Icon';
import { LineIcon } from '@/components/ui/LineIcon';
import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';

export function IconList({ items }: { items: readonly { icon: IconName; text: string }[] }) {
  return (
    <View style={styles.list}>
      {items.map(({ icon, text }) => (
        <View key={text} style={styles.item}>
          <LineIcon name={icon} color="accentText" />
          <Text style={styles.text}>{text}</Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.sm },
  item: { flexDirection: 'row', gap: spacing.sm },
  text: { flex: 1 },
});
