import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputInstance, type TextInputProps } from 'react-native';

import { outlineWidth, radii, sizes, spacing, typography } from '@/constants/theme';
import { useFontScale } from '@/hooks/ui/use-font-scale';
import { createStyleHook, useTheme } from '@/hooks/ui/use-theme';

import { FieldFrame, type FieldFrameProps } from './FieldFrame';
import { Icon, type IconName } from './Icon';

export interface FieldProps extends TextInputProps, FieldFrameProps {
  icon?: IconName;
  trailing?: ReactNode;
  ref?: Ref<TextInputInstance>;
}

export function Field({
  label,
  hideLabel,
  hint,
  error,
  counter,
  icon,
  trailing,
  style,
  onFocus,
  onBlur,
  ...inputProps
}: FieldProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const fontSize = typography.large.fontSize * useFontScale('large');
  const [isFocused, setIsFocused] = useState(false);

  return (
    <FieldFrame label={label} hideLabel={hideLabel} hint={hint} error={error} counter={counter}>
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={error ?? hint}
          allowFontScaling={false}
          placeholderTextColor={colors.textSecondary}
          cursorColor={colors.accent}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, { fontSize }, inputProps.multiline && styles.multiline, style]}
          {...inputProps}
        />
        {trailing}
      </View>
    </FieldFrame>
  );
}

const useStyles = createStyleHook((colors) => ({
  box: {
    minHeight: sizes.field,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingLeft: spacing.sm,
    borderRadius: radii.control,
    borderWidth: outlineWidth,
    borderColor: colors.fieldOutline,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.text },
  invalid: { borderColor: colors.error },
  // No lineHeight: iOS pushes the text of a single-line input off centre with one.
  input: {
    flex: 1,
    minWidth: 0,
    alignSelf: 'stretch',
    paddingVertical: spacing.xs,
    paddingLeft: 0,
    paddingRight: spacing.sm,
    fontFamily: typography.large.fontFamily,
    color: colors.text,
  },
  multiline: { minHeight: sizes.field * 3, paddingVertical: spacing.sm, textAlignVertical: 'top' },
}));
