import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/theme';

import { Chip } from './Chip';

interface ChipGroupProps<Value> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
  compact?: boolean;
}

/** A single choice among a few options. */
export function ChipGroup<Value>({
  label,
  options,
  value,
  onChange,
  compact,
}: ChipGroupProps<Value>) {
  return (
    <View role="radiogroup" aria-label={label} style={[styles.group, compact && styles.compact]}>
      {options.map((option) => (
        <Chip
          key={option.label}
          label={option.label}
          compact={compact}
          selected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs },
  compact: { gap: spacing.xxs },
});
