import { ActivityIndicator, Pressable, View, type StyleProp, type ViewStyle } from 'react-native';

import {
  outlineWidth,
  pressedOpacity,
  radii,
  sizes,
  spacing,
  type ColorName,
} from '@/constants/theme';
import { createStyleHook, useTheme } from '@/hooks/ui/use-theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'plain';

interface ButtonProps {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  /** A large primary button stands on a shadow; a screen has one at most. */
  size?: 'small' | 'medium' | 'large';
  icon?: IconName;
  disabled?: boolean;
  /** Shows a spinner and ignores presses. */
  loading?: boolean;
  accessibilityLabel?: string;
  style?: StyleProp<ViewStyle>;
}

const LABEL_COLORS: Record<ButtonVariant, ColorName> = {
  primary: 'onAccent',
  secondary: 'text',
  destructive: 'error',
  plain: 'accentText',
};

export function Button({
  label,
  onPress,
  variant = 'secondary',
  size = 'medium',
  icon,
  disabled = false,
  loading = false,
  accessibilityLabel,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const isSmall = size === 'small';
  const hasShadow = variant === 'primary' && size === 'large' && !disabled;
  const labelColor = disabled ? 'textSecondary' : LABEL_COLORS[variant];

  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel ?? label}
      aria-busy={loading}
      disabled={disabled || loading}
      hitSlop={isSmall ? (sizes.touchTarget - sizes.buttonSmall) / 2 : 0}
      onPress={onPress}
      style={style}>
      {({ pressed }) => (
        <>
          {hasShadow && <View style={styles.shadow} />}
          <View
            style={[
              styles.face,
              styles[size],
              styles[variant],
              disabled && variant !== 'plain' && styles.disabled,
              pressed && (hasShadow ? styles.onShadow : styles.pressed),
            ]}>
            {loading && <ActivityIndicator aria-hidden size="small" color={colors[labelColor]} />}
            {icon && !loading && (
              <Icon name={icon} size={isSmall ? sizes.iconSmall : sizes.icon} color={labelColor} />
            )}
            <Text
              variant={isSmall ? 'small' : 'body'}
              color={labelColor}
              bold
              centered
              style={styles.label}>
              {label}
            </Text>
          </View>
        </>
      )}
    </Pressable>
  );
}

const shadowOffset = [{ translateX: sizes.buttonShadow }, { translateY: sizes.buttonShadow }];

const useStyles = createStyleHook((colors) => ({
  face: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    paddingVertical: spacing.xxs,
    borderRadius: radii.control,
    borderWidth: outlineWidth,
  },
  shadow: {
    position: 'absolute',
    inset: 0,
    borderRadius: radii.control,
    backgroundColor: colors.text,
    transform: shadowOffset,
  },
  label: { flexShrink: 1 },
  small: { minHeight: sizes.buttonSmall, paddingHorizontal: spacing.sm, gap: spacing.xxs },
  medium: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.md },
  large: { minHeight: sizes.buttonLarge, paddingHorizontal: spacing.sm },
  primary: { backgroundColor: colors.accent, borderColor: colors.onAccent },
  secondary: { backgroundColor: colors.card, borderColor: colors.outline },
  destructive: { backgroundColor: colors.card, borderColor: colors.error },
  plain: { borderColor: 'transparent' },
  disabled: { backgroundColor: colors.raised, borderColor: colors.outline },
  onShadow: { transform: shadowOffset },
  pressed: { opacity: pressedOpacity },
}));
