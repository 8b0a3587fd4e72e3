import { Pressable, type StyleProp, type ViewStyle } from 'react-native';

import { outlineWidth, radii, sizes, type ColorName } from '@/constants/theme';
import { createStyleHook } from '@/hooks/ui/use-theme';

import { Icon, type IconName } from './Icon';

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  color?: ColorName;
  /** Drops the outline, for use inside a row or a field. */
  plain?: boolean;
  disabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function IconButton({
  icon,
  label,
  onPress,
  color,
  plain,
  disabled,
  style,
}: IconButtonProps) {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      aria-label={label}
      disabled={disabled}
      onPress={onPress}
      style={({ pressed }) => [
        styles.button,
        !plain && styles.outlined,
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}>
      <Icon name={icon} color={color} />
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  button: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.control,
  },
  outlined: {
    backgroundColor: colors.card,
    borderWidth: outlineWidth,
    borderColor: colors.outline,
  },
  pressed: { backgroundColor: colors.raised },
  disabled: { opacity: 0.4 },
}));
