import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';

import { Text } from './Text';

export interface FieldFrameProps {
  label: string;
  /** Keeps the label for screen readers only, as in a search field. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Shown under the right end of the field: "74 / 500". */
  counter?: string;
}

/** The label and the note around a form control, which carries its own accessibility label. */
export function FieldFrame({
  label,
  hideLabel,
  hint,
  error,
  counter,
  children,
}: FieldFrameProps & { children: ReactNode }) {
  const note = error ?? hint;
  useAnnouncement(error);
  return (
    <View style={styles.frame}>
      {!hideLabel && (
        <Text variant="small" bold aria-hidden>
          {label}
        </Text>
      )}
      {children}
      {Boolean(note || counter) && (
        <View style={styles.footer}>
          <Text variant="caption" color={error ? 'error' : 'textSecondary'} style={styles.note}>
            {note}
          </Text>
          {Boolean(counter) && (
            <Text variant="caption" color="textSecondary">
              {counter}
            </Text>
          )}
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { gap: spacing.xs },
  footer: { flexDirection: 'row', gap: spacing.sm },
  note: { flex: 1 },
});
