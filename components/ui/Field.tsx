import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputInstance, type TextInputProps } from 'react-native';

import { outlineWidth, radii, sizes, spacing, typography } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { useFontScale } from '@/hooks/ui/use-font-scale';
import { createStyleHook, useTheme } from '@/hooks/ui/use-theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

export interface FieldProps extends TextInputProps {
  label: string;
  /** Keeps the label for screen readers only, as in a search field. */
  hideLabel?: boolean;
  hint?: string;
  error?: string;
  /** Shown under the right end of the field: "74 / 500". */
  counter?: string;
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
  const note = error ?? hint;
  useAnnouncement(error);

  return (
    <View style={styles.container}>
      {!hideLabel && (
        <Text variant="small" bold aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, Boolean(error) && styles.invalid]}>
        {icon && <Icon name={icon} color="textSecondary" />}
        <TextInput
          aria-label={label}
          accessibilityHint={note}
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
      {Boolean(note || counter) && (
        <View style={styles.footer}>
          <Text variant="caption" color={error ? 'error' : 'textSecondary'} style={styles.note}>
            {note}
          </Text>
          <Text variant="caption" color="textSecondary">
            {counter}
          </Text>
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  container: { gap: spacing.xs },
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
  footer: { flexDirection: 'row', gap: spacing.sm },
  note: { flex: 1 },
}));
