import { Keyboard, Pressable } from 'react-native';

import { FieldFrame, type FieldFrameProps } from '@/components/ui/FieldFrame';
import { Icon, type IconName } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { outlineWidth, radii, sizes, spacing } from '@/constants/theme';
import { createStyleHook } from '@/hooks/ui/use-theme';

interface PickerButtonProps extends FieldFrameProps {
  text: string;
  isPlaceholder: boolean;
  leadingIcon?: IconName;
  trailingIcon?: IconName;
  onPress: () => void;
}

/** Looks like a text field, and opens a picker. */
export function PickerButton({
  text,
  isPlaceholder,
  leadingIcon,
  trailingIcon,
  onPress,
  ...frameProps
}: PickerButtonProps) {
  const styles = useStyles();
  return (
    <FieldFrame {...frameProps}>
      <Pressable
        role="button"
        aria-label={`${frameProps.label}: ${text}`}
        onPress={() => {
          Keyboard.dismiss();
          onPress();
        }}
        style={({ pressed }) => [
          styles.button,
          pressed && styles.pressed,
          Boolean(frameProps.error) && styles.invalid,
        ]}>
        {leadingIcon && <Icon name={leadingIcon} />}
        <Text variant="large" color={isPlaceholder ? 'textSecondary' : 'text'} style={styles.text}>
          {text}
        </Text>
        {trailingIcon && <Icon name={trailingIcon} />}
      </Pressable>
    </FieldFrame>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    minHeight: sizes.field,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    backgroundColor: colors.card,
    borderColor: colors.fieldOutline,
    borderRadius: radii.control,
    borderWidth: outlineWidth,
  },
  pressed: { backgroundColor: colors.raised },
  invalid: { borderColor: colors.error },
  text: { flex: 1 },
}));
