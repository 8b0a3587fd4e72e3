import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { gutter, maxBarFontScale, sizes, spacing } from '@/constants/theme';
import { MaxFontScaleContext } from '@/hooks/ui/use-font-scale';
import { useGoBack } from '@/hooks/ui/use-go-back';
import { useInsets } from '@/hooks/ui/use-insets';
import { strings } from '@/libs/i18n/strings';

import { IconButton } from './IconButton';
import { Text } from './Text';

interface ScreenHeaderProps {
  title?: string;
  subtitle?: string;
  /** Takes the title's space, for example with a search field. */
  children?: ReactNode;
  trailing?: ReactNode;
  onBack?: () => void;
}

/** The header of a pushed screen. It includes the top inset. */
export function ScreenHeader({ title, subtitle, children, trailing, onBack }: ScreenHeaderProps) {
  const insets = useInsets();
  const goBack = useGoBack();
  return (
    <MaxFontScaleContext value={maxBarFontScale}>
      <View style={[styles.header, { paddingTop: insets.top }]}>
        <IconButton icon="arrow-back" label={strings.common.back} onPress={onBack ?? goBack} />
        <View style={styles.middle}>
          {children}
          {Boolean(title) && (
            <Text variant="large" role="heading" bold centered numberOfLines={1}>
              {title}
            </Text>
          )}
          {Boolean(subtitle) && (
            <Text variant="caption" color="textSecondary" centered numberOfLines={1}>
              {subtitle}
            </Text>
          )}
        </View>
        {!children && <View style={styles.trailing}>{trailing}</View>}
      </View>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: gutter,
    paddingBottom: spacing.sm,
  },
  middle: { flex: 1 },
  trailing: { minWidth: sizes.touchTarget, alignItems: 'flex-end' },
});
