import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { spacing } from '@/constants/theme';

interface PanelCardProps {
  icon: ReactNode;
  children: ReactNode;
  button: ReactNode;
}

export function PanelCard({ icon, children, button }: PanelCardProps) {
  return (
    <Card style={styles.card}>
      {icon}
      <View style={styles.texts}>{children}</View>
      {button}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs, padding: spacing.sm },
  texts: { flex: 1, alignItems: 'flex-start', gap: spacing.xxs },
});
