import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Button } from './Button';
import { FrameDrawing } from './FrameDrawing';
import type { IconName } from './Icon';
import { Text } from './Text';

interface EmptyStateProps {
  icon: IconName;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
  isError?: boolean;
}

export function EmptyState({ icon, title, message, action, isError }: EmptyStateProps) {
  return (
    <View style={styles.container}>
      <FrameDrawing icon={icon} tilted={isError} />
      <View style={styles.texts}>
        {Boolean(title) && (
          <Text variant="title" role="heading" centered>
            {title}
          </Text>
        )}
        <Text color="textSecondary" centered>
          {message}
        </Text>
      </View>
      {action && <Button variant="primary" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.lg,
    padding: spacing.xl,
  },
  texts: { maxWidth: 320, gap: spacing.xs },
});
