import { Pressable, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { outlineWidth, radii, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/ui/use-theme';
import type { Schemas } from '@/libs/api/types';
import { playSelectionHaptic } from '@/libs/haptics/haptics';
import { strings } from '@/libs/i18n/strings';

const THUMBS = ['up', 'down'] as const;
const OPTION_HEIGHT = 112;
const ICON_SIZE = 34;

interface ThumbChoiceProps {
  value: Schemas['Thumb'] | undefined;
  onChange: (thumb: Schemas['Thumb']) => void;
  hasError: boolean;
}

export function ThumbChoice({ value, onChange, hasError }: ThumbChoiceProps) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={strings.reviews.thumbLabel} style={styles.options}>
      {THUMBS.map((thumb) => {
        const isSelected = thumb === value;
        const color = isSelected ? 'onAccent' : 'text';
        return (
          <Pressable
            key={thumb}
            role="radio"
            aria-label={strings.reviews.thumbs[thumb]}
            aria-checked={isSelected}
            onPress={() => {
              playSelectionHaptic();
              onChange(thumb);
            }}
            style={({ pressed }) => [
              styles.option,
              hasError && styles.invalid,
              pressed && styles.pressed,
              isSelected && styles.selected,
            ]}>
            <Icon
              name={isSelected ? `thumbs-${thumb}` : `thumbs-${thumb}-outline`}
              size={ICON_SIZE}
              color={color}
            />
            <Text color={color} bold centered>
              {strings.reviews.thumbs[thumb]}
            </Text>
          </Pressable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  options: { flexDirection: 'row', gap: spacing.sm },
  option: {
    flex: 1,
    minHeight: OPTION_HEIGHT,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    padding: spacing.xs,
    borderRadius: radii.card,
    borderWidth: outlineWidth,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.error },
  pressed: { backgroundColor: colors.raised },
  selected: { backgroundColor: colors.accent, borderColor: colors.onAccent },
}));
