import { Pressable } from 'react-native';

import { outlineWidth, radii, sizes, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/ui/use-theme';
import { playSelectionHaptic } from '@/libs/haptics/haptics';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ChipProps {
  label: string;
  selected: boolean;
  onPress: () => void;
  icon?: IconName;
  /** 'radio' for one of a group, 'checkbox' for a toggle. */
  role?: 'radio' | 'checkbox';
  /** Narrower, for a row that must fit a phone's width. */
  compact?: boolean;
}

export function Chip({ label, selected, onPress, icon, role = 'radio', compact }: ChipProps) {
  const styles = useStyles();
  const color = selected ? 'onAccent' : 'text';
  return (
    <Pressable
      role={role}
      aria-label={label}
      aria-checked={selected}
      hitSlop={(sizes.touchTarget - sizes.buttonSmall) / 2}
      onPress={() => {
        playSelectionHaptic();
        onPress();
      }}
      style={({ pressed }) => [
        styles.chip,
        compact && styles.compact,
        pressed && styles.pressed,
        selected && styles.selected,
      ]}>
      {icon && <Icon name={icon} size={sizes.iconSmall} color={color} />}
      <Text variant="small" color={color} bold>
        {label}
      </Text>
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  chip: {
    minHeight: sizes.buttonSmall,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xxs,
    paddingHorizontal: spacing.sm,
    borderRadius: radii.control,
    borderWidth: outlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  compact: { minWidth: sizes.touchTarget, justifyContent: 'center', paddingHorizontal: spacing.xs },
  pressed: { backgroundColor: colors.raised },
  selected: { backgroundColor: colors.accent, borderColor: colors.onAccent },
}));
