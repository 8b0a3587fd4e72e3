import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { radii, spacing } from '@/constants/theme';
import { useAnnouncement } from '@/hooks/ui/use-announcement';
import { createStyleHook } from '@/hooks/ui/use-theme';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import type { IconName } from './Icon';
import { LineIcon } from './LineIcon';
import { Text } from './Text';

const TONES = {
  info: { icon: 'information-circle-outline', color: 'text' },
  success: { icon: 'checkmark-circle', color: 'success' },
  warning: { icon: 'alert-circle', color: 'accentText' },
  error: { icon: 'alert-circle', color: 'error' },
} as const;

interface NoticeProps {
  message: string;
  title?: string;
  tone?: keyof typeof TONES;
  icon?: IconName;
  actions?: { label: string; onPress: () => void }[];
  trailing?: ReactNode;
  style?: StyleProp<ViewStyle>;
}

/** An inline message. Every tone but 'info' is announced to screen readers. */
export function Notice({
  message,
  title,
  tone = 'info',
  icon,
  actions = [],
  trailing,
  style,
}: NoticeProps) {
  const styles = useStyles();
  useAnnouncement(tone === 'info' ? null : [title, message].filter(Boolean).join('. '));
  return (
    <View role={tone === 'error' ? 'alert' : undefined} style={[styles.notice, style]}>
      <LineIcon name={icon ?? TONES[tone].icon} color={TONES[tone].color} />
      <View style={styles.content}>
        <View>
          {Boolean(title) && <Text bold>{title}</Text>}
          <Text variant={title ? 'small' : 'body'}>{message}</Text>
        </View>
        {actions.length > 0 && (
          <ButtonRow>
            {actions.map((action) => (
              <Button key={action.label} size="small" {...action} />
            ))}
          </ButtonRow>
        )}
      </View>
      {trailing}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  notice: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    gap: spacing.xs,
    padding: spacing.sm,
    borderRadius: radii.card,
    backgroundColor: colors.raised,
  },
  content: { flex: 1, gap: spacing.xs },
}));
