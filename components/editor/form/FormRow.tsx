import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';
import { useFontScale } from '@/hooks/ui/use-font-scale';

const DEFAULT_MIN_COLUMN_WIDTH = 120;

/** Fits an icon and a date or two words on one line. */
export const WIDE_COLUMN_WIDTH = 160;

interface FormRowProps {
  children: ReactNode;
  /** At the default text size. Columns stack when they would be narrower. */
  minColumnWidth?: number;
}

/** Fields or buttons side by side, in equal columns. */
export function FormRow({ children, minColumnWidth = DEFAULT_MIN_COLUMN_WIDTH }: FormRowProps) {
  const fontScale = useFontScale();
  return (
    <View style={styles.row}>
      {Children.toArray(children)
        .filter(isValidElement)
        .map((child) => (
          <View key={child.key} style={[styles.column, { flexBasis: minColumnWidth * fontScale }]}>
            {child}
          </View>
        ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  column: { flexGrow: 1, flexShrink: 1 },
});
