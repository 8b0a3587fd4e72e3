import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';

export interface FieldFrameProps {
  label: string;
  hint?: string;
  error?: string;
}

/** The label and note around a control that is not a text input. */
export function FieldFrame({
  label,
  hint,
  error,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  const note = error ?? hint;
  useAnnouncement(error);
  return (
    <View style={styles.frame}>
      <Text variant="small" bold aria-hidden>
        {label}
      </Text>
      {children}
      {Boolean(note) && (
        <Text variant="caption" color={error ? 'error' : 'textSecondary'}>
          {note}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ frame: { gap: spacing.xs } });
