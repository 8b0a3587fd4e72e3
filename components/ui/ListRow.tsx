import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { sizes, spacing, type ColorName } from '@/constants/theme';
import { createStyleHook } from '@/hooks/ui/use-theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface ListRowProps {
  title: string;
  subtitle?: string;
  color?: ColorName;
  subtitleColor?: ColorName;
  icon?: IconName;
  leading?: ReactNode;
  /** Replaces the chevron of a pressable row. It is part of the row's press, so not a control. */
  trailing?: ReactNode;
  onPress?: () => void;
  accessibilityLabel?: string;
}

export function ListRow({
  title,
  subtitle,
  color = 'text',
  subtitleColor = 'textSecondary',
  icon,
  leading,
  trailing,
  onPress,
  accessibilityLabel,
}: ListRowProps) {
  const styles = useStyles();
  const content = (
    <>
      {icon && <Icon name={icon} color={color} />}
      {leading}
      <View style={styles.texts}>
        <Text bold color={color}>
          {title}
        </Text>
        {Boolean(subtitle) && (
          <Text variant="small" color={subtitleColor}>
            {subtitle}
          </Text>
        )}
      </View>
      {trailing === undefined && onPress ? (
        <Icon name="chevron-forward" size={sizes.iconSmall} color="textSecondary" />
      ) : (
        trailing
      )}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Pressable
      role="button"
      aria-label={accessibilityLabel}
      onPress={onPress}
      style={({ pressed }) => [styles.row, pressed && styles.pressed]}>
      {content}
    </Pressable>
  );
}

const useStyles = createStyleHook((colors) => ({
  row: {
    minHeight: sizes.buttonLarge,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    padding: spacing.sm,
  },
  texts: { flex: 1 },
  pressed: { backgroundColor: colors.raised },
}));
